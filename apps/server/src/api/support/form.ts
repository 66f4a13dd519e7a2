import type { MultipartFile } from '@fastify/multipart';
import { LIMITS } from '@loadgate/shared';
import type { FastifyRequest } from 'fastify';
import { RequestError } from '../../services/support/request-error';
import { bodyMemoryOf } from './body-memory';
import { bodyTooLarge, inMegabytes } from './errors';
import { storableText } from './input';

export interface ReceivedFile {
  bytes: Buffer;
  /** As the sender gave it. Judge a file by its bytes. */
  name: string;
}

const FIELD_BYTES = 1024 * 1024;

/** A photo and its annotated copy. */
const REQUEST_BYTES = 2 * LIMITS.fileBytes;

const tooLarge = (field: string, bytes: number) =>
  new RequestError(413, 'fileTooLarge', { field, values: { megabytes: inMegabytes(bytes) } });

async function readFile(part: MultipartFile, hold: (bytes: number) => void): Promise<ReceivedFile> {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of part.file as AsyncIterable<Buffer> /* A stream with no encoding yields buffers. */) {
    size += chunk.length;
    if (size > LIMITS.fileBytes) throw tooLarge(part.fieldname, LIMITS.fileBytes);
    hold(chunk.length);
    chunks.push(chunk);
  }
  return { bytes: Buffer.concat(chunks), name: storableText(part.filename ?? '') };
}

async function readParts(
  request: FastifyRequest,
  fileNames: readonly string[],
  hold: (bytes: number) => void,
) {
  const fields: Record<string, string> = {};
  const files: Record<string, ReceivedFile> = {};
  const limits = { fileSize: LIMITS.fileBytes + 1, fieldSize: FIELD_BYTES, parts: 8 + fileNames.length };
  let fileBytes = 0;
  function holdFileBytes(bytes: number) {
    fileBytes += bytes;
    if (fileBytes > REQUEST_BYTES) throw bodyTooLarge(REQUEST_BYTES);
    hold(bytes);
  }
  try {
    for await (const part of request.parts({
      limits,
      isPartAFile: (name = '') => fileNames.includes(name),
    })) {
      if (part.type === 'file') files[part.fieldname] = await readFile(part, holdFileBytes);
      else if (part.valueTruncated) throw tooLarge(part.fieldname, FIELD_BYTES);
      else {
        const text = typeof part.value === 'string' ? storableText(part.value) : JSON.stringify(part.value);
        hold(text.length);
        fields[part.fieldname] = text;
      }
    }
  } catch (error) {
    // Reads and drops the rest, or a sender that is still writing would never see the reply.
    request.raw.unpipe().resume();
    throw error instanceof RequestError ? error : new RequestError(400, 'malformedRequest');
  }
  return { fields, files };
}

/** Reads a whole multipart request within the limits, and accounts for its memory until `use` has finished. */
export async function withForm<Result>(
  request: FastifyRequest,
  fileNames: readonly string[],
  use: (form: Awaited<ReturnType<typeof readParts>>) => Promise<Result>,
): Promise<Result> {
  if (!request.isMultipart()) throw new RequestError(415, 'wrongContentType');
  const memory = bodyMemoryOf(request);
  try {
    const form = await readParts(request, fileNames, memory.hold);
    const [required = ''] = fileNames;
    if (!form.files[required])
      throw new RequestError(400, 'invalidRequest', { fields: { [required]: (t) => t('field.required') } });
    return await use(form);
  } finally {
    memory.release();
  }
}

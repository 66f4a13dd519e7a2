import type { Readable } from 'node:stream';
import { TEMPLATE_FORMAT, TEMPLATE_FORMAT_HEADER, type Route, type Translate } from '@loadgate/shared';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { ServerContext } from '../../context';
import { authenticate } from '../../services/access/authenticate';
import type { Caller } from '../../services/access/policy';
import { notFound, RequestError } from '../../services/support/request-error';
import { translatorOf } from './errors';
import { type ReceivedFile, withForm } from './form';
import { bearerTokenOf, givenParameters, parseInput, templateFormatOf } from './input';
import { describeRoute } from './openapi';

declare module 'fastify' {
  interface FastifyInstance {
    ctx: ServerContext;
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
}

/** What a route whose reply is `'file'` returns. */
export type FileAnswer =
  | {
      content: Uint8Array | Readable;
      mimeType: string;
      /** Of a stream. */
      size?: number;
      /** The name to save it under. */
      fileName?: string;
    }
  | { status: 202; body: object };

type Parsed<R, Name extends string> =
  R extends Record<Name, infer Schema extends z.ZodType> ? Record<Name, z.output<Schema>> : unknown;

type ParsedForm<R> = R extends {
  form: {
    fields: infer Fields extends z.ZodType;
    files: readonly [infer First extends string, ...infer Rest extends string[]];
  };
}
  ? {
      fields: z.output<Fields>;
      files: Record<First, ReceivedFile> & Partial<Record<Rest[number], ReceivedFile>>;
    }
  : unknown;

type Call<R> = { ctx: ServerContext; t: Translate; address: string; templateFormat?: number } & (R extends {
  access: 'public';
}
  ? unknown
  : { caller: Caller }) &
  Parsed<R, 'params'> &
  Parsed<R, 'query'> &
  Parsed<R, 'body'> &
  ParsedForm<R>;

type Answer<R> = R extends { reply: infer Schema extends z.ZodType } ? z.input<Schema> : FileAnswer;

async function admitCaller({ access }: Route, request: FastifyRequest) {
  if (access === 'public') return;
  request.caller = await authenticate(request.server.ctx, bearerTokenOf(request) ?? '');
  if (!access.includes(request.caller.role)) throw new RequestError(403, 'forbidden');
}

function readCall(route: Route, request: FastifyRequest) {
  const t = translatorOf(request);
  const params = route.params?.safeParse(givenParameters(request.params));
  // No record has a malformed id.
  if (params && !params.success) throw notFound();
  return {
    ctx: request.server.ctx,
    caller: request.caller,
    t,
    address: request.ip,
    templateFormat: templateFormatOf(request),
    params: params?.data,
    query: route.query && parseInput(route.query, givenParameters(request.query), t),
    body: route.body && parseInput(route.body, request.body ?? {}, t, { isPatch: route.method === 'PATCH' }),
  };
}

function sendFile(reply: FastifyReply, answer: FileAnswer) {
  if ('status' in answer) return reply.code(answer.status).send(answer.body);
  if (answer.size !== undefined) reply.header('content-length', answer.size);
  if (answer.fileName) {
    const encoded = encodeURIComponent(answer.fileName).replace(/['()*]/g, '_');
    reply.header('content-disposition', `attachment; filename*=UTF-8''${encoded}`);
  }
  return reply.type(answer.mimeType).send(answer.content);
}

/**
 * Serves one entry of the route table: signs the caller in, checks their role, validates the input, and sends
 * only the fields that the reply's schema names. Which records they may touch is left to the service.
 */
export function implement<R extends Route>(
  app: FastifyInstance,
  route: R,
  handler: (call: Call<R>) => Promise<Answer<R>>,
) {
  // The call and the answer are built from, and checked by, the same schemas that their types are read from.
  const handle = handler as (call: unknown) => Promise<unknown>;
  const { form } = route;

  app.route({
    method: route.method,
    url: route.path,
    schema: describeRoute(route),
    // Before the body is read, so that a caller who is not signed in cannot fill the server's memory.
    onRequest: (request) => admitCaller(route, request),
    async handler(request, reply) {
      const call = readCall(route, request);
      const answer = await (form
        ? withForm(request, form.files, ({ fields, files }) =>
            handle({ ...call, files, fields: parseInput(form.fields, fields, call.t) }),
          )
        : handle(call));
      // Tablets are shared, and access can end at any time.
      reply.header('cache-control', 'no-store').header(TEMPLATE_FORMAT_HEADER, TEMPLATE_FORMAT);
      if (route.reply === 'file') return sendFile(reply, answer as FileAnswer);
      let checked = route.reply.safeParse(answer);
      if (!checked.success && route.salvage) {
        request.log.warn({ route: route.path }, 'a stored record could not be read');
        checked = route.reply.safeParse(route.salvage(answer, call.t));
      }
      if (!checked.success) throw checked.error;
      return reply.code(route.status ?? 200).send(checked.data);
    },
  });
}

import { isUtf8 } from 'node:buffer';
import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import type { ImportChoice } from '@loadgate/shared';
import { RequestError } from '../support/request-error';
import { CODE_PAGES, encodingChoices } from './encoding-choices';
import { TableError } from './table-error';

/** The file is not Unicode, and the user has not chosen a code page that can read it. */
export class EncodingNeeded extends RequestError {
  constructor(readonly choices: ImportChoice[]) {
    super(422, 'encodingNeeded', {
      values: { choices: choices.map(({ label }) => label).join(', ') },
      details: { option: 'answers.encoding', choices },
    });
  }
}

/** Nothing is guessed: a file with no byte order mark is UTF-8, or in the code page that the user chose. */
export function decodeText(bytes: Buffer, chosen: string | undefined) {
  const unicode = getBOMEncoding(bytes) ?? (isUtf8(bytes) ? 'utf-8' : undefined);
  const choices = unicode ? undefined : encodingChoices(bytes);
  const encoding = unicode ?? CODE_PAGES.find((codePage) => codePage === chosen);
  const unreadable = () => (choices ? new EncodingNeeded(choices) : new TableError('tableEncoding'));
  if (!encoding) throw unreadable();
  try {
    return { text: new TextDecoder(encoding, { fatal: true }).decode(bytes), encodingChoices: choices };
  } catch {
    throw unreadable();
  }
}

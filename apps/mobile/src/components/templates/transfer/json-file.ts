import type { NamedFile } from '../../../device/file-content';

export const textOf = (bytes: Uint8Array) => new TextDecoder().decode(bytes);

export const isJsonFile = ({ name, bytes }: NamedFile) =>
  /\.json$/i.test(name) || /^\s*\{/.test(textOf(bytes.subarray(0, 100)));

import type { z } from 'zod';
import { accountRoutes } from './accounts.api';
import { followUpRoutes } from './follow-up.api';
import { gateRoutes } from './gate.api';
import { importRoutes } from './imports.api';
import { inspectionRoutes } from './inspections.api';
import { masterDataRoutes } from './master-data.api';
import { passRoutes } from './passes.api';
import { sheetRoutes } from './sheets.api';
import { templateRoutes } from './templates.api';

export const routes = {
  ...accountRoutes,
  ...masterDataRoutes,
  ...templateRoutes,
  ...sheetRoutes,
  ...importRoutes,
  ...inspectionRoutes,
  ...followUpRoutes,
  ...gateRoutes,
  ...passRoutes,
};
export type Routes = typeof routes;

/** A Blob in a browser or in Node; on a device, a file that the native network layer reads from disk. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

export interface FileReply {
  bytes: Uint8Array;
  mimeType: string;
}

export interface CallOptions {
  signal?: AbortSignal;
  /** From 0 to 1, as a file goes up or comes down. */
  onProgress?: (fraction: number) => void;
  /** How long to wait while nothing moves, for work that takes the server longer than the usual 20 s. */
  timeoutMs?: number;
}

type Part<R, Name extends string> =
  R extends Record<Name, infer Schema extends z.ZodType>
    ? Record<string, never> extends z.input<Schema>
      ? Partial<Record<Name, z.input<Schema>>>
      : Record<Name, z.input<Schema>>
    : unknown;

type FormPart<R> = R extends {
  form: { fields: infer Fields extends z.ZodType; files: readonly (infer File extends string)[] };
}
  ? { fields?: z.input<Fields>; files: Partial<Record<File, UploadFile>> }
  : unknown;

export type RequestOf<R> = Part<R, 'params'> & Part<R, 'query'> & Part<R, 'body'> & FormPart<R> & CallOptions;
export type ReplyOf<R> = R extends { reply: infer Schema extends z.ZodType } ? z.output<Schema> : FileReply;

export type Endpoint<R> =
  CallOptions extends RequestOf<R>
    ? (request?: RequestOf<R>) => Promise<ReplyOf<R>>
    : (request: RequestOf<R>) => Promise<ReplyOf<R>>;

/** The whole API as functions: `api.vehicles.update({ params: { id }, body: { plate } })`. */
export type LoadgateApi = {
  [Group in keyof Routes]: { [Name in keyof Routes[Group]]: Endpoint<Routes[Group][Name]> };
};

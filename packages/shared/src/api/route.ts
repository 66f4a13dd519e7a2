import { z } from 'zod';
import type { Translate } from '../i18n/translator';
import type { Role } from '../types/account.types';
import { idParamsSchema, idSchema, pageOf, patchOf } from '../types/common.types';

/** One entry of the route table, which the client, the server's checks and OpenAPI are all built from. */
export interface Route {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** `:name` takes a parameter, and a closing `*` the rest of the path. */
  path: string;
  summary: string;
  /** The roles that may call it. The server's access policy decides which records they see. */
  access: 'public' | readonly Role[];
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Multipart: the text fields, then the named files, of which the first is required. */
  form?: { fields: z.ZodType; files: readonly string[] };
  reply: z.ZodType | 'file';
  /** Repairs a reply that fails the `reply` schema, so that one bad record does not block the rest. */
  salvage?: (reply: unknown, t: Translate) => unknown;
  /** 200 unless given. */
  status?: number;
}

export type RouteGroups = Record<string, Record<string, Route>>;

interface Resource<Fields extends z.ZodRawShape, Stored, Query> {
  path: string;
  /** For the summaries: "a vehicle". */
  noun: string;
  fields: z.ZodObject<Fields>;
  record: Stored;
  query: Query;
  read: readonly Role[];
  write: readonly Role[];
}

export function crudRoutes<Fields extends z.ZodRawShape, Stored extends z.ZodType, Query extends z.ZodType>({
  path,
  noun,
  fields,
  record,
  query,
  read,
  write,
}: Resource<Fields, Stored, Query>) {
  const one = { path: `${path}/:id`, params: idParamsSchema, reply: record };
  return {
    list: {
      method: 'GET',
      path,
      summary: `List ${path.slice(1)}`,
      access: read,
      query,
      reply: pageOf(record),
    },
    create: {
      method: 'POST',
      path,
      summary: `Create ${noun}`,
      access: write,
      body: z.object({ ...fields.shape, id: idSchema.optional() }),
      reply: record,
      status: 201,
    },
    get: { method: 'GET', summary: `Read ${noun}`, access: read, ...one },
    update: { method: 'PATCH', summary: `Change ${noun}`, access: write, body: patchOf(fields), ...one },
    remove: { method: 'DELETE', summary: `Delete ${noun}`, access: write, ...one },
  } as const satisfies Record<string, Route>;
}

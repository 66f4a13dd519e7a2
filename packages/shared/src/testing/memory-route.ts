import type { z } from 'zod';
import type { Route } from '../api/route';
import type { FileReply } from '../api/routes';
import type { MemoryUser } from './memory-state';

type Parsed<R, Part extends string> =
  R extends Record<Part, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;

/** A request that has passed its route's schemas and role check. */
interface CheckedRequest<R> {
  caller: R extends { access: 'public' } ? undefined : MemoryUser;
  params: Parsed<R, 'params'>;
  query: Parsed<R, 'query'>;
  body: Parsed<R, 'body'>;
  fields: R extends { form: infer Form } ? Parsed<Form, 'fields'> : undefined;
  files: R extends { form: { files: readonly (infer Name extends string)[] } }
    ? Partial<Record<Name, Blob>>
    : undefined;
}

type Reply<R> = R extends { reply: infer Schema extends z.ZodType } ? z.input<Schema> : FileReply;
type AnyHandler = (request: Record<keyof CheckedRequest<Route>, unknown>) => unknown;

/** Pairs a route with its handler. The route table gives the types of the request and of the reply. */
export const serve = <R extends Route>(
  route: R,
  handler: (request: CheckedRequest<R>) => Reply<R> | Promise<Reply<R>>,
): [Route, AnyHandler] => [route, handler as AnyHandler];

import type { z } from 'zod';

/** A route's input once it has been validated: `BodyOf<Routes['users']['create']>`. */
export type BodyOf<R extends { body: z.ZodType }> = z.output<R['body']>;
export type QueryOf<R extends { query: z.ZodType }> = z.output<R['query']>;

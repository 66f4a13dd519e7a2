import { resolve } from 'node:path';
import { z } from 'zod';
import { StartupError } from './startup-error';
import { paths } from './paths';

const wholeNumber = (min: number, max: number) => z.coerce.number().int().min(min).max(max);
const list = z.string().transform((text) => text.split(',').map((item) => item.trim()));

const settingsSchema = z.object({
  DATA_DIR: z
    .string()
    .default('data')
    .transform((folder) => resolve(folder)),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65535).default(8080),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'expected a postgres:// address' }).optional(),
  DATABASE_POOL_SIZE: wholeNumber(2, 500).default(10),
  LOG_LEVEL: z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'silent']).default('info'),
  WEB_APP_DIR: z
    .string()
    .default(paths.webApp)
    .transform((folder) => resolve(folder)),
  /** Addresses or ranges of the reverse proxies whose X-Forwarded-For is believed. */
  TRUST_PROXY: list.pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]))).optional(),
  ACCESS_TOKEN_SECONDS: wholeNumber(1, 86_400).default(900),
  /** Requests in progress beyond which the server answers 503. One user gets at most half. */
  MAX_CONCURRENT_REQUESTS: wholeNumber(1, 100_000).default(1000),
  MAX_SOCKETS_PER_USER: wholeNumber(1, 100_000).default(200),
  /** To send one request. The largest, a 25 MB photo and its annotated copy, takes 1,049 s at 400 kbit/s. */
  UPLOAD_DEADLINE_SECONDS: wholeNumber(1, 86_400).default(1200),
  /** Writes get 503 below this much free space under DATA_DIR, before the disk is really full. */
  MIN_FREE_DISK_MB: wholeNumber(0, 1_000_000_000).default(200),
});

export type Config = z.output<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** Reads settings from the environment. An empty value counts as unset; a bad one is refused by name. */
export function readSettings<Schema extends z.ZodType>(schema: Schema, env: Environment): z.output<Schema> {
  const parsed = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (parsed.success) return parsed.data;
  throw new StartupError(
    parsed.error.issues.map(({ path, message }) => `Bad setting ${String(path[0])}: ${message}`).join('\n'),
  );
}

export const readConfig = (env: Environment): Config => readSettings(settingsSchema, env);

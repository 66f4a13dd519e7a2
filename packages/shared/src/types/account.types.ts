import { z } from 'zod';
import { isTimeZone } from '../rules/calendar';
import {
  emailSchema,
  idSchema,
  instantSchema,
  languageSchema,
  nameSchema,
  storedShape,
} from './common.types';

export const ROLES = ['inspector', 'manager', 'carrier', 'admin'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export const STAFF: readonly Role[] = ['inspector', 'manager', 'admin'];
export const MANAGERS: readonly Role[] = ['manager', 'admin'];
export const ADMINS: readonly Role[] = ['admin'];

export const organisationSchema = z.object({
  id: idSchema,
  name: nameSchema,
  defaultLanguage: languageSchema,
});
export type Organisation = z.infer<typeof organisationSchema>;

export const timeZoneSchema = z.string().max(64).refine(isTimeZone);

export const branchFieldsSchema = z.object({ name: nameSchema, timezone: timeZoneSchema.default('UTC') });
export const branchSchema = z.object({ ...storedShape, name: z.string(), timezone: z.string() });
export type Branch = z.infer<typeof branchSchema>;

export const passwordSchema = z.string().min(8).max(200);

export const userFieldsSchema = z.object({
  email: emailSchema,
  displayName: nameSchema,
  role: roleSchema,
  branchIds: z.array(idSchema).max(10_000).default([]),
  carrierId: idSchema.nullable().default(null),
  /** The organisation's, if left out. */
  language: languageSchema.optional(),
  active: z.boolean().default(true),
});
export const userSchema = userFieldsSchema.extend({ ...storedShape, language: languageSchema });
export type User = z.infer<typeof userSchema>;

/** All that a device keeps about the person signed in. `branches` are those that they may work in. */
export const profileSchema = z.object({
  user: userSchema,
  organisation: organisationSchema,
  branches: z.array(branchSchema),
  /** By branch id, wherever their reports may come from: for a carrier user, any branch. */
  timezones: z.record(z.string(), z.string()),
  serverTime: instantSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const credentialsSchema = z.object({
  email: z.string().trim().toLowerCase().min(1).max(254),
  password: z.string().min(1).max(200),
});

export const deviceSchema = z.object({
  token: z.string().min(1).max(1024),
  /** If left out, it is told from the token. */
  platform: z.enum(['ios', 'android']).optional(),
});
export type Device = Required<z.infer<typeof deviceSchema>>;

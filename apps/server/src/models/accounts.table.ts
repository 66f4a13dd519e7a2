import type { Device, Language, Role } from '@loadgate/shared';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, recordColumns } from './columns';

export const organisations = pgTable('organisations', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  defaultLanguage: text().$type<Language>().notNull(),
  /** Raised first by each transaction that writes what tablets cache. Its row lock puts the numbers in commit order. */
  changeNumber: bigint({ mode: 'number' }).notNull().default(0),
  /** Part of every sync cursor. A restore renews it, so that tablets start over. */
  syncEpoch: uuid().notNull().defaultRandom(),
});

export const branches = pgTable(
  'branches',
  { ...recordColumns(), name: text().notNull(), timezone: text().notNull(), deletedAt: instant() },
  (table) => [index('branches_org').on(table.orgId)],
);

export const users = pgTable(
  'users',
  {
    ...recordColumns(),
    email: text().notNull(),
    passwordHash: text().notNull(),
    displayName: text().notNull(),
    role: text().$type<Role>().notNull(),
    branchIds: uuid().array().notNull(),
    carrierId: uuid(),
    language: text().$type<Language>().notNull(),
    active: boolean().notNull(),
    deletedAt: instant(),
  },
  (table) => [
    uniqueIndex('users_email')
      .on(table.email)
      .where(sql`deleted_at is null`),
    index('users_org').on(table.orgId),
  ],
);

/** One sign-in on one device. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    refreshTokenHash: text().notNull().unique(),
    /** How often the refresh token has been replaced. */
    renewals: integer().notNull().default(0),
    expiresAt: instant().notNull(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

/** A push registration, which ends with its session. */
export const devices = pgTable(
  'devices',
  {
    token: text().primaryKey(),
    platform: text().$type<Device['platform']>().notNull(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
  },
  (table) => [index('devices_session').on(table.sessionId)],
);

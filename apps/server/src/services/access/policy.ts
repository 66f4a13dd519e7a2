import { type Language, MANAGERS, type Role } from '@loadgate/shared';
import { and, arrayContains, eq, inArray, isNull, or, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { branches, users } from '../../models/accounts.table';
import type { Db } from '../../database/connection';
import { notFound, RequestError } from '../support/request-error';

/** All that the policy decides by. It never asks whether the caller is a person. */
interface Rights {
  orgId: string;
  role: Role;
  /** Ask the policy rather than this list: an admin works in every branch, whatever it holds. */
  branchIds: string[];
  carrierId: string | null;
}

interface Identity {
  /** Recorded as the author of what the caller does. */
  id: string;
  displayName: string;
  language: Language;
  /** The organisation's. */
  defaultLanguage: Language;
}

/** A signed-in user, as their record stands at this request. */
export interface Person extends Rights, Identity {
  kind: 'person';
  sessionId: string;
  email: string;
}

/** Acts with a role and branches like a person, but has no account, password or session. */
interface Program extends Rights, Identity {
  kind: 'program';
  sessionId?: undefined;
}

export type Caller = Person | Program;

/** For what only a user has: a profile, a password, a device. */
export function requirePerson(caller: Caller): Person {
  if (caller.kind !== 'person') throw new RequestError(403, 'forbidden');
  return caller;
}

/** Whom a row belongs to: an inspection, or its alert, action or file. */
export interface Owned<Value = string> {
  orgId: Value;
  branchId: Value;
  carrierId: Value;
}

const allOf = (...conditions: (SQL | undefined)[]) => and(...conditions) ?? sql`false`;

/** For rows that belong to a branch and are for staff only, such as depots. */
export function inBranchesOf(caller: Rights, table: Omit<Owned<PgColumn>, 'carrierId'>): SQL {
  if (caller.role === 'carrier') return sql`false`;
  return allOf(
    eq(table.orgId, caller.orgId),
    caller.role === 'admin' ? undefined : inArray(table.branchId, caller.branchIds),
  );
}

export function worksIn(caller: Rights, { orgId, branchId }: Omit<Owned, 'carrierId'>): boolean {
  if (orgId !== caller.orgId || caller.role === 'carrier') return false;
  return caller.role === 'admin' || caller.branchIds.includes(branchId);
}

/** Staff see their branches' rows, and a carrier user their carrier's. `canSee` says the same of a loaded row. */
export function visibleTo(caller: Rights, table: Owned<PgColumn>): SQL {
  if (caller.role !== 'carrier') return inBranchesOf(caller, table);
  return caller.carrierId
    ? allOf(eq(table.orgId, caller.orgId), eq(table.carrierId, caller.carrierId))
    : sql`false`;
}

export function canSee(caller: Rights, row: Owned): boolean {
  if (caller.role !== 'carrier') return worksIn(caller, row);
  return row.orgId === caller.orgId && row.carrierId === caller.carrierId;
}

/** Alerts are pushed to the branch's managers and to the carrier's users. `alertAudience` finds the same people. */
export const receivesAlert = (caller: Rights, alert: Owned) =>
  caller.role !== 'inspector' && canSee(caller, alert);

const activeUsersOf = (orgId: string) =>
  allOf(eq(users.orgId, orgId), eq(users.active, true), isNull(users.deletedAt));

export const alertAudience = (alert: Owned): SQL =>
  allOf(
    activeUsersOf(alert.orgId),
    or(managersOf(alert), and(eq(users.role, 'carrier'), eq(users.carrierId, alert.carrierId))),
  );

/** The users who manage a branch, admins included. */
export const managersOf = ({ orgId, branchId }: Omit<Owned, 'carrierId'>): SQL =>
  allOf(
    activeUsersOf(orgId),
    or(eq(users.role, 'admin'), and(eq(users.role, 'manager'), arrayContains(users.branchIds, [branchId]))),
  );

export const isManager = (caller: Rights) => MANAGERS.includes(caller.role);

export const branchesOf = (caller: Rights): SQL =>
  allOf(inBranchesOf(caller, { orgId: branches.orgId, branchId: branches.id }), isNull(branches.deletedAt));

/** The branch, if the caller works in it; otherwise 404, naming the field that cited it. */
export async function requireBranch(db: Db, caller: Rights, branchId: string, field = 'branchId') {
  const [branch] = await db
    .select()
    .from(branches)
    .where(and(branchesOf(caller), eq(branches.id, branchId)));
  if (!branch) throw notFound(field);
  return branch;
}

import {
  MOST_OPEN_PLATES,
  plateKey,
  type Routes,
  type TabletState,
  type TabletStatus,
} from '@loadgate/shared';
import { and, arrayContains, asc, desc, eq, gt, inArray, ne, notInArray, sql } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { users } from '../../models/accounts.table';
import { tablets } from '../../models/tablets.table';
import { type Caller, inBranchesOf, requireBranch, worksIn } from '../access/policy';
import { found } from '../support/request-error';
import type { QueryOf } from '../support/request-types';

const MOST_LISTED = 1000;
const WATCHED: TabletState[] = ['inUse', 'silent'];

/** A tablet that is online makes contact every minute. */
const isOnline = gt(tablets.lastContactAt, sql`now() - interval '3 minutes'`);

export const tabletState = sql<TabletState>`case
  when ${tablets.keyEndedAt} is not null then 'keyEnded'
  when ${tablets.usedAt} is null then 'unused'
  when ${tablets.retiredAt} >= ${tablets.usedAt} then 'retired'
  when ${tablets.lastContactAt} < now() - interval '1 day' then 'silent'
  else 'inUse' end`;

const lastUser = eq(users.id, sql`coalesce(${tablets.lastUserId}, ${tablets.registeredBy})`);

/** Never refuses: it rides on the request by which a device learns that it is online. */
export async function noteContact(db: Db, caller: Caller, status: TabletStatus) {
  const { tabletId, branchId, waiting = 0, waitingSince, usedAt, open = '' } = status;
  if (!tabletId || caller.role === 'carrier') return;
  const isOwnBranch = branchId && worksIn(caller, { orgId: caller.orgId, branchId });
  await db
    .update(tablets)
    .set({
      lastContactAt: sql`now()`,
      lastUserId: caller.id,
      silenceToldAt: null,
      waiting,
      waitingSince: waitingSince ? new Date(waitingSince) : null,
      openPlates: open.split(',').filter(Boolean).slice(0, MOST_OPEN_PLATES),
      ...(isOwnBranch && {
        branchId: sql`coalesce((select id from branches where id = ${branchId} and org_id = ${caller.orgId}), ${tablets.branchId})`,
      }),
      ...(usedAt && { usedAt: sql`greatest(${tablets.usedAt}, least(${usedAt}::timestamptz, now()))` }),
    })
    .where(and(eq(tablets.id, tabletId), eq(tablets.orgId, caller.orgId)));
}

export async function listTablets(db: Db, caller: Caller, { others }: QueryOf<Routes['tablets']['list']>) {
  const rows = await db
    .select({ tablet: tablets, state: tabletState, userName: users.displayName })
    .from(tablets)
    .leftJoin(users, lastUser)
    .where(and(inBranchesOf(caller, tablets), (others ? notInArray : inArray)(tabletState, WATCHED)))
    .orderBy(
      ...(others
        ? [desc(tablets.lastContactAt)]
        : [desc(eq(tabletState, 'silent')), desc(tablets.waiting), asc(tablets.registeredAt)]),
    )
    .limit(MOST_LISTED);
  const items = rows.map(({ tablet, state, userName }) => ({
    ...tablet,
    state,
    userName: userName ?? '',
    lastContactAt: tablet.lastContactAt.toISOString(),
    waitingSince: tablet.waitingSince?.toISOString() ?? null,
  }));
  return { items };
}

export async function retireTablet(db: Db, caller: Caller, id: string) {
  const [tablet] = await db
    .update(tablets)
    .set({ retiredAt: sql`now()` })
    .where(and(eq(tablets.id, id), inBranchesOf(caller, tablets)))
    .returning({ id: tablets.id });
  return found(tablet);
}

export async function tabletsWithTruck(
  db: Db,
  caller: Caller,
  { branchId, plate, tabletId }: QueryOf<Routes['gate']['openElsewhere']>,
) {
  await requireBranch(db, caller, branchId);
  const items = await db
    .select({ id: tablets.id, userName: users.displayName })
    .from(tablets)
    .innerJoin(users, lastUser)
    .where(
      and(
        inBranchesOf(caller, tablets),
        eq(tablets.branchId, branchId),
        tabletId ? ne(tablets.id, tabletId) : undefined,
        isOnline,
        arrayContains(tablets.openPlates, [plateKey(plate)]),
      ),
    );
  return { items };
}

import { dequal } from 'dequal';
import { ApiError, type ErrorCode } from '../api/api-error';
import type { FileReply } from '../api/routes';
import { translatorFor } from '../i18n/translator';
import type { AcceptedInspection } from '../rules/receipt/judge-submission';
import type { Branch, Organisation, Role, User } from '../types/account.types';
import type { Alert } from '../types/alert.types';
import type { Loading, PassKey } from '../types/pass.types';
import type { Report } from '../types/report.types';
import type { MasterRecords, SyncEntity } from '../types/sync.types';
import type { Template } from '../types/template.types';
import { sampleId } from './samples';

export type MemoryUser = User & { password: string };
export type MemoryFile = FileReply & { inspectionId?: string };
export type SyncedRecord<Entity extends SyncEntity = SyncEntity> = MasterRecords[Entity][number];

export interface RecordRow {
  entity: SyncEntity;
  record: SyncedRecord;
  removed: boolean;
  /** The number of its last change, which sync cursors are compared with. */
  change: number;
}

type FoundOnRead = 'photos' | 'signatures' | 'missingMedia' | 'closedByName' | 'followedBy' | 'pdfPath';
/** `content` is the request as it came, to tell a repeat from a conflict. */
export type MemoryInspection = Omit<Report, FoundOnRead> &
  AcceptedInspection & { content: string; change: number };

const MEMORY_PASSWORD = 'correct horse battery';

export const apiError = (status: number, code: ErrorCode, fields?: Record<string, string>) =>
  new ApiError(status, { code, message: translatorFor('en')(`errors.${code}`), fields });

export function found<T>(value: T | undefined | null | false): T {
  if (!value) throw apiError(404, 'notFound');
  return value;
}

export function requireRevision(stored: { revision: number }, sent = stored.revision) {
  if (sent !== stored.revision) throw apiError(409, 'staleRevision');
}

/** Whether a request repeats one that was already applied. */
export const alreadyHas = (stored: object, sent: object) =>
  Object.entries(sent).every(
    ([field, value]) =>
      field === 'revision' || value === undefined || dequal(Reflect.get(stored, field), value),
  );

export const worksIn = (user: User, branchId: string) =>
  user.role === 'admin' || user.branchIds.includes(branchId);
export const canSee = (user: User, { branchId, carrierId }: Pick<Report, 'branchId' | 'carrierId'>) =>
  user.role === 'carrier' ? user.carrierId === carrierId : worksIn(user, branchId);

export async function sha256Of(bytes: Uint8Array): Promise<string> {
  const hash = await crypto.subtle.digest('SHA-256', new Uint8Array(bytes));
  return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export type MemoryState = ReturnType<typeof createMemoryState>;

/** One organisation's records. */
export function createMemoryState() {
  let count = 1_000_000;
  const newId = () => sampleId(++count);
  const organisation: Organisation = { id: newId(), name: 'Sample Organisation', defaultLanguage: 'en' };
  const records = new Map<string, RecordRow>();
  const state = {
    newId,
    now: () => new Date(),
    organisation,
    branches: new Map<string, Branch>(),
    users: new Map<string, MemoryUser>(),
    /** The refresh token behind each access token. */
    accessTokens: new Map<string, string>(),
    /** The id of each token's user. */
    refreshTokens: new Map<string, string>(),
    records,
    templateDrafts: new Map<string, Template>(),
    templateVersions: new Map<string, Template>(),
    changes: 0,
    pageSize: 1000,
    inspections: new Map<string, MemoryInspection>(),
    alerts: new Map<string, Alert>(),
    loadings: new Map<string, Loading>(),
    /** By the tablet's id. */
    tabletKeys: new Map<string, PassKey>(),
    files: new Map<string, MemoryFile>(),

    /** Finds a removed record too. */
    recordOf<Entity extends SyncEntity>(entity: Entity, id: string) {
      const row = records.get(id);
      return row?.entity === entity ? (row.record as SyncedRecord<Entity>) : undefined;
    },

    liveRecords: <Entity extends SyncEntity>(entity: Entity) =>
      [...records.values()]
        .filter((row) => row.entity === entity && !row.removed)
        .map(({ record }) => record as SyncedRecord<Entity>),

    stamp: (id = newId(), revision = 1) => ({
      id,
      orgId: organisation.id,
      revision,
      updatedAt: state.now().toISOString(),
    }),

    patched(stored: { id: string; revision: number }, patch: { revision?: number }): object {
      requireRevision(stored, patch.revision);
      return { ...stored, ...patch, ...state.stamp(stored.id, stored.revision + 1) };
    },

    addBranch(name = 'Sample Branch', timezone = 'UTC'): Branch {
      const branch = { ...state.stamp(), name, timezone };
      state.branches.set(branch.id, branch);
      return branch;
    },

    addUser(role: Role, fields: Partial<MemoryUser> = {}): MemoryUser {
      const name = `${role}${state.users.size + 1}`;
      const branchIds = role === 'carrier' ? [] : [...state.branches.keys()].slice(0, 1);
      const user: MemoryUser = {
        ...state.stamp(),
        email: `${name}@example.com`,
        password: MEMORY_PASSWORD,
        displayName: `Sample ${name}`,
        role,
        branchIds,
        carrierId: null,
        language: 'en',
        active: true,
        ...fields,
      };
      state.users.set(user.id, user);
      return user;
    },

    openSession(userId: string, refreshToken = newId()) {
      const accessToken = newId();
      state.refreshTokens.set(refreshToken, userId);
      state.accessTokens.set(accessToken, refreshToken);
      return { accessToken, refreshToken };
    },
  };
  return state;
}

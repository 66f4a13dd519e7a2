import { ApiError } from '../api/api-error';
import type { ErrorCode } from '../api/api-error';
import { translatorFor } from '../i18n/translator';
import { sampleId } from './samples';

const MEMORY_PASSWORD = 'correct horse battery';

export const refusal = (status: number, code: ErrorCode, fields?: Record<string, string>) =>
  new ApiError(status, { code, message: translatorFor('en')(`errors.${code}`), fields });

export function found<T>(value: T | undefined | null | false): T {
  if (!value) throw refusal(404, 'notFound');
  return value;
}

export const worksIn = (user, branchId: string) => user.role === 'admin' || user.branchIds.includes(branchId);
export const canSee = (user, { branchId, carrierId }) =>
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
  const state = {
    newId,
    now: () => new Date(),
    organisation: { id: newId(), name: 'Sample Organisation', defaultLanguage: 'en' },
    branches: new Map(),
    users: new Map(),
    accessTokens: new Map(),
    refreshTokens: new Map(),
    /** Master records by id, each with its kind and the number of its last change. */
    records: new Map(),
    templateDrafts: new Map(),
    templateVersions: new Map(),
    changes: 0,
    pageSize: 1000,
    inspections: new Map(),
    alerts: new Map(),
    files: new Map(),

    stamp: (id = newId(), revision = 1) => ({
      id,
      orgId: state.organisation.id,
      revision,
      updatedAt: state.now().toISOString(),
    }),

    addBranch(name = 'Sample Branch', timezone = 'UTC') {
      const branch = { ...state.stamp(), name, timezone };
      state.branches.set(branch.id, branch);
      return branch;
    },

    addUser(role: string, fields = {}) {
      const name = `${role}${state.users.size + 1}`;
      const branchIds = role === 'carrier' ? [] : [...state.branches.keys()].slice(0, 1);
      const user = {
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

import type { Tokens } from '../types/account.types';
import { ApiError } from './api-error';
import type { Route, RouteGroups } from './route';
import { routes, type CallOptions, type LoadgateApi, type UploadFile } from './routes';

/** The argument of any endpoint, without its route's specific types. */
export interface AnyRequest extends CallOptions {
  params?: Record<string, string | number>;
  query?: Record<string, unknown>;
  body?: unknown;
  fields?: Record<string, string | undefined>;
  files?: Record<string, UploadFile | undefined>;
}

/** Makes one call. It resolves with the checked reply, or throws `ApiError` or `NetworkError`. */
export type Transport = (route: Route, request: AnyRequest, accessToken?: string) => Promise<unknown>;

export interface TokenStore {
  read(): Promise<Tokens | null>;
  write(tokens: Tokens): Promise<void>;
  /** The server will not renew these tokens: their owner is signed out. */
  refused(error: ApiError): Promise<void>;
}

export function memoryTokenStore(initial: Tokens | null = null): TokenStore {
  let held = initial;
  const keep = (tokens: Tokens | null) => {
    held = tokens;
    return Promise.resolve();
  };
  return { read: () => Promise.resolve(held), write: keep, refused: () => keep(null) };
}

const shouldRenewTokens = (error: unknown) =>
  error instanceof ApiError && (error.status === 401 || error.code === 'accountDisabled');

export const isRefusedSession = (error: unknown): error is ApiError =>
  error instanceof ApiError && (error.status === 401 || error.status === 403);

/** The API as one person: it adds their access token and renews it, one refresh at a time. */
export function createApi(transport: Transport, store: TokenStore = memoryTokenStore()): LoadgateApi {
  let renewal: Promise<Tokens | null> | undefined;

  async function renew(stale: Tokens): Promise<Tokens | null> {
    const stored = await store.read();
    if (stored?.accessToken !== stale.accessToken) return stored;
    try {
      const renewed = await api.auth.refresh({ body: { refreshToken: stored.refreshToken } });
      // Meanwhile the user may have signed out, or another tab may have stored newer tokens.
      const latest = await store.read();
      if (latest?.refreshToken !== stored.refreshToken) return latest;
      await store.write(renewed);
      return renewed;
    } catch (error) {
      if (!isRefusedSession(error)) throw error;
      const latest = await store.read();
      if (latest?.refreshToken !== stored.refreshToken) return latest;
      await store.refused(error);
      throw error;
    }
  }

  async function call(route: Route, request: AnyRequest = {}): Promise<unknown> {
    const tokens = route.access === 'public' ? null : await store.read();
    try {
      return await transport(route, request, tokens?.accessToken);
    } catch (error) {
      if (!tokens || !shouldRenewTokens(error)) throw error;
      renewal ??= renew(tokens).finally(() => (renewal = undefined));
      const renewed = await renewal;
      if (!renewed) throw error;
      return transport(route, request, renewed.accessToken);
    }
  }

  const table: RouteGroups = routes;
  const groups = Object.entries(table).map(([group, members]) => {
    const endpoints = Object.entries(members).map(([name, route]) => [
      name,
      (request?: AnyRequest) => call(route, request),
    ]);
    return [group, Object.fromEntries(endpoints) as unknown];
  });
  // fromEntries forgets which name holds which route; the transport checks each reply against its schema.
  const api = Object.fromEntries(groups) as LoadgateApi;
  return api;
}

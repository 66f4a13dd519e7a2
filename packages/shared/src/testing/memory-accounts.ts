import { routes } from '../api/routes';
import type { Profile } from '../types/account.types';
import { serve } from './memory-route';
import { alreadyHas, apiError, found, worksIn, type MemoryState, type MemoryUser } from './memory-state';

function ownerOf(state: MemoryState, refreshToken = '') {
  const user = state.users.get(state.refreshTokens.get(refreshToken) ?? '');
  if (!user) throw apiError(401, 'notSignedIn');
  if (!user.active) throw apiError(403, 'accountDisabled');
  return user;
}

export const callerOf = (state: MemoryState, accessToken = '') =>
  ownerOf(state, state.accessTokens.get(accessToken));

export function accountHandlers(state: MemoryState) {
  const profileOf = (user: MemoryUser): Profile => ({
    user,
    organisation: state.organisation,
    branches: [...state.branches.values()].filter(({ id }) => worksIn(user, id)),
    timezones: Object.fromEntries(
      [...state.branches.values()]
        .filter(({ id }) => user.role === 'carrier' || worksIn(user, id))
        .map(({ id, timezone }) => [id, timezone]),
    ),
    serverTime: state.now().toISOString(),
  });

  return [
    serve(routes.auth.login, ({ body }) => {
      const user = [...state.users.values()].find(
        ({ email, password }) => email === body.email && password === body.password,
      );
      if (!user) throw apiError(401, 'invalidCredentials');
      if (!user.active) throw apiError(403, 'accountDisabled');
      return { ...profileOf(user), ...state.openSession(user.id) };
    }),
    serve(routes.auth.logout, ({ body }) => {
      state.refreshTokens.delete(body.refreshToken);
      return { done: true as const };
    }),
    serve(routes.auth.refresh, ({ body: { refreshToken } }) =>
      state.openSession(ownerOf(state, refreshToken).id, refreshToken),
    ),
    serve(routes.me.get, ({ caller }) => profileOf(caller)),
    serve(routes.me.update, ({ caller, body }) => profileOf(Object.assign(caller, body))),
    serve(routes.devices.register, () => ({ done: true as const })),
    serve(routes.users.update, ({ params, body }) => {
      const user = found(state.users.get(params.id));
      return alreadyHas(user, body) ? user : Object.assign(user, state.patched(user, body));
    }),
  ];
}

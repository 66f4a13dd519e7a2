import { routes } from '../api/routes';
import { refusal, worksIn, type MemoryState } from './memory-state';

function holderOf(state: MemoryState, refreshToken: string | undefined) {
  const user = state.users.get(state.refreshTokens.get(refreshToken));
  if (!user) throw refusal(401, 'notSignedIn');
  if (!user.active) throw refusal(403, 'accountDisabled');
  return user;
}

export const callerOf = (state: MemoryState, accessToken: string | undefined) =>
  holderOf(state, state.accessTokens.get(accessToken));

export function accountHandlers(state: MemoryState) {
  const profileOf = (user) => ({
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

  function login({ body }) {
    const user = [...state.users.values()].find(
      ({ email, password }) => email === body.email && password === body.password,
    );
    if (!user) throw refusal(401, 'invalidCredentials');
    if (!user.active) throw refusal(403, 'accountDisabled');
    return { ...profileOf(user), ...state.openSession(user.id) };
  }

  function logout({ body }) {
    state.refreshTokens.delete(body.refreshToken);
    return { done: true };
  }

  return [
    [routes.auth.login, login],
    [routes.auth.logout, logout],
    [
      routes.auth.refresh,
      ({ body }) => state.openSession(holderOf(state, body.refreshToken).id, body.refreshToken),
    ],
    [routes.me.get, ({ caller }) => profileOf(caller)],
    [routes.me.update, ({ caller, body }) => profileOf(Object.assign(caller, body))],
    [routes.devices.register, () => ({ done: true })],
    [routes.users.update, ({ params, body }) => Object.assign(state.users.get(params.id), body)],
  ];
}

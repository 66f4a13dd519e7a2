import { ApiError } from '../api/api-error';
import { createApi, memoryTokenStore, type Transport } from '../api/client';
import { routes } from '../api/routes';
import { accountHandlers, callerOf } from './memory-accounts';
import { inspectionHandlers } from './memory-inspections';
import { recordHandlers } from './memory-records';
import { createMemoryState, refusal } from './memory-state';

/** The part of the API that a tablet uses, kept in maps. One contract suite holds it to the real server. */
export function createMemoryServer() {
  const state = createMemoryState();
  const handlers = new Map([
    ...accountHandlers(state),
    ...recordHandlers(state),
    ...inspectionHandlers(state),
  ]);
  const calls: { route: object; request: object }[] = [];
  let faults: { error: Error; route?: object; times: number; after: boolean; when?: (request) => boolean }[] =
    [];
  const holds = new Map<object, Promise<void>>();

  function strike(route, request, after: boolean) {
    // What stops one photo stops a batch of them.
    const struck =
      route === routes.inspections.uploadPhotos ? [route, routes.inspections.uploadPhoto] : [route];
    const fault = faults.find(
      (f) =>
        f.times > 0 && f.after === after && struck.includes(f.route ?? route) && (f.when?.(request) ?? true),
    );
    if (!fault) return;
    fault.times--;
    throw fault.error;
  }

  function checked(schema, input) {
    const parsed = schema?.safeParse(input ?? {});
    if (parsed && !parsed.success) throw refusal(400, 'invalidRequest');
    return parsed?.data;
  }

  const transport: Transport = async (route, request, accessToken) => {
    calls.push({ route, request });
    await holds.get(route);
    strike(route, request, false);
    const handler = handlers.get(route);
    if (!handler)
      throw new ApiError(501, {
        code: 'internal',
        message: `${route.method} ${route.path} is not kept in memory`,
      });
    const caller = route.access === 'public' ? undefined : callerOf(state, accessToken);
    if (caller && !route.access.includes(caller.role)) throw refusal(403, 'forbidden');
    const reply = await handler({
      caller,
      params: checked(route.params, request.params),
      query: checked(route.query, request.query),
      body: checked(route.body, JSON.parse(JSON.stringify(request.body ?? {}))),
      fields: checked(route.form?.fields, request.fields),
      files: request.files,
    });
    strike(route, request, true);
    return route.reply === 'file' ? reply : route.reply.parse(reply);
  };

  return {
    state,
    calls,
    transport,
    addUser: state.addUser,
    addBranch: state.addBranch,
    callsTo: (route: object) => calls.filter((call) => call.route === route),
    expireAccessTokens: () => state.accessTokens.clear(),

    /** The API as a user who has just signed in. */
    apiOf: (user: { id: string }) => createApi(transport, memoryTokenStore(state.openSession(user.id))),

    /** Makes calls throw. With `after`, the server acts first, as when a reply is lost. */
    fail(
      error: Error,
      {
        route = undefined as object | undefined,
        times = Infinity,
        after = false,
        when = undefined as ((request) => boolean) | undefined,
      } = {},
    ) {
      faults.push({ error, route, times, after, when });
    },
    recover: () => void (faults = []),

    /** Holds calls to a route until the returned function is called. */
    delay(route: object = routes.inspections.uploadPhoto) {
      let release = () => {};
      holds.set(route, new Promise((resolve) => (release = resolve)));
      return () => {
        holds.delete(route);
        release();
      };
    },
  };
}

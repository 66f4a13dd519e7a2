import type { z } from 'zod';
import { ApiError } from '../api/api-error';
import { createApi, memoryTokenStore, type AnyRequest, type Transport } from '../api/client';
import type { Route } from '../api/route';
import { routes } from '../api/routes';
import { accountHandlers, callerOf } from './memory-accounts';
import { inspectionHandlers } from './memory-inspections';
import { passHandlers } from './memory-passes';
import { recordHandlers } from './memory-records';
import { reportHandlers } from './memory-reports';
import { createMemoryState, apiError } from './memory-state';

interface Fault {
  error: Error;
  /** Every route, if left out. */
  route?: Route;
  times: number;
  /** The server acts first, as when a reply is lost. */
  after: boolean;
  when?: (request: AnyRequest) => boolean;
}

/**
 * The part of the API that a tablet uses, kept in maps. The server's contract.test.ts runs the same tests on both.
 * A route with no handler answers 501, so a new route needs one only when a test of the app calls it.
 */
export function createMemoryServer() {
  const state = createMemoryState();
  const handlers = new Map([
    ...accountHandlers(state),
    ...recordHandlers(state),
    ...inspectionHandlers(state),
    ...reportHandlers(state),
    ...passHandlers(state),
  ]);
  const calls: { route: Route; request: AnyRequest }[] = [];
  let faults: Fault[] = [];
  const holds = new Map<Route, Promise<void>>();

  function throwIfFaulty(route: Route, request: AnyRequest, after: boolean) {
    // A fault set on single uploads also applies to batches.
    const affected: Route[] =
      route === routes.inspections.uploadPhotos ? [route, routes.inspections.uploadPhoto] : [route];
    const fault = faults.find(
      (f) =>
        f.times > 0 &&
        f.after === after &&
        affected.includes(f.route ?? route) &&
        (f.when?.(request) ?? true),
    );
    if (!fault) return;
    fault.times--;
    throw fault.error;
  }

  function checked(schema: z.ZodType | undefined, input: unknown) {
    const parsed = schema?.safeParse(input ?? {});
    if (parsed && !parsed.success) throw apiError(400, 'invalidRequest');
    return parsed?.data;
  }

  const transport: Transport = async (route, request, accessToken) => {
    calls.push({ route, request });
    await holds.get(route);
    throwIfFaulty(route, request, false);
    const handler = handlers.get(route);
    if (!handler)
      throw new ApiError(501, {
        code: 'internal',
        message: `${route.method} ${route.path} is not kept in memory`,
      });
    const caller = route.access === 'public' ? undefined : callerOf(state, accessToken);
    if (caller && !route.access.includes(caller.role)) throw apiError(403, 'forbidden');
    const reply = await handler({
      caller,
      params: checked(route.params, request.params),
      query: checked(route.query, request.query),
      body: checked(route.body, JSON.parse(JSON.stringify(request.body ?? {}))),
      fields: checked(route.form?.fields, request.fields),
      files: request.files,
    });
    throwIfFaulty(route, request, true);
    return route.reply === 'file' ? reply : route.reply.parse(reply);
  };

  return {
    state,
    calls,
    transport,
    addUser: state.addUser,
    addBranch: state.addBranch,
    callsTo: (route: Route) => calls.filter((call) => call.route === route),
    expireAccessTokens: () => state.accessTokens.clear(),

    /** The API as a user who has just signed in. */
    apiOf: (user: { id: string }) => createApi(transport, memoryTokenStore(state.openSession(user.id))),

    /** Makes calls throw until `recover`. */
    fail(error: Error, options: Partial<Omit<Fault, 'error'>> = {}) {
      faults.push({ error, times: Infinity, after: false, ...options });
    },
    recover: () => void (faults = []),

    /** Holds calls to a route until the returned function is called. */
    delay(route: Route = routes.inspections.uploadPhoto) {
      let release = () => {};
      holds.set(route, new Promise((resolve) => (release = resolve)));
      return () => {
        holds.delete(route);
        release();
      };
    },
  };
}

import {
  ApiError,
  type LoadgateApi,
  type Route,
  routes,
  TEMPLATE_FORMAT,
  TEMPLATE_FORMAT_HEADER,
} from '@loadgate/shared';

export interface RawRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  fields?: Record<string, unknown>;
  files?: Record<string, Blob | undefined>;
  headers?: Record<string, string>;
}

const given = <Value>(record: Record<string, Value | undefined> = {}) =>
  Object.entries(record).filter((entry): entry is [string, Value] => entry[1] !== undefined);

/** Calls a route with no checks on this side, and returns the response whatever its status. */
export function send(
  url: string,
  accessToken: string | undefined,
  route: Pick<Route, 'method' | 'path'>,
  request: RawRequest = {},
) {
  const path = route.path.replace(/:(\w+)|\*/g, (_, name = '*') => String(request.params?.[name]));
  const query = new URLSearchParams(
    given(request.query).map(([name, value]): [string, string] => [name, String(value)]),
  );
  const headers: Record<string, string> = accessToken ? { authorization: `Bearer ${accessToken}` } : {};
  let body: FormData | string | undefined;
  if (request.files) {
    body = new FormData();
    for (const [name, value] of given(request.fields)) body.append(name, String(value));
    for (const [name, file] of given(request.files)) body.append(name, file);
  } else if (request.body !== undefined) {
    body = typeof request.body === 'string' ? request.body : JSON.stringify(request.body);
    headers['content-type'] = 'application/json';
  }
  return fetch(`${url}${path}${query.size ? `?${query}` : ''}`, {
    method: route.method,
    headers: { ...headers, ...request.headers },
    body,
  });
}

/** The typed API over plain `fetch`: no retries and no refresh, so that tests see just what the server said. */
export function connect(url: string, accessToken?: string): LoadgateApi {
  const endpoint = (route: Route) => async (request: RawRequest) => {
    const headers = { [TEMPLATE_FORMAT_HEADER]: String(TEMPLATE_FORMAT), ...request?.headers };
    const response = await send(url, accessToken, route, { ...request, headers });
    if (!response.ok) throw new ApiError(response.status, (await response.json()) as never);
    if (route.reply !== 'file') return response.json();
    return {
      bytes: new Uint8Array(await response.arrayBuffer()),
      mimeType: response.headers.get('content-type'),
    };
  };
  const mapValues = <In, Out>(record: Record<string, In>, map: (value: In) => Out) =>
    Object.fromEntries(Object.entries(record).map(([name, value]) => [name, map(value)]));
  return mapValues<Record<string, Route>, unknown>(routes, (group) =>
    mapValues(group, endpoint),
  ) as LoadgateApi;
}

/** The error that a call is refused with. Fails if it is not refused. */
export async function errorOf(call: Promise<unknown>): Promise<ApiError> {
  const outcome = await call.then(
    () => new Error('The call was not refused'),
    (error: unknown) => error,
  );
  if (outcome instanceof ApiError) return outcome;
  throw outcome;
}

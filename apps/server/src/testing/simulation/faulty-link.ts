import { httpTransport } from '@loadgate/shared';
import type { Chance } from './chance';

const PORTAL = {
  status: 200,
  headers: { 'content-type': 'text/html' },
  data: '<html>Accept the terms</html>',
};
const GATEWAY = { status: 502, headers: { 'content-type': 'text/html' }, data: '<html>Bad gateway</html>' };
const BUSY = {
  status: 503,
  headers: {},
  data: JSON.stringify({ code: 'overloaded', message: 'Busy', requestId: '0' }),
};

/** The app's own HTTP client, over a network that misbehaves at `faultRate`. */
export function faultyLink(baseUrl: string, chance: Chance, count: (event: string) => void) {
  const seenTokens = new Set<string>();
  let expiredTokens = new Set<string>();
  const lateCopies: (() => Promise<unknown>)[] = [];

  async function deliver({ url, method, params = {}, headers, data, responseType }) {
    // Small pages, so that faults also strike in the middle of a sync.
    const query = Object.entries({ ...params, ...(url === '/sync/master' && { limit: 6 }) }).filter(
      ([, value]) => value !== undefined,
    );
    const token = headers.Authorization?.replace('Bearer ', '');
    seenTokens.add(token);
    const response = await fetch(`${baseUrl}${url}?${new URLSearchParams(query)}`, {
      method: method.toUpperCase(),
      headers: {
        ...(token && { authorization: `Bearer ${expiredTokens.has(token) ? 'expired' : token}` }),
        ...(typeof data === 'string' && { 'content-type': 'application/json' }),
      },
      body: data,
    });
    const body = await (responseType === 'text' ? response.text() : response.arrayBuffer());
    if (response.status === 500) throw (link.serverFault = new Error(`${method} ${url} gave 500`));
    // A token renewed within the same second is the same text.
    if (url === '/auth/refresh' && response.ok) expiredTokens.delete(JSON.parse(body).accessToken);
    return { status: response.status, headers: Object.fromEntries(response.headers), data: body };
  }

  const lose = () => Promise.reject(new Error('Lost'));
  const faults = {
    'lost request': lose,
    'lost reply': (request) => deliver(request).then(lose),
    duplicate: async (request) => (await Promise.all([deliver(request), deliver(request)]))[1],
    'late duplicate': (request) => {
      lateCopies.push(() => deliver(request));
      return deliver(request);
    },
    '5xx': () => chance.pick([BUSY, GATEWAY]),
    '5xx after the work was done': (request) => deliver(request).then(() => GATEWAY),
    'portal page': () => PORTAL,
  };

  async function adapter(request) {
    if (!chance.happens(link.faultRate)) return deliver(request);
    const name = chance.pick(Object.keys(faults));
    count(name);
    return faults[name](request);
  }

  const link = {
    faultRate: 0,
    serverFault: undefined as Error | undefined,
    transport: httpTransport({ baseUrl, adapter }),
    expireTokens: () => void (expiredTokens = new Set(seenTokens)),
    deliverLateCopies: () => Promise.all(lateCopies.splice(0).map((send) => send())),
  };
  return link;
}

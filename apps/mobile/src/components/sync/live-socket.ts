import { LIVE_CLOSE_CODES, liveEventSchema, type LiveEvent } from '@loadgate/shared';
import ReconnectingWebSocket from 'partysocket/ws';

interface LiveSocketOptions {
  serverAddress: string;
  /** Asked before each attempt, since the last token may have expired. */
  accessToken: () => Promise<string>;
  onEvent: (event: LiveEvent) => void;
  /** The server has closed the socket on this user, who may have been disabled or signed out. */
  onRefused: () => void;
}

const ACCESS_ENDED_CODES = [LIVE_CLOSE_CODES.notSignedIn, LIVE_CLOSE_CODES.disabled];

/** Listens to `/live`, reconnecting with backoff, until the returned function is called. */
export function openLiveSocket({ serverAddress, accessToken, onEvent, onRefused }: LiveSocketOptions) {
  let token = '';
  async function address() {
    token = await accessToken();
    return `${serverAddress.replace(/^http/, 'ws')}/live?changes=true`;
  }

  // Each device waits a different time, so that they do not all return to a restarted server at once.
  const spread = 0.5 + Math.random() / 2;
  const socket = new ReconnectingWebSocket(address, null, {
    minReconnectionDelay: 1000 * spread,
    maxReconnectionDelay: 30_000 * spread,
    reconnectionDelayGrowFactor: 2,
    connectionTimeout: 20_000,
  });
  socket.onopen = () => socket.send(JSON.stringify({ accessToken: token }));
  socket.onclose = ({ code }) => ACCESS_ENDED_CODES.includes(code) && onRefused();
  socket.onmessage = ({ data }) => {
    // A newer server may send events that this version does not know.
    const event = liveEventSchema.safeParse(JSON.parse(String(data))).data;
    if (event) onEvent(event);
  };
  return () => socket.close();
}

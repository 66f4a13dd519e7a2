import { LIVE_CLOSE_CODES, liveEventSchema, type LiveEvent } from '@loadgate/shared';

interface LiveSocketOptions {
  serverAddress: string;
  /** Asked before each attempt, since the last token may have expired. */
  accessToken: () => Promise<string>;
  onEvent: (event: LiveEvent) => void;
  /** The server has closed the socket on this user, who may have been disabled or signed out. */
  onRefused: () => void;
}

const ACCESS_ENDED_CODES = [LIVE_CLOSE_CODES.notSignedIn, LIVE_CLOSE_CODES.disabled];
const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 30_000;

/** Listens to `/live`, reconnecting with backoff, until the returned function is called. */
export function openLiveSocket({ serverAddress, accessToken, onEvent, onRefused }: LiveSocketOptions) {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;

  function reconnectLater() {
    if (stopped) return;
    // Spread out, so that a restarted server is not met by every device at once.
    const delay = Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** failures++) * (0.5 + Math.random() / 2);
    timer = setTimeout(connect, delay);
  }

  function listen(token: string) {
    if (stopped) return;
    const opened = new WebSocket(`${serverAddress.replace(/^http/, 'ws')}/live?changes=true`);
    opened.onopen = () => opened.send(JSON.stringify({ accessToken: token }));
    opened.onclose = ({ code }) => {
      if (!stopped && ACCESS_ENDED_CODES.includes(code)) onRefused();
      reconnectLater();
    };
    opened.onmessage = ({ data }) => {
      // A newer server may send events that this version does not know.
      const event = liveEventSchema.safeParse(JSON.parse(String(data))).data;
      if (!event || stopped) return;
      failures = 0;
      onEvent(event);
    };
    socket = opened;
  }

  function connect() {
    accessToken().then(listen).catch(reconnectLater);
  }

  connect();
  return () => {
    stopped = true;
    clearTimeout(timer);
    socket?.close();
  };
}

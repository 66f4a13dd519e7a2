import type { WebSocket } from '@fastify/websocket';
import { LIVE_CLOSE_CODES, liveHelloSchema, liveQuerySchema } from '@loadgate/shared';
import type { FastifyInstance } from 'fastify';
import { startLiveHub } from '../services/follow-up/live-hub';
import { RequestError } from '../services/support/request-error';
import { bearerTokenOf } from './support/input';
import { createWaitingRoom } from './support/waiting-room';

const HELLO_TIMEOUT_MS = 10_000;
const PING_INTERVAL_MS = 30_000;

function readHello(message: string): string {
  try {
    return liveHelloSchema.parse(JSON.parse(message)).accessToken;
  } catch {
    throw new RequestError(400, 'malformedRequest');
  }
}

/** Keeps proxies from closing a quiet socket, and drops one whose other end has vanished. */
function keepAlive(socket: WebSocket) {
  let answered = true;
  const timer = setInterval(() => {
    if (answered) socket.ping();
    else socket.terminate();
    answered = false;
  }, PING_INTERVAL_MS);
  socket.on('pong', () => (answered = true)).once('close', () => clearInterval(timer));
}

export async function addLiveRoute(app: FastifyInstance) {
  const hub = await startLiveHub(app.ctx);
  app.addHook('onClose', () => hub.stop());
  const enterWaitingRoom = createWaitingRoom(HELLO_TIMEOUT_MS);

  app.get('/live', { websocket: true }, (socket, request) => {
    let saidHello = false;
    // A socket waits until it has joined or is gone, so one that ignores its rejection is ended too.
    const leaveWaitingRoom = enterWaitingRoom(request.ip, (why) => {
      const isSilent = why === 'late' && !saidHello;
      socket.close(isSilent ? LIVE_CLOSE_CODES.notSignedIn : LIVE_CLOSE_CODES.overloaded);
      socket.terminate();
    });
    const closed = new Promise((resolve) => socket.once('close', resolve));
    void closed.then(leaveWaitingRoom);
    const query = liveQuerySchema.safeParse(request.query).data;
    if (!query) return socket.close(LIVE_CLOSE_CODES.malformed);
    const { changes } = query;
    keepAlive(socket);

    async function greet(readToken: () => string) {
      saidHello = true;
      try {
        void closed.then(await hub.join(socket, readToken(), changes));
        leaveWaitingRoom();
      } catch (error) {
        socket.close(error instanceof RequestError ? 4000 + error.status : LIVE_CLOSE_CODES.reconnect);
      }
    }
    // A browser cannot set the header, so the app sends its token as the first message.
    const token = bearerTokenOf(request);
    if (token) void greet(() => token);
    else socket.once('message', (message: Buffer) => void greet(() => readHello(message.toString())));
  });
}

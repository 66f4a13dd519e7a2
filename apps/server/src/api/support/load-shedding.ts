import { statfsSync } from 'node:fs';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { userIdOf } from '../../services/access/tokens';
import { RequestError } from '../../services/support/request-error';
import { createBudget } from './budget';
import { sendError } from './errors';
import { bearerTokenOf } from './input';
import { whenRequestEnds } from './request-end';
import { createWaitingRoom } from './waiting-room';

const DISK_CHECK_INTERVAL_MS = 500;
/** For the small body of a request that has no valid token. */
const ANONYMOUS_BODY_MS = 30_000;

/** Gives each user a share of the requests in progress. Callers who are not signed in share one, split by address. */
function shareRequests(app: FastifyInstance) {
  const { ctx } = app;
  const everyone = createBudget(() => ctx.config.MAX_CONCURRENT_REQUESTS);
  const anonymous = createBudget(() => Math.ceil(ctx.config.MAX_CONCURRENT_REQUESTS / 2));
  const enterWaitingRoom = createWaitingRoom(ANONYMOUS_BODY_MS);
  const leaveWaitingRoom = new WeakMap<FastifyRequest, () => void>();

  function count(reply: FastifyReply, budget: typeof everyone, holder: string) {
    budget.take(holder, 1);
    whenRequestEnds(reply, () => budget.giveBack(holder, 1));
  }

  app.addHook('onRequest', async (request, reply) => {
    // An open socket is not work in progress, and has limits of its own.
    if (request.ws && request.routeOptions.url === '/live') return;
    const token = bearerTokenOf(request);
    const userId = token && userIdOf(ctx, token);
    if (userId) return count(reply, everyone, userId);

    const leave = enterWaitingRoom(request.ip, () => {
      if (!reply.sent)
        sendError(new RequestError(503, 'overloaded'), request, reply.header('connection', 'close'));
    });
    leaveWaitingRoom.set(request, leave);
    whenRequestEnds(reply, leave);
  });

  // An anonymous request counts only once its body has arrived, so that stalled ones cannot block sign-ins.
  app.addHook('preValidation', async (request, reply) => {
    const leave = leaveWaitingRoom.get(request);
    if (!leave) return;
    leave();
    count(reply, anonymous, request.ip);
    count(reply, everyone, 'anonymous');
  });
}

/** Answers 503 before taking on work that could not be finished: too many requests, a nearly full disk, a shutdown. */
export function shedLoad(app: FastifyInstance) {
  const { config } = app.ctx;
  let closing = false;
  let disk = { freeBytes: 0, checkedAt: -Infinity };

  // A database that cannot write its log crashes, so writes end while there is still room.
  function isDiskLow() {
    if (performance.now() - disk.checkedAt > DISK_CHECK_INTERVAL_MS) {
      const { bavail, bsize } = statfsSync(config.DATA_DIR);
      disk = { freeBytes: bavail * bsize, checkedAt: performance.now() };
    }
    return disk.freeBytes < config.MIN_FREE_DISK_MB * 1024 * 1024;
  }

  app.addHook('preClose', (done) => {
    closing = true;
    done();
  });

  app.addHook('onRequest', (request, _reply, done) => {
    if (closing) return done(new RequestError(503, 'unavailable'));
    const reads = request.method === 'GET' || request.method === 'HEAD';
    if (!reads && !request.url.startsWith('/auth/') && isDiskLow())
      return done(new RequestError(503, 'diskFull'));
    done();
  });

  shareRequests(app);
}

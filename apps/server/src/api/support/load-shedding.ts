import { statfsSync } from 'node:fs';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../../services/refusal';

const DISK_CHECK_INTERVAL_MS = 500;

/** Answers 503 before taking on work that could not be finished: too many requests, a nearly full disk, a shutdown. */
export function shedLoad(app: FastifyInstance) {
  const { config } = app.ctx;
  let inProgress = 0;
  let closing = false;
  let disk = { freeBytes: 0, checkedAt: -Infinity };

  // A database that cannot write its log stops dead, so writes end while there is still room.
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

  app.addHook('onRequest', (request, reply, done) => {
    if (closing) return done(new Refusal(503, 'unavailable'));
    if (inProgress >= config.MAX_CONCURRENT_REQUESTS) return done(new Refusal(503, 'overloaded'));
    const reads = request.method === 'GET' || request.method === 'HEAD';
    if (!reads && !request.url.startsWith('/auth/') && isDiskLow()) return done(new Refusal(503, 'diskFull'));
    // An open socket is not work in progress.
    if (!request.ws) {
      inProgress += 1;
      reply.raw.once('close', () => (inProgress -= 1));
    }
    done();
  });
}

import { Transform } from 'node:stream';
import { LIMITS } from '@loadgate/shared';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { perServer } from '../../context';
import type { RequestError } from '../../services/support/request-error';
import { createBudget } from './budget';
import { bodyTooLarge } from './errors';
import { whenRequestEnds } from './request-end';

/** For each user, four files of the largest size with their forms. In all, three such users. */
const USER_BYTES = 4 * (LIMITS.fileBytes + 1024 * 1024);
const TOTAL_BYTES = 3 * USER_BYTES;
/** Many times the largest sign-in. */
const BYTES_WITHOUT_SIGN_IN = 20 * 1024;

const budgetOf = perServer(() => createBudget(() => TOTAL_BYTES, USER_BYTES));

/** Counts the bytes that a request keeps in memory against its user's share, until they are released. */
export function bodyMemoryOf({ server, caller }: FastifyRequest, limitBytes = Infinity) {
  const budget = budgetOf(server.ctx);
  let held = 0;
  return {
    hold: (bytes: number) => {
      if (held + bytes > limitBytes) throw bodyTooLarge(limitBytes);
      // Bodies without a sign-in are small, and the waiting room bounds their number.
      if (caller) budget.take(caller.id, bytes);
      held += bytes;
    },
    release: () => void (caller && budget.giveBack(caller.id, held)),
  };
}

const countingStream = (count: (bytes: number) => void) =>
  new Transform({
    transform(chunk: Buffer, _encoding, done) {
      try {
        count(chunk.length);
      } catch (error) {
        // Only `hold` throws here.
        return done(error as RequestError);
      }
      done(null, chunk);
    },
  });

/** For every body but a user's form, which `withForm` counts as it arrives. */
export function limitBodyMemory(app: FastifyInstance) {
  app.addHook('preParsing', async (request, reply, body) => {
    const { caller, headers } = request;
    const declaredBytes = Number(headers['content-length'] ?? 0);
    const isForm = /^multipart\//i.test(headers['content-type'] ?? '');
    if ((caller && isForm) || (!declaredBytes && !headers['transfer-encoding'])) return body;

    const memory = bodyMemoryOf(request, caller ? LIMITS.jsonBytes : BYTES_WITHOUT_SIGN_IN);
    memory.hold(declaredBytes);
    const counted = declaredBytes ? undefined : body.pipe(countingStream(memory.hold));
    // The body's parser reports the error. If no parser reads this body, the error does not matter.
    counted?.on('error', () => undefined);
    whenRequestEnds(reply, () => {
      // What is still to come is read and dropped, and no longer counted.
      if (counted) body.unpipe(counted.destroy()).resume();
      memory.release();
    });
    return counted ?? body;
  });
}

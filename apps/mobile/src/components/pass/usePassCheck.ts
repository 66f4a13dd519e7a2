import type { PassQuery } from '@loadgate/offline';
import type { PassCheck, PassProblem } from '@loadgate/shared';
import { useEffect, useState } from 'react';
import { device } from '../../stores';

const LOOK_AGAIN_MS = 2000;

interface Outcome {
  query: PassQuery;
  check?: PassCheck;
  error?: unknown;
}

/** A plate could come to mean a newer pass than the one that is shown. */
function samePass(query: PassQuery, { pass }: PassCheck): PassQuery {
  if (!('text' in query) || !pass) return query;
  return pass.code ? { code: pass.code } : { inspectionId: pass.inspectionId };
}

/**
 * Checks a pass, and goes on checking it for as long as it is good. Each new `query` object starts afresh.
 * With `atOnce`, a pass that this tablet knows to be good is shown while the server is asked.
 */
export function usePassCheck(query: PassQuery, { atOnce = false } = {}): Omit<Outcome, 'query'> {
  const [outcome, setOutcome] = useState<Outcome>();

  useEffect(() => {
    const { passes } = device();
    let following = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const show = (news: Omit<Outcome, 'query'>) => following && setOutcome({ query, ...news });
    const fail = (error: unknown) => show({ error });

    // The tablet's own knowledge can lag behind the server's, so a new doubt is put to the server.
    async function lookAgain(watched: PassQuery, doubt: PassProblem | null) {
      const { reason } = await passes.check(watched, { local: true });
      if (reason && reason !== doubt) await ask(watched, reason);
      else lookLater(watched, reason);
    }
    function lookLater(watched: PassQuery, doubt: PassProblem | null) {
      if (following) timer = setTimeout(() => void lookAgain(watched, doubt).catch(fail), LOOK_AGAIN_MS);
    }
    async function ask(asked: PassQuery, doubt: PassProblem | null) {
      const check = await passes.check(asked);
      show({ check });
      if (!check.reason) lookLater(samePass(asked, check), doubt);
    }
    async function start() {
      const known = atOnce ? await passes.check(query, { local: true }) : undefined;
      if (known && !known.reason) show({ check: known });
      await ask(query, null);
    }

    start().catch(fail);
    return () => {
      following = false;
      clearTimeout(timer);
    };
  }, [query, atOnce]);

  return outcome?.query === query ? outcome : {};
}

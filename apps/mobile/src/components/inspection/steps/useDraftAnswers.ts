import type { Draft } from '@loadgate/offline';
import type { Answer } from '@loadgate/shared';
import { useCallback, useEffect, useRef, useState } from 'react';
import { device } from '../../../stores';

/** Step 2 holds its own answers. When another browser tab changes them it starts afresh, rather than write over them. */
export function useDraftAnswers({ id, answers }: Draft) {
  const [start, setStart] = useState({ generation: 0, defaultAnswers: answers });
  const written = useRef(answers);

  useEffect(
    () =>
      device().drafts.stored.store.subscribe(({ items }) => {
        const [known, stored] = [written.current, items[id]?.answers];
        if (!stored || stored === known) return;
        written.current = stored;
        if (JSON.stringify(stored) !== JSON.stringify(known))
          setStart(({ generation }) => ({ generation: generation + 1, defaultAnswers: stored }));
      }),
    [id],
  );

  const onChange = useCallback(
    (changed: Answer[]) => {
      written.current = changed;
      device().drafts.update(id, { answers: changed });
    },
    [id],
  );
  return { ...start, onChange };
}

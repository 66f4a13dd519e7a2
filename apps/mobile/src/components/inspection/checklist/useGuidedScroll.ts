import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { createStore } from 'zustand';
import type { ListRow } from './list-rows';

/** Long enough to see the answer take, and for a card that grew to be measured. */
const PAUSE_MS = 140;
/** Longer than a bounce of the thumb or a double tap. */
const HOLD_MS = 400;
const AT_REST_MS = 80;

function createGuide(currentList: () => FlashListRef<ListRow> | null) {
  const holding = createStore(() => false);
  let move: ReturnType<typeof setTimeout> | undefined;
  let release: ReturnType<typeof setTimeout> | undefined;
  let moving: ReturnType<typeof setTimeout> | undefined;

  const releaseAtRest = () => !release && !moving && holding.setState(false);

  function place(key: string | undefined) {
    const list = currentList();
    const rows = list?.props.data ?? [];
    const index = rows.findIndex((row) => row.key === key);
    const layout = index < 0 ? undefined : list?.getLayout(index);
    if (!list || !layout) return undefined;
    const scrolled = list.getAbsoluteLastScrollOffset();
    const room = list.getWindowSize().height;
    const top = layout.y + list.getFirstItemOffset();
    const bottom = top + layout.height;
    // A section's first point comes into view with its heading.
    const leadIndex = rows[index - 1]?.kind === 'heading' ? index - 1 : index;
    return {
      list,
      leadIndex,
      top,
      bottom,
      room,
      inView: top >= scrolled - 1 && bottom <= scrolled + room + 1,
    };
  }

  /** While cards move by themselves, taps are held off: a second tap must never answer another point. */
  function hold(thenMove: () => void) {
    clearTimeout(move);
    clearTimeout(release);
    holding.setState(true);
    move = setTimeout(thenMove, PAUSE_MS);
    release = setTimeout(() => {
      release = undefined;
      releaseAtRest();
    }, HOLD_MS);
  }

  function showEnd(key: string) {
    const card = place(key);
    if (card && !card.inView)
      card.list.scrollToOffset({ offset: Math.max(0, card.bottom - card.room), animated: true });
  }

  function showWhole(key: string) {
    const card = place(key);
    if (card && !card.inView)
      card.list.scrollToOffset({
        offset: Math.max(0, Math.min(card.top, card.bottom - card.room)),
        animated: true,
      });
  }

  /** Turns a page rather than creeping, so that most taps move nothing. */
  function showNext(key: string, nextKey: string) {
    const [card, next] = [place(key), place(nextKey)];
    if (!next || next.inView) return;
    if (card && next.bottom - card.top <= next.room)
      next.list.scrollToOffset({ offset: card.top, animated: true });
    else void next.list.scrollToIndex({ index: next.leadIndex, animated: true });
  }

  return {
    holding,
    showEnd,
    /** After an answer. `reshaped` says that cards have grown, shrunk, come or gone. */
    leadOn(key: string, nextKey: string | undefined, reshaped: boolean) {
      if (reshaped || place(nextKey)?.inView === false)
        hold(() => (nextKey ? showNext(key, nextKey) : showWhole(key)));
    },
    jumpTo: (key: string) =>
      hold(() => {
        const card = place(key);
        if (card && !card.inView) void card.list.scrollToIndex({ index: card.leadIndex, animated: false });
      }),
    onScroll() {
      if (!holding.getState()) return;
      clearTimeout(moving);
      moving = setTimeout(() => {
        moving = undefined;
        releaseAtRest();
      }, AT_REST_MS);
    },
    stop: () => [move, release, moving].forEach((timer) => clearTimeout(timer)),
  };
}

export type Guide = ReturnType<typeof createGuide>;

/** Moves the list on the inspector's behalf. */
export function useGuidedScroll() {
  const listRef = useRef<FlashListRef<ListRow>>(null);
  const guide = useMemo(() => createGuide(() => listRef.current), []);
  useEffect(() => guide.stop, [guide]);
  return { listRef, guide };
}

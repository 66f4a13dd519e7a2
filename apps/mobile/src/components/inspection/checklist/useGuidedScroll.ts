import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { createStore } from 'zustand';
import type { ListRow } from './list-rows';

/** Long enough to see the answer, and for a card that grew to be measured. */
const PAUSE_MS = 140;
/** Longer than a bounce of the thumb or a double tap. */
const HOLD_MS = 400;
const AT_REST_MS = 80;

function createGuide(currentList: () => FlashListRef<ListRow> | null) {
  const tapsBlocked = createStore(() => false);
  let move: ReturnType<typeof setTimeout> | undefined;
  let release: ReturnType<typeof setTimeout> | undefined;
  let moving: ReturnType<typeof setTimeout> | undefined;
  /** A card that had not yet grown when the pause ended, as on a slow tablet. */
  let growing: { key: string; height: number } | undefined;

  const releaseAtRest = () => !release && !moving && tapsBlocked.setState(false);

  function locate(key: string | undefined) {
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
      height: layout.height,
      room,
      inView: top >= scrolled - 1 && bottom <= scrolled + room + 1,
    };
  }

  /** Blocks taps while the list scrolls itself, so that a double tap never answers another point. */
  function blockTapsAnd(thenMove: () => void) {
    growing = undefined;
    clearTimeout(move);
    clearTimeout(release);
    tapsBlocked.setState(true);
    move = setTimeout(thenMove, PAUSE_MS);
    release = setTimeout(() => {
      release = undefined;
      releaseAtRest();
    }, HOLD_MS);
  }

  function showEnd(key: string) {
    const card = locate(key);
    if (card && !card.inView)
      card.list.scrollToOffset({ offset: Math.max(0, card.bottom - card.room), animated: true });
  }

  function showWhole(key: string) {
    const card = locate(key);
    if (card && !card.inView)
      card.list.scrollToOffset({
        offset: Math.max(0, Math.min(card.top, card.bottom - card.room)),
        animated: true,
      });
  }

  /** Scrolls a whole screen at a time, so that most taps move nothing. */
  function showNext(key: string, nextKey: string) {
    const [card, next] = [locate(key), locate(nextKey)];
    if (!next || next.inView) return;
    if (card && next.bottom - card.top <= next.room)
      next.list.scrollToOffset({ offset: card.top, animated: true });
    else void next.list.scrollToIndex({ index: next.leadIndex, animated: true });
  }

  return {
    tapsBlocked,
    showEnd,
    /** After an answer. `reshaped` says that cards have grown, shrunk, come or gone. */
    scrollAfterAnswer(key: string, nextKey: string | undefined, reshaped: boolean) {
      growing = undefined;
      if (!reshaped && locate(nextKey)?.inView !== false) return;
      const height = locate(key)?.height;
      blockTapsAnd(() => {
        if (nextKey) return showNext(key, nextKey);
        showWhole(key);
        if (height && locate(key)?.height === height) growing = { key, height };
      });
    },
    onResize() {
      const card = growing && locate(growing.key);
      if (!growing || !card || card.height <= growing.height) return;
      const { key } = growing;
      growing = undefined;
      if (!card.inView) blockTapsAnd(() => showWhole(key));
    },
    jumpTo: (key: string) =>
      blockTapsAnd(() => {
        const card = locate(key);
        if (card && !card.inView) void card.list.scrollToIndex({ index: card.leadIndex, animated: false });
      }),
    onScroll() {
      if (!tapsBlocked.getState()) return;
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

/** Scrolls the list to the point that comes next. */
export function useGuidedScroll() {
  const listRef = useRef<FlashListRef<ListRow>>(null);
  const guide = useMemo(() => createGuide(() => listRef.current), []);
  useEffect(() => guide.stop, [guide]);
  return { listRef, guide };
}

import type { Clash, Side } from '@loadgate/shared';
import type { WordedClash } from './ClashDialog';

/** Words the clashes of a plain form, given each field's label and its value as text. */
export const describeField =
  <Content>(word: (content: Content) => Record<string, [label: string, value: string | null | undefined]>) =>
  ({ path: [field = ''] }: Clash, ways: Record<Side, Content>): WordedClash => {
    const [mine, theirs] = [word(ways.mine)[field], word(ways.theirs)[field]];
    return { label: mine?.[0] ?? field, mine: mine?.[1] ?? '', theirs: theirs?.[1] ?? '' };
  };

import { type AnyPoint, choiceOptions, nameKey } from '@loadgate/shared';
import type { Notice } from './notices';
import type { RowCell } from './row-cells';
import { wordingIn } from './write-cells';

/** That a new wording is the same option is a guess, so each one is shown. */
export function rewordedOptions(before: AnyPoint, after: AnyPoint, cells: RowCell[], row: number): Notice[] {
  const olds = new Map(choiceOptions(before).map(({ id, label }) => [id, label]));
  return cells
    .filter(({ field, changed }) => field === 'options' && changed)
    .flatMap(({ heading, language }) =>
      choiceOptions(after).flatMap(({ id, label }): Notice | [] => {
        const [was, value] = [wordingIn(olds.get(id) ?? {}, language), wordingIn(label, language)];
        return was && value && nameKey(was) !== nameKey(value)
          ? { kind: 'reworded', row, heading, value, before: was }
          : [];
      }),
    );
}

import type { CheckGroup, Section } from '@loadgate/shared';

export type ListRow =
  | { kind: 'heading'; key: string; group: CheckGroup; removable: boolean }
  | { kind: 'point'; key: string }
  | { kind: 'defects'; key: string }
  | { kind: 'add'; key: string; section: Section; count: number };

/** A point's row is keyed by its answer key. The other keys begin with `@`, which no template's point id does. */
export function listRows(groups: readonly CheckGroup[], hidden: ReadonlySet<string>): ListRow[] {
  return groups.flatMap((group, index): ListRow[] => {
    const { section, instance } = group;
    const shown = group.checks.filter(({ key }) => !hidden.has(key));
    if (shown.length === 0) return [];
    const byHand = instance?.kind === 'manual' && !group.counted;
    const count = instance?.number ?? 1;
    const last = groups[index + 1]?.section !== section;
    return [
      { kind: 'heading', key: `@heading ${group.key}`, group, removable: byHand && (count > 1 || !last) },
      ...shown.map(({ key }) => ({ kind: 'point', key }) as const),
      ...(byHand && last ? [{ kind: 'add', key: `@add ${section.id}`, section, count } as const] : []),
    ];
  });
}

/** Adds the row of defects that the checklist's own points answer, after the cards of those that it does not. */
export function withDefectsRow(rows: ListRow[]): ListRow[] {
  const first = rows.findIndex((row) => row.kind === 'heading' && !row.group.checks[0]?.recheck);
  return [...rows.slice(0, first), { kind: 'defects', key: '@defects' }, ...rows.slice(first)];
}

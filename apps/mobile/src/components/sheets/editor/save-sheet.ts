import {
  ApiError,
  rebaseSheet,
  type Sheet,
  type SheetClash,
  type SheetContent,
  type Translate,
} from '@loadgate/shared';
import { device } from '../../../stores';
import { confirm } from '../../common';

const PART_NAMES = {
  title: 'sheets.parts.title',
  body: 'sheets.parts.body',
  refuseWhen: 'sheets.parts.refuseWhen',
  regulation: 'sheets.editor.regulation',
  tags: 'sheets.editor.tags',
  files: 'sheets.files.title',
} as const satisfies Record<SheetClash, string>;

const isRefusal = (error: unknown, code: 'alreadyExists' | 'staleRevision') =>
  error instanceof ApiError && error.is(code);

export async function createSheet(id: string, content: SheetContent) {
  const { sheets } = device().api();
  try {
    return { sheet: await sheets.create({ body: { ...content, id } }), joined: false };
  } catch (error) {
    // An earlier save arrived, and its reply did not.
    if (!isRefusal(error, 'alreadyExists')) throw error;
    return { sheet: await sheets.update({ params: { id }, body: content }), joined: false };
  }
}

/** Joins in what a colleague saved meanwhile, and asks before it replaces any of that. Undefined if the user declines. */
export async function reviseSheet(
  base: Sheet,
  mine: SheetContent,
  t: Translate,
  joined = false,
): Promise<{ sheet: Sheet; joined: boolean } | undefined> {
  const { sheets } = device().api();
  const params = { id: base.id };
  try {
    return { sheet: await sheets.update({ params, body: { ...mine, revision: base.revision } }), joined };
  } catch (error) {
    if (!isRefusal(error, 'staleRevision')) throw error;
  }
  const theirs = await sheets.get({ params });
  const { content, clashes } = rebaseSheet({ base, mine, theirs });
  const question = {
    title: t('sheets.editor.conflictTitle'),
    message: t('sheets.editor.conflictMessage', {
      parts: clashes.map((part) => t(PART_NAMES[part])).join(t('answer.separator')),
    }),
    confirmLabel: t('sheets.editor.conflictSave'),
  };
  return clashes.length === 0 || (await confirm(question))
    ? reviseSheet(theirs, content, t, true)
    : undefined;
}

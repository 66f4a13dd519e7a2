import type { ImportProblem, Texts, Translate } from '@loadgate/shared';

export type NoticeKind = keyof Texts['templates']['notice'];

/** Something that was guessed, ignored or left out. It stops nothing, and the preview lists it. */
export interface Notice {
  kind: NoticeKind;
  row: number;
  heading: string;
  value?: string;
  before?: string;
}

const shortened = (text = '') => (text.length > 120 ? `${text.slice(0, 120)}…` : text);

export const wordNotices = (notices: Notice[], t: Translate): ImportProblem[] =>
  notices
    .toSorted((a, b) => a.row - b.row)
    .map(({ kind, row, heading, value, before }) => ({
      row,
      field: heading,
      message: t(`templates.notice.${kind}`, {
        replace: { value: shortened(value), before: shortened(before) },
      }),
    }));

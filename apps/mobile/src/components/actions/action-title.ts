import { findingTitle, type CorrectiveAction, type Reader } from '@loadgate/shared';

export function actionTitle({ finding, note, kind }: CorrectiveAction, reader: Reader): string {
  if (finding) return findingTitle(finding, reader);
  return note.trim().split('\n')[0] || reader.t(`actions.kind.${kind}`);
}

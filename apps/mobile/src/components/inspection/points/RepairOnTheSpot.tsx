import {
  answerText,
  beforeRepairOf,
  checkBeforeRepair,
  checkTitle,
  isBlank,
  isRepaired,
  missingEvidence,
  rulesOf,
} from '@loadgate/shared';
import { Button, Callout, confirm, Text } from '../../common';
import type { AnswerInputProps } from '../../points/point-view';
import { AnswerPhotos } from '../AnswerPhotos';
import { useChecklistTools, useInspectionMedia } from '../checklist/checklist-context';

type RepairProps = Omit<AnswerInputProps, 'title'>;

/** Puts a NOK and its evidence aside as what was there before, and asks the point again. */
export function BeginRepairButton({ check, given }: RepairProps) {
  const { reader, change } = useChecklistTools();
  const { comment, photoIds } = given;
  const { value } = rulesOf(check.point).computesValue ? check.answer : given;
  return (
    <Button
      variant="outline"
      icon="wrench-outline"
      label={reader.t('repair.title')}
      disabled={missingEvidence(check.point, given).length > 0}
      onPress={() =>
        change(check, { beforeRepair: { value, comment, photoIds }, value: null, comment: '', photoIds: [] })
      }
      testID="begin-repair"
    />
  );
}

/** The NOK that is being put right, and the way back to it. */
export function RepairPanel({ check, given }: RepairProps) {
  const { reader, change, store, checksWith } = useChecklistTools();
  const { t } = reader;
  const media = useInspectionMedia();
  const before = checkBeforeRepair({ ...check, answer: given });
  const isDone = isRepaired({ verdict: check.verdict, answer: given });

  const hint = rulesOf(check.point).computesValue ? 'calculation.repairHint' : 'repair.hint';

  async function undo() {
    const title = t('repair.undo');
    const staying = new Set(checksWith(beforeRepairOf(given)).map(({ key }) => key));
    const hidden = store
      .getState()
      .evaluation.checks.filter(
        (other) => !staying.has(other.key) && (other.verdict === 'nok' || isRepaired(other)),
      );
    if (hidden.length > 0) {
      const points = hidden.map((other) => checkTitle(other, reader)).join(t('answer.separator'));
      const message = t('repair.undoHides', { points });
      return void confirm({ title, message, confirmLabel: t('ui.done'), cancelLabel: null });
    }
    const losesWork = given.photoIds.length > 0 || !isBlank(given.comment);
    const question = { title, message: t('repair.undoWarning'), confirmLabel: title, destructive: true };
    if (losesWork && !(await confirm(question))) return;
    change(check, beforeRepairOf(given));
    given.photoIds.forEach((id) => media.discard(id));
  }

  return (
    <Callout
      tone={isDone ? 'ok' : 'warning'}
      icon="wrench-outline"
      title={t('repair.title')}
      message={t(isDone ? 'repair.done' : hint)}
      action={{ label: t('repair.undo'), onPress: () => void undo(), testID: 'undo-repair' }}
      testID="repair"
    >
      <Text variant="meta" color="muted">
        {t('repair.before')}
      </Text>
      <Text>{[answerText(before, reader) || t('verdict.nok'), before.answer.comment].join(' · ')}</Text>
      <AnswerPhotos check={before} files={media.files} />
    </Callout>
  );
}

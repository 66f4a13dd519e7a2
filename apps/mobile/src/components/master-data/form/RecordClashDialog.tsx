import { changedFields, type AnyFields, type Clash, type RecordKind } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { ClashDialog, type ClashQuestion } from '../../saving/ClashDialog';
import { useRecordNames } from '../record-queries';
import { useRecordWording } from '../useRecordWording';

export function RecordClashDialog({
  kind,
  question,
}: {
  kind: RecordKind;
  question: ClashQuestion<AnyFields>;
}) {
  const { t } = useTranslation();
  const { mine, theirs } = question.ways;
  const names = useRecordNames([mine, theirs]);
  const lines = useRecordWording().changeLines(kind, changedFields(kind, mine, theirs), names);
  function describe({ path }: Clash) {
    // A line is keyed by its field, or by its document's type.
    const line = lines.find(({ key }) => path.includes(key));
    return { label: line?.label ?? t('saving.clash.order'), mine: line?.from ?? '', theirs: line?.to ?? '' };
  }
  return <ClashDialog question={question} describe={describe} />;
}

import { useTranslation } from 'react-i18next';
import { Button, Text } from '../common';
import { useChecklistTools } from '../inspection/checklist/checklist-context';
import { OrNotApplicable } from '../inspection/points/OrNotApplicable';
import type { AnswerInputProps, PointView } from './point-view';

/** The photos themselves show below it, as those of any answer do. */
function PhotoAnswer({ check, given }: AnswerInputProps<'photo'>) {
  const { reader, begin, answer } = useChecklistTools();
  const isTaken = given.photoIds.length > 0;
  return (
    <OrNotApplicable check={check} onPress={() => answer(check, given.value === 'na' ? null : 'na')}>
      <Button
        size="glove"
        icon="camera-plus-outline"
        variant={isTaken ? 'tint' : 'solid'}
        label={reader.t(isTaken ? 'checklist.anotherPhoto' : 'checklist.takePhoto')}
        onPress={() => begin({ kind: 'photo', check })}
        testID="take-photo"
      />
    </OrNotApplicable>
  );
}

function PhotoSettings() {
  const { t } = useTranslation();
  return <Text color="muted">{t('templates.hint.photo')}</Text>;
}

export const photoView: PointView<'photo'> = {
  icon: 'camera-outline',
  Input: PhotoAnswer,
  Feedback: null,
  answeredByVerdict: false,
  Settings: PhotoSettings,
  ReportDetail: null,
};

import { type StrandedDefect, withoutDefect } from '@loadgate/offline';
import { checkTitle, LIMITS } from '@loadgate/shared';
import { useReader } from '../../../hooks/useReader';
import { device } from '../../../stores';
import { Callout, confirm, Text } from '../../common';

/** Defects on points that no longer apply. Each holds up Submit until its point is back, or it is withdrawn. */
export function StrandedDefects({ draftId, defects }: { draftId: string; defects: StrandedDefect[] }) {
  const reader = useReader();
  const { t } = reader;
  const label = t('inspection.stranded.withdraw');
  const describe = (defect: StrandedDefect) =>
    [checkTitle(defect, reader), defect.answer.comment].filter(Boolean).join(' · ');

  async function withdraw(defect: StrandedDefect) {
    const question = { title: describe(defect), message: t('inspection.stranded.effect') };
    if (!(await confirm({ ...question, confirmLabel: label, destructive: true }))) return;
    const note = t('inspection.stranded.note', { defect: describe(defect) });
    device().drafts.update(draftId, ({ answers, comment }) => ({
      answers: withoutDefect(answers, defect),
      comment: [comment, note].filter(Boolean).join('\n').slice(0, LIMITS.longText),
    }));
  }

  return defects.map((defect) => (
    <Callout
      key={defect.key}
      tone="nok"
      title={t('inspection.stranded.title')}
      action={{ label, onPress: () => void withdraw(defect), testID: 'withdraw-defect' }}
      testID="stranded-defect"
    >
      <Text bold>{describe(defect)}</Text>
      <Text>
        {t(defect.instance?.kind === 'manual' ? 'inspection.stranded.whyCount' : 'inspection.stranded.why')}
      </Text>
    </Callout>
  ));
}

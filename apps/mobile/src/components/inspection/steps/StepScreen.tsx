import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { goHome } from '../../../navigation/navigation-ref';
import { device, useDraftSaveFailed } from '../../../stores';
import { makeStyles, space } from '../../../theme';
import { Callout, confirm, Row, Screen, toast } from '../../common';
import { ScreenHeader } from '../../common/ScreenHeader';
import { offerTurningAway, openTurnAway } from '../turn-away/open-turn-away';
import { FormerBranchNotice, useFormerBranch } from './FormerBranchNotice';

const STEPS = ['details', 'points', 'conclusion'] as const;

interface StepScreenProps extends Pick<
  ComponentProps<typeof Screen>,
  'children' | 'footer' | 'scroll' | 'banner' | 'onBack' | 'width' | 'scrollRef'
> {
  step: (typeof STEPS)[number];
  /** None until a truck is chosen. */
  draftId: string | undefined;
  plate: string;
  /** For a step that has something to put in the draft first. */
  onTurnAway?: () => void;
}

/** The frame of the three steps. */
export function StepScreen({ step, draftId, plate, onBack, onTurnAway, ...screen }: StepScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const saveFailed = useDraftSaveFailed(draftId ?? '');
  const formerBranch = useFormerBranch(draftId);
  const position = STEPS.indexOf(step);
  const title = t(`inspection.steps.${step}`);

  const discard = async (id: string) => {
    if (!device().drafts.canDiscard(id)) return offerTurningAway(t, id);
    const question = { title: t('inspection.discard.question'), message: t('inspection.discard.warning') };
    if (!(await confirm({ ...question, confirmLabel: t('inspection.discard.confirm'), destructive: true })))
      return;
    goHome();
    await device()
      .drafts.discard(id)
      .catch(() => toast(t('inspection.discard.failed')));
  };
  const saveAgain = (id: string) =>
    device()
      .drafts.save(id)
      .catch(() => toast(t('inspection.saveFailed.title')));

  const header = (
    <View>
      <ScreenHeader
        title={title}
        subtitle={[t('inspection.stepOf', { step: position + 1, steps: STEPS.length }), plate]
          .filter(Boolean)
          .join(' · ')}
        onBack={onBack}
        menu={
          draftId
            ? [
                {
                  label: t('inspection.finishLater'),
                  icon: 'content-save-outline',
                  onPress: goHome,
                  testID: 'finish-later',
                },
                {
                  label: t('turnAway.action'),
                  icon: 'truck-remove-outline',
                  onPress: onTurnAway ?? (() => openTurnAway(draftId)),
                  testID: 'turn-away',
                },
                {
                  label: t('inspection.discard.action'),
                  icon: 'trash-can-outline',
                  destructive: true,
                  onPress: () => discard(draftId),
                  testID: 'discard-draft',
                },
              ]
            : undefined
        }
      />
      <Row gap="xs" aria-hidden style={styles.steps}>
        {STEPS.map((name, index) => (
          <View key={name} style={[styles.step, index > position && styles.ahead]} />
        ))}
      </Row>
    </View>
  );
  const warning = saveFailed && draftId && (
    <Callout
      tone="nok"
      title={t('inspection.saveFailed.title')}
      message={t('inspection.saveFailed.message')}
      action={{ label: t('ui.retry'), onPress: () => saveAgain(draftId) }}
      testID="draft-save-failed"
    />
  );
  return (
    <Screen
      width="list"
      {...screen}
      title={title}
      header={header}
      toolbar={warning || (formerBranch && <FormerBranchNotice branch={formerBranch} />)}
      testID={`step-${step}`}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  steps: { paddingHorizontal: space.lg, paddingBottom: space.sm, backgroundColor: colors.header },
  step: { flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.onSolid },
  ahead: { opacity: 0.3 },
}));

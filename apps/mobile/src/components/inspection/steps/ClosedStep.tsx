import type { Draft } from '@loadgate/offline';
import { CommonActions, StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { goHome, navigationRef } from '../../../navigation/navigation-ref';
import { useLocalInspection } from '../../../stores';
import { EmptyState, LoadingState, Screen } from '../../common';

/** Shown in place of a step when the inspection is submitted, lacks its details, or is gone. */
export function ClosedStep({ draftId, draft }: { draftId: string; draft: Draft | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const submitted = useLocalInspection(draftId);
  const leadsOn = focused && !!(submitted ?? draft);

  const leadOn = useEffectEvent(() => {
    if (!submitted) return navigation.dispatch(StackActions.popTo('InspectionDetails', { draftId }));
    if (submitted.result === 'fail')
      return navigation.dispatch(
        CommonActions.reset({
          index: 1,
          routes: [{ name: 'Tabs' }, { name: 'Refusal', params: { id: draftId } }],
        }),
      );
    goHome();
    navigationRef.navigate('Pass', { id: draftId });
  });
  useEffect(() => {
    if (leadsOn) leadOn();
  }, [leadsOn]);

  return (
    <Screen title={t('inspection.title')} onBack={goHome}>
      {(submitted ?? draft) ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="clipboard-remove-outline"
          title={t('inspection.gone.title')}
          message={t('inspection.gone.message')}
          action={{ label: t('inspection.backHome'), onPress: goHome }}
        />
      )}
    </Screen>
  );
}

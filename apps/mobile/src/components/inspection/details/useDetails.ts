import { hasUnansweredGap, hasUnreadableValue, withLastReadings, type Draft } from '@loadgate/offline';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/types';
import { device, useBranchInspections, useMasterData, usePreference, useSession } from '../../../stores';
import { toast } from '../../common';
import { usePosition } from '../steps/usePosition';
import { openTurnAway } from '../turn-away/open-turn-away';
import { resolveDetails } from './resolve-details';
import { useDetailChanges } from './useDetailChanges';

/** Step 1's state. */
export function useDetails(draft: Draft | undefined) {
  const navigation = useNavigation<ScreenProps<'InspectionDetails'>['navigation']>();
  const { t } = useTranslation();
  const master = useMasterData();
  const inspections = useBranchInspections();
  const activeBranchId = useSession((session) => session.activeBranch?.id ?? '');
  const branchId = draft?.branchId ?? activeBranchId;
  const [depotId, rememberDepot] = usePreference(`depot.${branchId}`);
  const [templateId, rememberTemplate] = usePreference(`template.${branchId}`);
  const position = usePosition(draft, { ask: true });
  const { fields, onChange, question } = useDetailChanges(draft, master);
  const [checked, setChecked] = useState(false);

  const details = resolveDetails(fields, { master, branchId, position, remembered: { depotId, templateId } });
  const { facts, template, templateVehicleTypes, templateLoads, suited, depot, product, gaps, follows } =
    details;
  const unanswered =
    hasUnansweredGap(gaps, fields.supplied, details) ||
    hasUnreadableValue(details.onRecord, gaps, fields.supplied);
  const ready = draft && facts && template && suited && depot && !unanswered;

  const goOn = () => {
    setChecked(true);
    if (!ready) return;
    device().drafts.update(draft.id, {
      facts: withLastReadings(facts, template, fields, {
        history: device().master.history.getState(),
        inspections,
      }),
      template,
      templateVehicleTypes,
      templateLoads,
      follows,
      depotId: depot.id,
      productId: product?.id ?? null,
      compartmentProductIds: details.load.compartmentProductIds,
      plate: facts.vehicle.plate,
    });
    device().earlierVisits.carry(draft.id);
    rememberDepot(depot.id);
    rememberTemplate(template.id);
    navigation.navigate('ControlPoints', { draftId: draft.id });
  };

  /** Every report is filed under a truck, a carrier and a depot. Nothing else is asked for. */
  const turnAway = () => {
    if (!draft || !details.vehicle || !details.carrier || !depot) {
      const unchosen = [
        !details.vehicle && t('holder.vehicle'),
        !details.carrier && t('holder.carrier'),
        !depot && t('reportText.depot'),
      ];
      return toast(
        t('turnAway.needsRecord', { fields: unchosen.filter(Boolean).join(t('answer.separator')) }),
      );
    }
    if (!draft.facts)
      device().drafts.update(draft.id, {
        template: template ?? null,
        templateVehicleTypes,
        templateLoads,
        follows,
        depotId: depot.id,
      });
    openTurnAway(draft.id);
  };

  return {
    form: { fields, details, master, checked, onChange },
    question,
    position,
    unanswered,
    incomplete: checked && !ready,
    goOn,
    turnAway,
  };
}

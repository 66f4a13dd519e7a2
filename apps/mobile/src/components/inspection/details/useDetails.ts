import { EMPTY_FIELDS, type Draft, type DraftFields } from '@loadgate/offline';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ScreenProps } from '../../../navigation/types';
import { device, useMasterData, usePreference, useSession } from '../../../stores';
import { usePosition } from '../steps/usePosition';
import { resolveDetails } from './resolve-details';
import { attributeQuestions, needsAnswer } from './supplied-facts';

/** Step 1's state. The draft begins with the choice of a truck, so that looking in leaves nothing behind. */
export function useDetails(draft: Draft | undefined) {
  const navigation = useNavigation<ScreenProps<'InspectionDetails'>['navigation']>();
  const master = useMasterData();
  const activeBranchId = useSession((session) => session.activeBranch?.id ?? '');
  const branchId = draft?.branchId ?? activeBranchId;
  const [depotId, rememberDepot] = usePreference(`depot.${branchId}`);
  const [templateId, rememberTemplate] = usePreference(`template.${branchId}`);
  const position = usePosition(draft, { ask: true });
  const [unsaved, setUnsaved] = useState<DraftFields>(EMPTY_FIELDS);
  const [checked, setChecked] = useState(false);

  const fields = draft ?? unsaved;
  const details = resolveDetails(fields, { master, branchId, position, remembered: { depotId, templateId } });

  const onChange = (changes: Partial<DraftFields>) => {
    // The later steps open only on facts that Next has confirmed.
    if (draft) return device().drafts.update(draft.id, { ...changes, facts: null });
    const changed = { ...unsaved, ...changes };
    setUnsaved(changed);
    if (changed.vehicleId) navigation.setParams({ draftId: device().drafts.create(changed).id });
  };

  const { facts, template, depot, product, gaps } = details;
  const unanswered = attributeQuestions(gaps).some(({ attribute, gap }) =>
    needsAnswer(attribute, fields.supplied[gap]),
  );
  const ready = draft && facts && template && depot && !unanswered;

  const goOn = () => {
    setChecked(true);
    if (!ready) return;
    device().drafts.update(draft.id, {
      facts,
      template,
      depotId: depot.id,
      productId: product?.id ?? null,
      plate: facts.vehicle.plate,
    });
    rememberDepot(depot.id);
    rememberTemplate(template.id);
    navigation.navigate('ControlPoints', { draftId: draft.id });
  };

  return {
    form: { fields, details, master, checked, onChange },
    position,
    unanswered,
    incomplete: checked && !ready,
    goOn,
  };
}

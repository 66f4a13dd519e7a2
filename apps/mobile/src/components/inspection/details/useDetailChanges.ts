import { EMPTY_FIELDS, type Draft, type DraftFields, type MasterData } from '@loadgate/offline';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ScreenProps } from '../../../navigation/types';
import { device, useToday } from '../../../stores';
import type { SubjectQuestion } from './SubjectChangeSheet';
import { asCorrection, asNewInspection, holdsDefects, subjectChanges } from './subject-changes';

type Changes = Partial<DraftFields>;

const differing = (changes: Changes, fields: DraftFields): Changes =>
  Object.fromEntries(
    Object.entries(changes).filter(([name, value]) => value !== fields[name as keyof DraftFields]),
  );

/**
 * Writes Step 1's choices. The draft begins with the choice of a truck, so that merely opening the step creates none.
 * Once points are answered, changing the truck, trailer, driver or product needs confirmation.
 */
export function useDetailChanges(draft: Draft | undefined, master: MasterData) {
  const navigation = useNavigation<ScreenProps<'InspectionDetails'>['navigation']>();
  const today = useToday();
  const [unsaved, setUnsaved] = useState<DraftFields>(EMPTY_FIELDS);
  const [question, setQuestion] = useState<SubjectQuestion>();
  const { drafts } = device();
  const begin = (fields: Changes) => navigation.setParams({ draftId: drafts.create(fields).id });

  function changeDraft(open: Draft, given: Changes) {
    // The later steps open only on facts that Next has confirmed.
    const changes = { ...differing(given, open), facts: null };
    const replaced = subjectChanges(open, { ...open, ...changes }, master);
    const keepAnswers = () =>
      drafts.update(open.id, (now) => ({ ...changes, ...asCorrection({ ...now, ...changes }, replaced) }));
    if (replaced.length === 0) return keepAnswers();

    const keepsDraft = holdsDefects(open, today);
    const close = () => setQuestion(undefined);
    setQuestion({
      changes: replaced,
      keepsDraft,
      onCancel: close,
      onWrongEntry() {
        close();
        keepAnswers();
      },
      onAnother() {
        close();
        begin(asNewInspection({ ...open, ...changes }));
        // If that fails, the old draft stays on Home, to be discarded from there.
        if (!keepsDraft) drafts.discard(open.id).catch(() => undefined);
      },
    });
  }

  function onChange(changes: Changes) {
    if (draft) return changeDraft(draft, changes);
    const changed = { ...unsaved, ...changes };
    setUnsaved(changed);
    if (changed.vehicleId) begin(changed);
  }

  return { fields: draft ?? unsaved, onChange, question };
}

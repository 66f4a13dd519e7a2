import type { Draft } from '@loadgate/offline';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useDraft } from '../../../stores';

/** A step that another covers keeps the draft that it last showed, so that it adds nothing to the cost of a tap. */
export function useStepDraft(draftId: string | undefined): Draft | undefined {
  const focused = useIsFocused();
  const [shown, setShown] = useState<Draft>();
  const following = focused || !shown;
  const live = useDraft(following ? draftId : undefined);
  if (following && shown !== live) setShown(live);
  return following ? live : shown;
}

export type DetailedDraft = Draft & {
  facts: NonNullable<Draft['facts']>;
  template: NonNullable<Draft['template']>;
};

export const hasDetails = (draft: Draft): draft is DetailedDraft =>
  draft.facts !== null && draft.template !== null;

import type { Draft } from '@loadgate/offline';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useDraft } from '../../../stores';

/** The draft, followed only while this step is focused, so that steps lower in the stack do not render at each tap. */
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

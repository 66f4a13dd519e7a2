import type { Draft } from '@loadgate/offline';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useDraft } from '../../../stores';

/** A step that another covers keeps the draft that it last showed, so that it adds nothing to the cost of a tap. */
export function useStepDraft(draftId: string | undefined): Draft | undefined {
  const live = useDraft(draftId);
  const focused = useIsFocused();
  const [shown, setShown] = useState(live);
  if (focused && shown !== live) setShown(live);
  return focused ? live : shown;
}

export type DetailedDraft = Draft & {
  facts: NonNullable<Draft['facts']>;
  template: NonNullable<Draft['template']>;
};

export const hasDetails = (draft: Draft): draft is DetailedDraft =>
  draft.facts !== null && draft.template !== null;

import { answerKey, settleEdit, settleItems, type Versions } from '@loadgate/shared';
import type { Draft } from './draft';
import type { Signer } from './signatures';

/** Step 1 is settled whole, so that the facts always describe the truck that is chosen. */
const detailsIn = ({
  answers,
  media,
  comment,
  lat,
  lng,
  inspectorSig,
  driverSig,
  signedFor,
  updatedAt,
  ...details
}: Draft) => details;

/** Carries edits that failed to save over to what another tab has saved since. Where both changed a part, theirs is the newer. */
export function rebaseDraft({ base, mine, theirs }: Versions<Draft>): Draft {
  const versionsOf = <Part>(read: (draft: Draft) => Part) => ({
    base: read(base),
    mine: read(mine),
    theirs: read(theirs),
  });
  const settle = <Part>(read: (draft: Draft) => Part) => settleEdit(versionsOf(read), 'theirs');
  const signature = (signer: Signer) =>
    settle((draft) => ({ id: draft[signer], statement: draft.signedFor[signer] }));
  const [inspector, driver] = [signature('inspectorSig'), signature('driverSig')];
  return {
    ...settle(detailsIn),
    ...settle(({ lat, lng }) => ({ lat, lng })),
    comment: settle(({ comment }) => comment),
    inspectorSig: inspector.id,
    driverSig: driver.id,
    signedFor: { inspectorSig: inspector.statement, driverSig: driver.statement },
    updatedAt: settle(({ updatedAt }) => updatedAt),
    answers: settleItems(
      versionsOf(({ answers }) => answers),
      ({ pointId, instance }) => answerKey(pointId, instance),
      'theirs',
    ),
    media: settleItems(
      versionsOf(({ media }) => media),
      ({ id }) => id,
      'theirs',
    ),
  };
}

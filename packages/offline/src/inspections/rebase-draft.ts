import { answerKey, byField, byItem, joinEdits, mapVersions, type Versions } from '@loadgate/shared';
import type { Draft } from './draft';

/** A draft in the parts that are each joined whole. Step 1 is one, so that the facts always describe the chosen truck. */
const partsOf = ({
  answers,
  defects,
  media,
  comment,
  lat,
  lng,
  inspectorSig,
  driverSig,
  signedFor,
  updatedAt,
  ...details
}: Draft) => ({
  details,
  position: { lat, lng },
  inspector: { id: inspectorSig, statement: signedFor.inspectorSig },
  driver: { id: driverSig, statement: signedFor.driverSig },
  answers,
  defects,
  media,
  comment,
  updatedAt,
});

const partsRule = byField<ReturnType<typeof partsOf>>({
  answers: byItem(({ pointId, instance }) => answerKey(pointId, instance)),
  media: byItem(({ id }) => id),
});

/** Carries edits that failed to save over to what another tab has saved since. Where both changed a part, theirs is the newer. */
export function rebaseDraft(drafts: Versions<Draft>): Draft {
  const { joined } = joinEdits(partsRule, mapVersions(drafts, partsOf), {}, 'theirs');
  const { details, position, inspector, driver, ...rest } = joined;
  return {
    ...details,
    ...position,
    ...rest,
    inspectorSig: inspector.id,
    driverSig: driver.id,
    signedFor: { inspectorSig: inspector.statement, driverSig: driver.statement },
  };
}

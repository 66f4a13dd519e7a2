import {
  compartmentRecords,
  factsFrom,
  hasNoDriver,
  isWorse,
  joinSightings,
  judgeSubmission,
  mapCompartments,
  NO_DRIVER,
  readerFor,
  rejectionFields,
  settledFollowUp,
  type AcceptedInspection,
  type Submission,
  fieldsUsedBy,
} from '@loadgate/shared';
import type { Caller } from '../access/policy';
import { namedDefects } from '../defects/cited-defects';
import { RequestError } from '../support/request-error';
import type { CarryEvidence } from './carry-sources';
import type { Cited } from './citations';
import type { PublishedTemplate } from '../reports/published-templates';
import { acknowledgedResult, predatesRestore, templateUsed, type UsedTemplate } from './recovery';

/** A submission, with what is known of it before any record is read. */
export interface Arrival {
  submission: Submission;
  sender: Caller;
  authorId: string;
  requestHash: string;
  receivedAt: Date;
  /** Only for one with carried answers. */
  carry?: CarryEvidence;
}

type Required = 'branch' | 'author' | 'vehicle' | 'carrier' | 'depot';
type Records = Omit<Cited, Required | 'driver'> & { [Name in Required]: NonNullable<Cited[Name]> } & {
  driver: typeof NO_DRIVER;
  compartmentProducts: Record<string, Cited['product']> | undefined;
};

export interface Judged extends Arrival {
  records: Records;
  template: UsedTemplate;
  judgement: AcceptedInspection;
  /** It could be accepted only because of a restore. */
  recovered: boolean;
}

function requireRecords({ submission, sender }: Arrival, cited: Cited): Records {
  const { branch, vehicle, carrier, depot } = cited;
  const driver = hasNoDriver(submission) ? NO_DRIVER : cited.driver;
  const mayRecover = predatesRestore(submission, cited);
  const displayName = mayRecover && cited.authorIsUnknown && submission.origin?.inspectorName;
  const author = displayName ? { displayName, language: sender.language } : cited.author;
  const known = {
    onBehalfOf: author,
    vehicleId: vehicle,
    trailerId: cited.trailer ?? submission.trailerId === null,
    carrierId: carrier,
    driverId: driver,
    depotId: depot,
    productId: cited.product ?? submission.productId === null,
    compartmentProductIds: Object.values(cited.otherProducts ?? {}).every(Boolean),
    'follows.inspectionId': !cited.followed || cited.followed.orgId === sender.orgId,
  };
  const unknown = Object.entries(known).filter(([, record]) => !record);
  if (unknown.length > 0 || !(branch && author && vehicle && carrier && driver && depot)) {
    throw new RequestError(422, 'unknownReference', {
      fields: Object.fromEntries(unknown.map(([field]) => [field, (t) => t('errors.unknownReference')])),
    });
  }
  // The restore may have undone the depot's move.
  if (!cited.depotIsInBranch && !mayRecover)
    throw new RequestError(422, 'depotOfOtherBranch', { field: 'depotId' });
  const compartmentProducts = compartmentRecords(
    submission,
    (id) => cited.otherProducts?.[id] ?? cited.product,
  );
  return { compartmentProducts, ...cited, branch, author, vehicle, carrier, driver, depot };
}

/** A merged record's id gives way to the survivor's. */
export const combinationOf = ({ vehicle, trailer, driver }: Records) => ({
  vehicleId: vehicle.id,
  trailerId: trailer?.id ?? null,
  driverId: driver.id,
});

export const loadOf = ({ product, compartmentProducts }: Records) => ({
  productId: product?.id ?? null,
  compartmentProductIds: compartmentProducts && mapCompartments(compartmentProducts, ({ id }) => id),
});

/** A restore can undo a renewal or the lifting of a block. That must not worsen a result that the server has given. */
function judgeByRecords(
  { submission, receivedAt, carry }: Arrival,
  records: Records,
  template: UsedTemplate,
) {
  const subject = {
    carrierId: records.carrier.id,
    ...combinationOf(records),
    ...loadOf(records),
  };
  const receiver = {
    template,
    currentFacts: factsFrom({ ...records, ownFields: fieldsUsedBy(template.sections, records.ownFields) }),
    lookalikes: records.lookalikes,
    lastReadings: (['vehicle', 'trailer'] as const).flatMap((unit) =>
      (records.readings[unit] ?? []).map((reading) => ({ ...reading, unit })),
    ),
    standing: { defects: joinSightings(records.criticalSightings), ...combinationOf(records) },
    citedDefect: namedDefects(records.recheckedSightings, combinationOf(records)),
    timezone: records.branch.timezone,
    language: records.author.language,
    receivedAt,
    carry: carry && { ...carry, subject, template },
  };
  const judgement = judgeSubmission(submission, receiver);
  const acknowledged = acknowledgedResult(submission, records);
  if (!(judgement.accepted && acknowledged && isWorse(judgement.result, acknowledged)))
    return { judgement, byOwnCopy: false };
  const ownCopy = {
    currentFacts: judgement.facts,
    lookalikes: { vehicles: [], drivers: [] },
    lastReadings: undefined,
    standing: undefined,
    carry: undefined,
  };
  return { judgement: judgeSubmission(submission, { ...receiver, ...ownCopy }), byOwnCopy: true };
}

/** Rejects an inspection that cites another organisation's records, or that the app would not have submitted. */
export function judge(arrival: Arrival, cited: Cited, published: PublishedTemplate | undefined): Judged {
  const { submission, sender } = arrival;
  const records = requireRecords(arrival, cited);
  const template = templateUsed(submission, cited, published, sender.orgId);
  if (!template) {
    const message = 'errors.unpublishedTemplate';
    throw new RequestError(422, 'unpublishedTemplate', {
      fields: { templateId: (t) => t(message), templateVersion: (t) => t(message) },
    });
  }

  // Facts that leave out a cited trailer would hide its points and documents.
  if (submission.facts && !submission.facts.trailer !== !submission.trailerId) {
    const field = submission.trailerId ? 'facts.trailer' : 'trailerId';
    throw new RequestError(422, 'inspectionIncomplete', { fields: { [field]: (t) => t('field.required') } });
  }

  const { judgement, byOwnCopy } = judgeByRecords(arrival, records, template);
  if (!judgement.accepted) {
    throw new RequestError(422, 'inspectionIncomplete', {
      fields: rejectionFields(judgement, readerFor(sender.language, sender.defaultLanguage)),
    });
  }
  const visit = {
    branchId: submission.branchId,
    vehicleId: records.vehicle.id,
    trailerId: records.trailer?.id ?? null,
  };
  const follows = settledFollowUp(submission.follows, visit, records.followed);
  const recovered =
    predatesRestore(submission, cited) &&
    (template.isCopy || byOwnCopy || cited.citesRecovered || cited.authorIsUnknown || !cited.depotIsInBranch);
  return { records, template, judgement, recovered, ...arrival, submission: { ...submission, follows } };
}

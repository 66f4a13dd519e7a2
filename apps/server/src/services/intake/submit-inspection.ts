import { setTimeout as sleep } from 'node:timers/promises';
import type { Receipt, Submission } from '@loadgate/shared';
import pLimit from 'p-limit';
import { perServer, type ServerContext } from '../../context';
import { type Caller, isManager, worksIn } from '../access/policy';
import { createBatcher } from '../support/batcher';
import { adoptProvisionalRecords } from '../master-data/provisional-records';
import { recoverRecords } from '../master-data/recovered-records';
import { found, notFound, RequestError } from '../support/request-error';
import { readCarryEvidence } from './carry-sources';
import { type Citation, citationOf, type Cited, readCited } from './citations';
import { type InspectionRows, rowsOf } from './inspection-rows';
import { type Arrival, judge } from './judge';
import { publishedTemplate } from '../reports/published-templates';
import { citesUnknownRecord, predatesRestore } from './recovery';
import { isSameRequest, requestHashOf } from './request-hash';
import { storeInspections } from './store-inspections';

/** A longer inspection is stored on its own, or a batch could take a gigabyte. */
const MOST_CHARACTERS_IN_BATCH = 200_000;
/** Judging and storing a large one can each block the process for a second, so other requests get a turn in between. */
const PAUSE_BEFORE_LARGE_MS = 50;

// Inspections that arrive together share one read and one commit.
const batchers = perServer((ctx: ServerContext) => ({
  read: createBatcher({
    run: (citations: Citation[]) => readCited(ctx.db, citations),
    maxItems: 64,
    maxRunning: 2,
  }),
  storeTogether: createBatcher({
    run: (batch: InspectionRows[]) => storeInspections(ctx, () => batch),
    maxItems: 32,
    maxRunning: 2,
  }),
  largeInTurn: pLimit(1),
}));

async function store(ctx: ServerContext, rows: InspectionRows) {
  const { storeTogether, largeInTurn } = batchers(ctx);
  if (rows.contentJson.length <= MOST_CHARACTERS_IN_BATCH) return storeTogether(rows);
  const [stored] = await largeInTurn(async () => {
    await sleep(PAUSE_BEFORE_LARGE_MS);
    return storeInspections(ctx, () => [rows]);
  });
  return stored;
}

function repeatReceipt(arrival: Arrival, stored: NonNullable<Cited['stored']>): Receipt {
  if (!isSameRequest(stored.requestHash, arrival))
    throw new RequestError(409, 'inspectionConflict', { field: 'id' });
  return { id: arrival.submission.id, result: stored.result, missingMedia: stored.missingMedia };
}

const citesProvisionalRecord = ({ facts }: Submission) =>
  [facts?.vehicle, facts?.trailer, facts?.driver].some((cited) => cited?.provisional);

/** Takes in an inspection. It is durable before this resolves, and the same one again gets the same answer. */
export async function submitInspection(
  ctx: ServerContext,
  sender: Caller,
  submission: Submission,
): Promise<Receipt> {
  const { orgId } = sender;
  const authorId = submission.onBehalfOf ?? sender.id;
  if (!worksIn(sender, { orgId, branchId: submission.branchId })) throw notFound('branchId');
  if (authorId !== sender.id && !isManager(sender))
    throw new RequestError(403, 'forbidden', { field: 'onBehalfOf' });

  const arrival = {
    submission,
    sender,
    authorId,
    requestHash: requestHashOf(submission, authorId),
    receivedAt: new Date(),
    carry: await readCarryEvidence(ctx.db, orgId, submission),
  };
  const citation = citationOf(submission, orgId, authorId, arrival.receivedAt);
  const { read } = batchers(ctx);
  const cited = await read(citation);
  if (!cited.branch) throw notFound('branchId');
  if (cited.stored) return repeatReceipt(arrival, cited.stored);

  const { templateId, templateVersion } = submission;
  const template = await publishedTemplate(ctx, templateId, templateVersion, cited.publishedAt);
  const recovers = predatesRestore(submission, cited) && citesUnknownRecord(submission, cited);
  if (recovers || citesProvisionalRecord(submission)) {
    const addedBy = cited.author ? authorId : sender.id;
    // Not batched, since adding master data waits for a lock. A rejected inspection undoes the new records.
    await storeInspections(ctx, async (tx) => {
      if (recovers) await recoverRecords(tx, orgId, addedBy, submission);
      await adoptProvisionalRecords(tx, orgId, addedBy, submission);
      const [adopted] = await readCited(tx, [citation]);
      const judged = judge(arrival, found(adopted), template);
      return [rowsOf(judged)];
    });
  } else {
    const rows = rowsOf(judge(arrival, cited, template));
    if (await store(ctx, rows))
      return {
        id: submission.id,
        result: rows.inspection.result,
        missingMedia: rows.files.map(({ id }) => id),
      };
  }
  // Either this request or a copy of it has stored the inspection by now.
  return repeatReceipt(arrival, found((await read(citation)).stored));
}

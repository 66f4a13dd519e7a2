import {
  followsOthers,
  isBlank,
  LIMITS,
  type Answer,
  type Check,
  type Point,
  type Verdict,
} from '@loadgate/shared';

type Evidence = Pick<Answer, 'comment' | 'photoIds'>;

/** An answer as a draft keeps it. Submit drops the extra fields, and any photo that only they cite. */
export interface DraftAnswer extends Answer {
  /** While it is NOK: the comment and photos from before, which are restored when it stops being NOK. */
  beforeNok?: Evidence & { answered: boolean };
  /** While it is not NOK: what was added while it was, which comes back if it is NOK again. */
  setAside?: Evidence;
  /** The evidence is that of a formula's or a seal's NOK, which Step 1 can undo while the checklist is closed. */
  wasNok?: true;
}

const isEmpty = ({ comment, photoIds }: Evidence) => isBlank(comment) && photoIds.length === 0;

function becomeNok({ setAside, ...answer }: DraftAnswer, answered: boolean): DraftAnswer {
  const { comment, photoIds } = answer;
  return {
    ...answer,
    comment: setAside?.comment || comment,
    photoIds: [...photoIds, ...(setAside?.photoIds ?? [])],
    ...(!isEmpty(answer) && { beforeNok: { comment, photoIds, answered } }),
  };
}

function leaveNok({ beforeNok, ...answer }: DraftAnswer): DraftAnswer {
  const comment = beforeNok?.comment ?? '';
  const defectComment = answer.comment === comment ? '' : answer.comment;
  // People often photograph a defect before they answer. A NOK with no comment was only a slip, or half a number.
  const photosCameFirst = !beforeNok?.answered && !isBlank(defectComment);
  const stays = (id: string) => !photosCameFirst && !!beforeNok?.photoIds.includes(id);
  const setAside = { comment: defectComment, photoIds: answer.photoIds.filter((id) => !stays(id)) };
  return {
    ...answer,
    comment,
    photoIds: answer.photoIds.filter(stays),
    ...(!isEmpty(setAside) && { setAside }),
  };
}

/** A defect's comment and photos are on the report only while its point is NOK, and are never lost. */
export function withEvidenceFor(
  answer: DraftAnswer,
  before: Verdict | null,
  now: Verdict | null,
  { photoRequired }: Pick<Point, 'photoRequired'> = {},
): DraftAnswer {
  if ((before === 'nok') === (now === 'nok')) return answer;
  // Photos that the point asks for belong to its answer, whatever that is.
  const moving = photoRequired ? { ...answer, photoIds: [] } : answer;
  const moved = now === 'nok' ? becomeNok(moving, before !== null) : leaveNok(moving);
  return photoRequired ? { ...moved, photoIds: [...answer.photoIds, ...moved.photoIds] } : moved;
}

/** A formula or a seal turns NOK, and back, when another answer or a fact changes. Returns the answers whose evidence moves with that. */
export function movedEvidence(
  before: ReadonlyMap<string, Check>,
  now: readonly Check[],
  answerTo: (check: Check) => DraftAnswer,
): DraftAnswer[] {
  return now.flatMap((check) => {
    const was = before.get(check.key);
    if (!was || !followsOthers(check.point)) return [];
    const answer = answerTo(check);
    const { beforeRepair, setAside, wasNok } = answer;
    if (beforeRepair || (isEmpty(answer) && !setAside && !wasNok)) return [];
    const shown = setAside && was.verdict === 'nok' ? 'ok' : was.verdict;
    const moved = withEvidenceFor(answer, wasNok ? 'nok' : shown, check.verdict, check.point);
    const isNok = check.verdict === 'nok' || undefined;
    return moved === answer && isNok === wasNok ? [] : { ...moved, wasNok: isNok };
  });
}

/** The changes that put what was set aside on the report after all. */
export const keepingSetAside = ({ comment, photoIds, setAside }: DraftAnswer): Partial<DraftAnswer> => ({
  comment: [comment, setAside?.comment].filter(Boolean).join('\n').slice(0, LIMITS.longText),
  photoIds: [...photoIds, ...(setAside?.photoIds ?? [])],
  setAside: undefined,
});

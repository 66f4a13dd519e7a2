import {
  type AnyPoint,
  type ChoiceOption,
  choiceOptions,
  LIMITS,
  nameKey,
  newPoint,
  patched,
  type Point,
  pointsById,
  type Reader,
  type Section,
  templatePoints,
  type TemplateTablePreview,
} from '@loadgate/shared';
import { createPacer } from '../../support/pacing';
import { wordNotices } from '../spreadsheets/notices';
import { TableDraft } from '../spreadsheets/table-draft';
import type { Form, FormRow } from './form-sheets';
import { SurveyReader, UnmatchedGroup } from './survey-reader';

const wordingsOf = ({ label }: ChoiceOption) =>
  Object.entries(label).map(([language, wording]) => `${language}|${nameKey(wording)}`);

/** Marks go by wording, since a form may give an old name to another choice. */
function withOldMarks(options: ChoiceOption[], old: AnyPoint, row: FormRow | undefined) {
  const failing = choiceOptions(old).filter(({ nok }) => nok);
  const [marked, offered] = [new Set(failing.flatMap(wordingsOf)), new Set(options.flatMap(wordingsOf))];
  for (const option of failing)
    if (!wordingsOf(option).some((wording) => offered.has(wording)))
      row?.note('markLost', 'type', Object.values(option.label)[0]);
  return options.map((option) =>
    wordingsOf(option).some((wording) => marked.has(wording)) ? { ...option, nok: true } : option,
  );
}

/** A form imported again keeps what the manager added since: critical points, sheets, limits and failing options. */
function overOld(point: AnyPoint, old: AnyPoint | undefined, row: FormRow | undefined): Point {
  if (!old) return newPoint(point);
  const options = withOldMarks(choiceOptions(point), old, row);
  return newPoint(
    patched(old, {
      ...point,
      label: { ...old.label, ...point.label },
      critical: old.critical,
      naAllowed: point.naAllowed,
      condition: point.condition,
      ...(point.type === 'choice' && { options, multiple: point.multiple }),
      ...(point.type === 'number' && { decimals: point.decimals, outsideLimits: point.outsideLimits }),
    }),
  );
}

/** What the sections would be with an XLSForm laid over them, and all that it had to leave out. */
export async function previewForm(
  sections: readonly Section[],
  form: Form,
  removeUnlisted: boolean,
  { t }: Reader,
): Promise<TemplateTablePreview> {
  const refuse = (message: string, row = 0) => ({
    sections: null,
    ignoredColumns: [],
    problems: [{ row, field: '', message }],
  });
  if (!form.hasNames) return refuse(t('templates.table.noNameColumn'));
  const tooMany = t('field.custom.tooManyPoints', { maximum: LIMITS.templatePoints });
  if (form.survey.length > 5 * LIMITS.templatePoints) return refuse(tooMany);

  const survey = new SurveyReader(form);
  const pace = createPacer();
  let characters = 0;
  try {
    for (const row of form.survey) {
      // Questions share their lists, so a small file can make more than a template holds.
      characters += JSON.stringify(survey.read(row)).length;
      if (characters > LIMITS.jsonBytes)
        return refuse(t('errors.bodyTooLarge', { megabytes: LIMITS.jsonBytes / 2 ** 20 }));
      await pace();
    }
    survey.finish();
  } catch (error) {
    if (error instanceof UnmatchedGroup) return refuse(t('templates.table.unmatchedGroup'), error.row);
    throw error;
  }
  if (survey.rows.size === 0)
    return { ...refuse(t('templates.table.noQuestions')), notices: wordNotices(form.notices, t) };

  const olds = pointsById(sections);
  const draft = new TableDraft(sections, new Set(survey.rows.keys()));
  for (const read of survey.sections) {
    const section = { ...read, points: draft.findSection(read.id, []).points };
    for (const point of read.points)
      draft.put(section, overOld(point, olds.get(point.id), survey.rows.get(point.id)));
  }
  const result = draft.result(removeUnlisted);
  if (Math.max(pointsById(result).size, result.length) > LIMITS.templatePoints) return refuse(tooMany);

  // These two come first: until they are dealt with, the checklist stops no truck.
  const imported = templatePoints(result).filter(({ id }) => survey.rows.has(id));
  const cautions = [
    ...imported
      .filter((point) => point.type === 'choice' && !choiceOptions(point).some(({ nok }) => nok))
      .map(({ id }) => ({
        kind: 'noFailingOption' as const,
        row: survey.rows.get(id)?.number ?? 0,
        heading: '',
      })),
    ...(imported.some(({ critical }) => critical)
      ? []
      : [{ kind: 'noneCritical' as const, row: 0, heading: '' }]),
  ];
  return {
    sections: result,
    problems: [],
    notices: [...wordNotices(cautions, t), ...wordNotices(form.notices, t)],
    ignoredColumns: form.ignoredColumns,
  };
}

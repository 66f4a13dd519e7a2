import {
  answerKey,
  answerText,
  carriedText,
  type Check,
  checkBeforeRepair,
  checkOfFinding,
  checkRequirementText,
  checkTitle,
  evaluateInspection,
  failedWorkingTexts,
  findingDetail,
  findingTitle,
  formatInstant,
  inOwnDirection,
  instanceText,
  isRepaired,
  isRightToLeft,
  isUnchecked,
  languageSettings,
  localize,
  positionText,
  readerFor,
  recheckText,
  repairText,
  type Report,
  reportDetails,
  type ReportFile,
  reportNotes,
  workingTexts,
  signatureIdOf,
  verdictText,
} from '@loadgate/shared';
import { withBoundedLines } from './text-lines';

export interface Picture {
  /** In the media store; null for a file that never arrived or is lost. */
  path: string | null;
  caption: string;
  /** What stands in its place if it cannot be shown. */
  absence: string;
}

const RESULT_TONES = { pass: 'ok', passWithRemarks: 'remark', fail: 'nok' } as const;

/** Typst breaks lines only between words, so a very long one would run off the page. */
export const breakable = (text: string) =>
  text.replace(/\S{40}(?=\S)/gu, (word) => word.replace(/.{20}/gu, '$&\u200b'));

/** Everything that `assets/report.typ` sets, worded in the inspector's language. */
export function reportContent(report: Report) {
  const [language = 'en', ...fallbacks] = report.languages;
  const reader = readerFor(language, ...fallbacks);
  const { t, languages } = reader;
  const set = (text: string) => inOwnDirection(breakable(withBoundedLines(text)), isRightToLeft(language));
  const line = (...parts: (string | null | undefined)[]) =>
    parts.flatMap((part) => (part ? [set(part)] : [])).join(' · ');
  const { groups, checks } = evaluateInspection(report);

  const picture = (files: ReportFile[], id: string | null, caption: string): Picture => {
    const file = files.find((candidate) => candidate.id === id);
    const path = file?.annotatedPath ?? file?.originalPath ?? null;
    const reason = file && report.lostMedia?.includes(file.id) ? 'lost' : 'neverReceived';
    return { path, caption, absence: t(`reportText.${path ? 'unreadable' : reason}`) };
  };
  const checksByKey = new Map(checks.map((check) => [check.key, check]));
  const repairs = new Map(checks.filter(isRepaired).map((check) => [check.key, check]));
  const repairLines = (check: Check | undefined) =>
    check ? [line(t('repair.title'), repairText(check, reader)), set(check.answer.comment)] : [];
  const photosOf = (check: Check, when?: string) =>
    [...new Set(check.answer.photoIds)].map((id) =>
      picture(report.photos, id, line(checkTitle(check, reader), when)),
    );
  const driverSignature = picture(
    report.signatures,
    report.driverSig,
    line(t('holder.driver'), report.driverName),
  );
  const answerRow = (check: Check) => {
    const [value, comment] = [
      isRepaired(check) ? repairText(check, reader) : answerText(check, reader),
      check.answer.comment,
    ];
    const noVerdict = isUnchecked(check) ? t('turnAway.notChecked') : '';
    return {
      label: set(check.recheck ? checkTitle(check, reader) : localize(check.point.label, languages)),
      requirement: line(
        check.point.critical ? t('finding.critical') : '',
        recheckText(check, reader, report.timezone),
        checkRequirementText(check, reader),
        ...workingTexts(check, reader),
        check.point.legalReference,
        carriedText(check.answer, report.timezone, reader),
      ),
      // The comment takes the value's place where the verdict says it all.
      value: set(value || comment),
      comment: value && set(comment),
      verdict: verdictText(check, reader) || noVerdict,
      tone: check.verdict ?? 'na',
    };
  };

  return {
    language,
    lineGap: languageSettings(language).lineGap,
    documentTitle: `${t('reportText.title')} ${report.plate}`,
    title: t('reportText.title'),
    footer: line(report.plate, report.id),
    tone: RESULT_TONES[report.result],
    result: t(`result.${report.result}`),
    subject: line(
      report.plate,
      report.trailerPlate,
      report.carrierName,
      formatInstant(report.submittedAt, language, report.timezone),
    ),
    notes: reportNotes(report, reader).map(set),
    headings: Object.fromEntries(
      (['findings', 'details', 'comment', 'answers', 'photos', 'signatures', 'part', 'page'] as const).map(
        (name) => [name, t(`reportText.${name}`)],
      ),
    ),
    noFindings: t('reportText.noFindings'),
    findings: report.findings.map((finding) => ({
      tone: finding.critical ? 'nok' : 'remark',
      severity: t(finding.critical ? 'finding.critical' : 'finding.remark'),
      title: set(findingTitle(finding, reader)),
      lines: [
        ...failedWorkingTexts(checkOfFinding(finding, checksByKey), reader).map(set),
        set(findingDetail(finding, reader, report.timezone)),
        finding.foundOnReceipt ? t('finding.foundOnReceipt') : '',
        ...repairLines(repairs.get(answerKey(finding.pointId, finding.instance))),
      ],
    })),
    details: [
      ...reportDetails(report, reader),
      { label: t('reportText.position'), value: positionText(report, reader) },
    ].map(({ label, value }) => ({ label, value: set(value) })),
    comment: set(report.comment.trim()),
    groups: groups.map(({ section, instance, checks: rows }) => ({
      title: line(localize(section.title, languages), instance && instanceText(instance, reader)),
      rows: rows.map(answerRow),
    })),
    photos: checks.flatMap((check) =>
      isRepaired(check)
        ? [...photosOf(checkBeforeRepair(check), t('repair.before')), ...photosOf(check, t('repair.after'))]
        : photosOf(check),
    ),
    signatures: [
      picture(report.signatures, report.inspectorSig, line(t('reportText.inspector'), report.inspectorName)),
      report.driverSig ? driverSignature : { ...driverSignature, absence: t('turnAway.notSigned') },
      ...checks
        .filter(signatureIdOf)
        .map((check) =>
          picture(
            report.signatures,
            signatureIdOf(check),
            line(checkTitle(check, reader), check.answer.signerName),
          ),
        ),
    ],
  };
}

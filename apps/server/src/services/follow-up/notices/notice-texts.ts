import {
  findingDetail,
  findingTitle,
  inOwnDirection,
  isRightToLeft,
  isTurnedAway,
  reportDetails,
  reportNotes,
  severityText,
  voidLines,
  type AlertKind,
  type Reader,
  type Report,
} from '@loadgate/shared';

/** Push services refuse a message over 4 KB, and a lock screen shows far less. */
const PUSH_BODY_LETTERS = 300;

const headline = (kind: AlertKind, { plate }: Report, { t }: Reader) =>
  t('notice.headline', { kind: t(`alertKind.${kind}`), plate });

export function pushText(kind: AlertKind, report: Report, reader: Reader) {
  const findings = report.findings
    .map((finding) =>
      [
        findingTitle(finding, reader),
        isTurnedAway(finding) && finding.comment,
        finding.repaired && severityText(finding, reader),
      ]
        .filter(Boolean)
        .join(' · '),
    )
    .join(reader.t('answer.separator'));
  const body = `${report.depotName} · ${report.carrierName}\n${findings}`.trim();
  return { title: headline(kind, report, reader), body: [...body].slice(0, PUSH_BODY_LETTERS).join('') };
}

function closingParagraphs(report: Report, reader: Reader, publicUrl: string | undefined) {
  const { t, language } = reader;
  return [
    reportDetails(report, reader)
      .map(({ label, value }) => `${label}: ${inOwnDirection(value, isRightToLeft(language))}`)
      .join('\n'),
    publicUrl && t('notice.openReport', { address: new URL(`/app/reports/${report.id}`, publicUrl).href }),
  ];
}

export function mailText(kind: AlertKind, report: Report, reader: Reader, publicUrl: string | undefined) {
  const { t, language } = reader;
  const set = (text: string) => inOwnDirection(text, isRightToLeft(language));
  const findings = report.findings.map((finding) => {
    const severity = severityText(finding, reader);
    return `- ${[severity, findingTitle(finding, reader), findingDetail(finding, reader, report.timezone)].filter(Boolean).map(set).join(' · ')}`;
  });
  const paragraphs = [
    t(`result.${report.result}`),
    ...reportNotes(report, reader),
    findings.join('\n'),
    set(report.comment),
    ...closingParagraphs(report, reader, publicUrl),
  ];
  return { subject: headline(kind, report, reader), text: paragraphs.filter(Boolean).join('\n\n') };
}

export function voidPushText(report: Report, reader: Reader) {
  const body = `${report.depotName} · ${report.carrierName}\n${voidLines(report, reader).join('\n')}`;
  const title = reader.t('voiding.notice', { plate: report.plate });
  return { title, body: [...body].slice(0, PUSH_BODY_LETTERS).join('') };
}

export function voidMailText(report: Report, reader: Reader, publicUrl: string | undefined) {
  const { t } = reader;
  const paragraphs = [
    t('voiding.title'),
    ...voidLines(report, reader),
    ...closingParagraphs(report, reader, publicUrl),
  ];
  return {
    subject: t('voiding.notice', { plate: report.plate }),
    text: paragraphs.filter(Boolean).join('\n\n'),
  };
}

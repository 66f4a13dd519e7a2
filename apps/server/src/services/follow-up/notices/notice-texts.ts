import {
  findingDetail,
  findingTitle,
  inOwnDirection,
  isRightToLeft,
  isTurnedAway,
  reportDetails,
  reportNotes,
  severityText,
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
    reportDetails(report, reader)
      .map(({ label, value }) => `${label}: ${set(value)}`)
      .join('\n'),
    publicUrl && t('notice.openReport', { address: new URL(`/app/reports/${report.id}`, publicUrl).href }),
  ];
  return { subject: headline(kind, report, reader), text: paragraphs.filter(Boolean).join('\n\n') };
}

import { effectiveTime } from '../rules/calendar';
import { positionOf } from '../rules/geography';
import { hasNoDriver, hasNoTemplate } from '../rules/turning-away';
import type { VehicleFacts } from '../types/facts.types';
import type { Subject } from '../types/inspection.types';
import type { Report } from '../types/report.types';
import { carriedNotes } from './carried-wording';
import { formatDay, formatInstant } from './formats';
import type { Reader } from './inspection-wording';
import { loadRows } from './load-wording';

export interface DetailRow {
  label: string;
  value: string;
}

export function positionText(report: Pick<Report, 'lat' | 'lng'>, { t }: Reader): string {
  const position = positionOf(report);
  return position ? `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}` : t('reportText.noPosition');
}

export const subjectName = (subject: Subject, { t }: Pick<Reader, 't'>) =>
  t(subject === 'product' ? 'reportText.product' : `holder.${subject}`);

/** Who, what, where and when, as the screen, the PDF and the mail list them. Times are the branch's. */
export function reportDetails(report: Report, reader: Reader): DetailRow[] {
  const { t, language } = reader;
  const { vehicle, trailer, carrier, driver, depot } = report.facts;
  const join = (...parts: (string | false | null)[]) => parts.filter(Boolean).join(' · ');
  const unit = ({ plate, type, fleetNumber, provisional }: VehicleFacts) =>
    join(plate, t(`vehicleType.${type}`), fleetNumber, provisional && t('reportText.unlisted'));
  const time = (instant: string) => formatInstant(instant, language, report.timezone);

  const rows: [string, string | null][] = [
    [t('holder.vehicle'), unit(vehicle)],
    [t('holder.trailer'), trailer && unit(trailer)],
    [t('holder.carrier'), carrier.name],
    [
      t('holder.driver'),
      hasNoDriver(report)
        ? t('turnAway.noDriver')
        : join(driver.fullName, driver.provisional && t('reportText.unlisted')),
    ],
    [
      t('reportText.licence'),
      hasNoDriver(report)
        ? null
        : t('reportText.licenceValue', {
            number: driver.licenceNo,
            date: formatDay(driver.licenceExpiry, language),
          }),
    ],
    ...loadRows(report.facts, reader),
    [t('reportText.depot'), depot.name],
    [t('reportText.branch'), report.branchName],
    [t('reportText.inspector'), report.inspectorName],
    [
      t('reportText.template'),
      hasNoTemplate(report)
        ? null
        : t('reportText.templateValue', { name: report.template.name, version: report.templateVersion }),
    ],
    [t('reportText.started'), time(report.startedAt)],
    [t('reportText.submitted'), time(report.submittedAt)],
    [t('reportText.received'), report.status === 'synced' ? time(report.receivedAt) : null],
    [t('reportText.timezone'), report.timezone],
  ];
  return rows.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

/** What a reader must know about how the report came to be. Usually nothing. */
export function reportNotes(report: Report, { t, language }: Reader): string[] {
  const { result, deviceResult, submittedAt, receivedAt, sentByName, closedByName } = report;
  const { corrections = [], wrongDeviceTime, lostMedia = [], pdfRemadeAt } = report;
  const deviceTime = new Date(submittedAt);
  const time = (instant: string) => formatInstant(instant, language, report.timezone);
  return [
    report.stopped && t('turnAway.reportNote'),
    result !== deviceResult &&
      t('reportText.note.resultDiffers', {
        device: t(`result.${deviceResult}`),
        server: t(`result.${result}`),
      }),
    effectiveTime(deviceTime, new Date(receivedAt)) !== deviceTime &&
      t('reportText.note.wrongClock', { device: time(submittedAt), server: time(receivedAt) }),
    wrongDeviceTime && t('reportText.note.clockCorrected', { device: time(wrongDeviceTime) }),
    ...corrections.map(({ subject, was }) =>
      t(was ? 'reportText.note.correctedFrom' : 'reportText.note.corrected', {
        entry: subjectName(subject, { t }),
        was,
      }),
    ),
    ...carriedNotes(report, { t }),
    report.recovered && t('reportText.note.recovered'),
    sentByName && t('reportText.note.sentBy', { manager: sentByName, inspector: report.inspectorName }),
    closedByName && t('reportText.note.closedBy', { manager: closedByName }),
    lostMedia.length > 0 && t('reportText.note.filesLost', { total: lostMedia.length }),
    pdfRemadeAt && t('reportText.note.pdfRemade', { time: time(pdfRemadeAt) }),
  ].filter((note) => typeof note === 'string');
}

import {
  findingDetail,
  findingTitle,
  formatInstant,
  inOwnDirection,
  isRightToLeft,
  lettersAndDigits,
  productNamesOf,
  qrSvg,
  type Reader,
  type Report,
} from '@loadgate/shared';
import type { PrintedPage } from '../../device/print-page.types';

/** With two lines for each text, these fill a page. */
const MOST_FINDINGS = 6;

// No fills, which printers leave out. The frame and the words tell a pass from a refusal in black and white too.
const STYLE = `
  .slip { box-sizing: border-box; max-width: 170mm; margin: 0 auto; padding: 6mm; font: 11pt/1.4 system-ui, sans-serif; color: #000 }
  .slip * { margin: 0; overflow-wrap: anywhere }
  .slip header { padding: 4mm; border: 2mm solid #2E7D32; border-radius: 3mm; text-align: center }
  .slip h1 { font-size: 26pt; color: #2E7D32 }
  .slip .refused { border-color: #C62828; border-style: double }
  .slip .refused h1 { color: #C62828 }
  .slip .large { font-size: 20pt; font-weight: bold; text-align: center }
  .slip svg { display: block; width: 62mm; max-width: 100%; margin: 2mm auto 0 }
  .slip table { width: 100%; margin: 3mm 0; border-collapse: collapse }
  .slip th, .slip td { padding: 1.2mm; border-bottom: 0.2mm solid #999; text-align: start; vertical-align: top }
  .slip th { width: 38% }
  .slip span { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden }`;

const escapeHtml = (text: string) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

type Row = [label: string, value: string | null | undefined];

/** The one page that the driver takes away: the pass of a clearance, or the reasons for a refusal. */
export function slipOf(report: Report, reader: Reader): PrintedPage {
  const { t, language } = reader;
  const rtl = isRightToLeft(language);
  const text = (words: string) =>
    `<span>${escapeHtml(inOwnDirection(words.replace(/\s+/g, ' '), rtl))}</span>`;
  const table = (rows: Row[]) =>
    `<table>${rows.map(([label, value]) => `<tr><th>${text(label)}</th><td>${text(value ?? '')}</td></tr>`).join('')}</table>`;
  const time = (instant: string) => formatInstant(instant, language, report.timezone);

  const { vehicle, trailer, carrier, depot } = report.facts;
  const refused = report.result === 'fail';
  const pass = refused ? undefined : report.pass;
  const facts: Row[] = [
    [t('pass.validUntil'), pass && time(pass.validUntil)],
    [t('reportText.product'), productNamesOf(report.facts)],
    [t('pass.orderNumber'), pass?.orderNumber],
    [t('holder.carrier'), carrier.name],
    [t('reportText.depot'), depot.name],
    [t('reportText.inspector'), report.inspectorName],
    [t('reportText.submitted'), time(report.submittedAt)],
  ];
  const findings = refused
    ? [...report.findings].sort((one, other) => Number(other.critical) - Number(one.critical))
    : [];
  const reasons = findings
    .slice(0, MOST_FINDINGS)
    .map((finding): Row => [findingTitle(finding, reader), findingDetail(finding, reader, report.timezone)]);
  const more = findings.length - reasons.length;
  const plates = [vehicle.plate, trailer?.plate].filter(Boolean).join(' + ');

  const parts = [
    `<header class="${refused ? 'refused' : ''}"><h1>${text(t(`result.${report.result}`))}</h1><p class="large">${text(plates)}</p></header>`,
    pass?.code && qrSvg(pass.code),
    pass && `<p class="large">${text(pass.number)}</p>`,
    refused && table(reasons),
    more > 0 && `<p>${text(t('pass.slip.more', { total: more }))}</p>`,
    table(facts.filter(([, value]) => value)),
    pass && `<p>${text(t('pass.once'))}</p>`,
  ];
  return {
    name: `${lettersAndDigits(vehicle.plate)}-${pass?.number ?? report.evaluatedOn}`,
    html: `<style>${STYLE}</style><div class="slip" lang="${language}" dir="${rtl ? 'rtl' : 'ltr'}">${parts.filter(Boolean).join('')}</div>`,
  };
}

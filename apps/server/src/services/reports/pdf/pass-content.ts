import {
  formatInstant,
  inOwnDirection,
  isRightToLeft,
  qrSvg,
  readerFor,
  type Report,
} from '@loadgate/shared';

/** The pass as `assets/report.typ` sets it, or null where the truck has none. */
export function passContent({ pass, result, languages, timezone }: Report) {
  if (!pass || result === 'fail') return null;
  const [language = 'en', ...fallbacks] = languages;
  const { t } = readerFor(language, ...fallbacks);
  const set = (text: string) => inOwnDirection(text.replace(/\s+/g, ' '), isRightToLeft(language));
  const rows: [string, string | null][] = [
    [t('pass.validUntil'), formatInstant(pass.validUntil, language, timezone)],
    [t('pass.orderNumber'), pass.orderNumber],
  ];
  return {
    title: t('pass.title'),
    number: set(pass.number),
    rows: rows.flatMap(([label, value]) => (value ? [{ label, value: set(value) }] : [])),
    note: t('pass.once'),
    code: pass.code ? { svg: qrSvg(pass.code), alt: t('pass.code') } : null,
  };
}

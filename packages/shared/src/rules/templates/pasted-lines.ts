import { TEMPLATE_TEXT_LENGTH, type Point, type Section } from '../../types/template.types';
import { addPoints, addSections, newPoint, newSection } from './editing';

/** A bullet, a tick box, or numbering such as "3." and "b)". A bare "1.6" may begin a label, so it stays. */
const LIST_MARK = /^(?:[-*–—]\s+|[•·▪◦☐☑✓✔]\s*|\[[ xX]?\]\s*|(?:\d+(?:\.\d+)*|[a-z])[.)]\s+)+/;
/** "#1 hose" and "# 1 hose" are numbered points, not headings. */
const HEADING = /^(?:#{2,} |# (?!\p{N}+ )|#+(?=\p{L}))(.+)$|^(.+?)\s*:$/u;

export interface PastedLines {
  /** Those before the first heading. */
  points: Point[];
  sections: Section[];
  /** The number of a line that is too long for a label. */
  overlongLine: number | null;
}

/** A point a line. A line that ends with a colon or starts with # opens a section; a closing ! means critical. */
export function readPastedLines(text: string, language: string): PastedLines {
  const pasted: PastedLines = { points: [], sections: [], overlongLine: null };
  text.split(/\r\n|[\r\n]/).forEach((typed, index) => {
    const line = typed.replace(/\s+/g, ' ').trim().replace(LIST_MARK, '');
    if (!/[\p{L}\p{N}]/u.test(line)) return;
    if (line.length > TEMPLATE_TEXT_LENGTH) pasted.overlongLine ??= index + 1;
    const [, marked, ended] = HEADING.exec(line.slice(0, TEMPLATE_TEXT_LENGTH)) ?? [];
    const title = marked ?? ended;
    if (title) pasted.sections.push(newSection({ title: { [language]: title } }));
    else {
      const label = { [language]: line.replace(/ ?!$/, '') };
      (pasted.sections.at(-1) ?? pasted).points.push(newPoint({ label, critical: line.endsWith('!') }));
    }
  });
  return pasted;
}

/** Loose points join the given section, or a new one where there is none; new sections follow it. */
export function addPastedLines(sections: readonly Section[], pasted: PastedLines, sectionId?: string) {
  const { points } = pasted;
  if (sectionId) return addSections(addPoints(sections, sectionId, points), pasted.sections, sectionId);
  return addSections(sections, [...(points.length > 0 ? [newSection({ points })] : []), ...pasted.sections]);
}

import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { inOwnDirection, isRightToLeft, readerFor, voidLines, type Report } from '@loadgate/shared';
import pLimit from 'p-limit';
import type { StoredFile } from '../../../adapters/media-store';
import { typesetterOf } from '../../../adapters/typesetter';
import { perServer, type Resources } from '../../../context';
import { breakable, reportContent } from './report-content';
import { withBoundedLines } from './text-lines';

/** Joining takes several times the size of the file. */
const JOINING_FACTOR = 8;

// Each holds a whole PDF in memory.
const inTurn = perServer(() => pLimit(1));

/** The report's own layout, with only its heading and notes. */
function coverContent(report: Report) {
  const [language = 'en', ...fallbacks] = report.languages;
  const reader = readerFor(language, ...fallbacks);
  const template = { ...report.template, sections: [] };
  const lines = [...voidLines(report, reader), reader.t('voiding.pagesFollow')];
  return {
    ...reportContent({ ...report, template, rechecks: [], findings: [], comment: '', pass: undefined }),
    tone: 'na',
    result: reader.t('voiding.title'),
    notes: lines.map((line) => inOwnDirection(breakable(withBoundedLines(line)), isRightToLeft(language))),
    details: [],
    signatures: [],
    // Leaves out the line "No findings".
    hasFindings: true,
    part: 1,
    partCount: 1,
  };
}

/** A voided report's PDF, behind a first page that says so. It is joined for each request, and never stored. */
export function behindVoidCover(resources: Resources, report: Report, open: () => Promise<StoredFile>) {
  return inTurn(resources)(async (): Promise<StoredFile> => {
    const typesetter = typesetterOf(resources);
    const content = coverContent(report);
    const cover = await typesetter.run({ name: 'typeset', args: [JSON.stringify(content), [], false] }, 0);
    const pdf = await buffer((await open()).stream);
    const title = `${content.result} · ${content.documentTitle}`;
    const bytes = await typesetter.run(
      { name: 'join', args: [[cover, pdf], title, content.language] },
      pdf.length * JOINING_FACTOR,
    );
    return { size: bytes.length, stream: Readable.from([bytes], { objectMode: false }) };
  });
}

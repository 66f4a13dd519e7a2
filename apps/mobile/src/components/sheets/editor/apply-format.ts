export type Format = 'heading' | 'bullets' | 'numbers' | 'bold';

export interface Selection {
  start: number;
  end: number;
}

const LINE_MARK = /^(#{1,6}|[-*+]|\d+\.) /;

const LINE_FORMATS = {
  heading: { pattern: /^#{1,6} /, mark: () => '## ' },
  bullets: { pattern: /^[-*+] /, mark: () => '- ' },
  numbers: { pattern: /^\d+\. /, mark: (index: number) => `${index + 1}. ` },
};

/** What a toolbar button does to the selected text. Pressing it again takes the format off. */
export function applyFormat(text: string, selection: Selection, format: Format): string {
  return format === 'bold' ? toggleBold(text, selection) : toggleLines(text, selection, LINE_FORMATS[format]);
}

function toggleLines(
  text: string,
  { start, end }: Selection,
  { pattern, mark }: (typeof LINE_FORMATS)['numbers'],
): string {
  const from = text.slice(0, start).lastIndexOf('\n') + 1;
  const to = `${text}\n`.indexOf('\n', Math.min(Math.max(start, end - 1), text.length));
  const lines = text.slice(from, to).split('\n');
  const formatted = lines.every((line) => pattern.test(line));
  const changed = lines.map((line, index) => (formatted ? '' : mark(index)) + line.replace(LINE_MARK, ''));
  return text.slice(0, from) + changed.join('\n') + text.slice(to);
}

/** Grows the selection to whole words, so that a bare cursor bolds the word that it is in. */
function toggleBold(text: string, { start, end }: Selection): string {
  const inWord = (index: number) => /\S/.test(text[index] ?? '');
  let [from, to] = [start, end];
  while (from < to && !inWord(from)) from++;
  while (to > from && !inWord(to - 1)) to--;
  while (inWord(from - 1)) from--;
  while (inWord(to)) to++;
  const words = text.slice(from, to);
  if (!words) return text;
  const changed = words.includes('**') ? words.replaceAll('**', '') : `**${words}**`;
  return text.slice(0, from) + changed + text.slice(to);
}

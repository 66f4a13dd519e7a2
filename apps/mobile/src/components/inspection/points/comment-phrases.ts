// A ready-made comment takes a line of its own, so that picking it never touches what was typed.
const linesOf = (comment: string) => (comment.trim() ? comment.trimEnd().split('\n') : []);

export const hasPhrase = (comment: string, phrase: string) => linesOf(comment).includes(phrase);

export function togglePhrase(comment: string, phrase: string): string {
  const lines = linesOf(comment);
  return (lines.includes(phrase) ? lines.filter((line) => line !== phrase) : [...lines, phrase]).join('\n');
}

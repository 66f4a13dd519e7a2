/** No search key holds a space, so no match can span two rows. */
const BETWEEN_ROWS = ' ';

/** Searching all rows as one string is many times quicker than searching each in turn. */
export function indexTexts<Row extends { text: string }>(rows: readonly Row[]) {
  const joined = rows.map(({ text }) => text).join(BETWEEN_ROWS);
  let length = 0;
  const ends = rows.map(({ text }) => (length += text.length + BETWEEN_ROWS.length));

  function rowNumberAt(offset: number): number {
    let [low, high] = [0, ends.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (offset < (ends[middle] ?? length)) high = middle;
      else low = middle + 1;
    }
    return low;
  }

  /** In order, and only as far as the caller reads. */
  return function* rowsWith(part: string): Generator<Row> {
    for (let from = 0; from < length;) {
      const offset = joined.indexOf(part, from);
      if (offset < 0) return;
      const number = rowNumberAt(offset);
      const row = rows[number];
      if (row) yield row;
      from = ends[number] ?? length;
    }
  };
}

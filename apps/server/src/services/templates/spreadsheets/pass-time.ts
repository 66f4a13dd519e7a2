import { validMinutesSchema } from '@loadgate/shared';
import { CellError } from './row-cells';
import type { FileCell } from './row-reader';

/** The one column that is about the whole template. Any row may fill it; `earlier` is what the rows above said. */
export function readPassTime(cells: FileCell[], earlier: number | undefined): number | undefined {
  const cell = cells.find(({ field, text }) => field === 'validMinutes' && text !== '');
  if (!cell) return earlier;
  const minutes = /^\d+$/.test(cell.text) ? validMinutesSchema.safeParse(Number(cell.text)).data : undefined;
  if (!minutes || minutes !== (earlier ?? minutes)) throw new CellError(cell, 'notMinutes');
  return minutes;
}

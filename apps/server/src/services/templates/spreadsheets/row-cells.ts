import type { Texts } from '@loadgate/shared';
import type { Cell } from '../../spreadsheets/table';
import type { Column } from './columns';

export interface RowCell extends Column {
  heading: string;
  value: Cell;
  text: string;
  /** Whether it differs from what an export would say. Only then is it read, so a round trip changes nothing. */
  changed: boolean;
}

export class CellError extends Error {
  constructor(
    readonly cell: Pick<RowCell, 'heading' | 'text'>,
    readonly reason: keyof Texts['templates']['cell'],
    readonly values: Record<string, string | number> = {},
  ) {
    super(reason);
  }
}

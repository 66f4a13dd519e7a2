import type { Point } from '@loadgate/shared';

/** Where in the form a row stands. */
export interface Position {
  /** Tells the repeat that it is in from the others. */
  repeatId?: string;
  /** The conditions that were kept on it and on its groups, as written. */
  guards: string[];
}

export interface EarlierQuestion extends Position {
  point: Point;
}

/** What a row's expressions can read. */
export interface Scope extends Position {
  earlier: ReadonlyMap<string, EarlierQuestion>;
}

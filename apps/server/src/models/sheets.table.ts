import type { SheetContent } from '@loadgate/shared';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, syncedColumns } from './columns';

export const sheets = pgTable(
  'sheets',
  {
    ...syncedColumns(),
    content: jsonb().$type<SheetContent>().notNull(),
    archived: boolean().notNull(),
    /** Set on a sheet that came with a starter template, so that the next starter shares it. */
    starterKey: text(),
  },
  (table) => [index('sheets_changes').on(table.orgId, table.changeNumber, table.id)],
);

export const sheetRevisions = pgTable(
  'sheet_revisions',
  {
    sheetId: uuid()
      .notNull()
      .references(() => sheets.id),
    revision: integer().notNull(),
    content: jsonb().$type<SheetContent>().notNull(),
    authorId: uuid().notNull(),
    savedAt: instant().notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.sheetId, table.revision] })],
);

import type { Sheet } from '@loadgate/shared';
import { boolean, index, integer, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant, syncedColumns } from './columns';

export type SheetContent = Omit<Sheet, 'id' | 'orgId' | 'revision' | 'updatedAt' | 'archived'>;

export const sheets = pgTable(
  'sheets',
  { ...syncedColumns(), content: jsonb().$type<SheetContent>().notNull(), archived: boolean().notNull() },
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

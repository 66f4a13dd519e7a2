import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** Reports that kept stopping the typesetter. None is tried again until a manager asks. */
export const setAsidePdfs = pgTable('set_aside_pdfs', {
  inspectionId: uuid().primaryKey(),
  setAsideAt: instant().notNull().defaultNow(),
});

import type { ImportOutcome, Translate } from '@loadgate/shared';
import type { EncodingNeeded } from '../../spreadsheets/decode-text';

/** The preview of a file that cannot be read until its encoding is chosen: the question, and no rows. */
export const askEncoding = ({ choices, options }: EncodingNeeded, t: Translate): ImportOutcome => ({
  questions: [{ id: 'encoding', text: t('imports.question.encoding'), choices, answer: null }],
  problems: [{ row: 0, field: '', message: t('errors.encodingNeeded', { replace: options.values }) }],
  counts: { created: 0, updated: 0, unchanged: 0, rejected: 0 },
  columns: [],
  mapping: {},
  warnings: [],
  changes: [],
  newCarriers: { count: 0, names: [] },
  fields: [],
  samples: [],
  headerRow: 1,
  sheet: null,
  sheets: [],
  previewId: '',
});

import {
  LANGUAGES,
  languagesUsed,
  pointsById,
  type Reader,
  type TableFormat,
  type TemplateContent,
  templatePlaces,
  templateTexts,
  type OwnField,
} from '@loadgate/shared';
import { type Cell, cleanText } from '../../spreadsheets/table';
import { writeTable } from '../../spreadsheets/write-table';
import { columnsFor, headingOf, settingColumn } from './columns';
import { cellOf } from './write-cells';

// As the reader would, so that each cell comes back just as it left.
const tidy = (cell: Cell) => (typeof cell === 'string' ? cleanText(cell) : cell);

/** A row a point, with a column for every language, so that a translator can fill the empty ones. */
export function exportTemplateTable(
  { name, sections, validMinutes }: TemplateContent,
  format: TableFormat,
  reader: Reader,
  ownFields?: readonly OwnField[],
) {
  const used = languagesUsed(templateTexts(sections));
  const columns = columnsFor([...new Set([...reader.languages, ...LANGUAGES, ...used])]);
  const points = pointsById(sections);
  return writeTable(format, {
    title: name,
    columns: columns.map((column) => ({
      heading: headingOf(column, reader.t),
      type:
        column.field === 'validMinutes' || settingColumn(column.field)?.kind === 'number'
          ? 'number'
          : undefined,
    })),
    rows: templatePlaces(sections)
      .filter(({ section, point }) => point ?? section.points.length === 0)
      .map((place, row) =>
        columns.map((column) =>
          column.field === 'validMinutes' && row === 0
            ? (validMinutes ?? '')
            : tidy(cellOf(place, column, points, reader, ownFields)),
        ),
      ),
  });
}

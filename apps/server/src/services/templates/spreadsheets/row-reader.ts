import {
  newPoint,
  newSection,
  type Point,
  pointsById,
  type Reader,
  type Section,
  type TemplatePlace,
} from '@loadgate/shared';
import { readNumber } from '../../master-data/imports/values/numbers';
import { type Cell, cleanText } from '../../spreadsheets/table';
import type { Field } from './columns';
import { readCondition } from './condition-cells';
import { withCountPoint } from './count-cell';
import type { Notice } from './notices';
import { rewordedOptions } from './row-notices';
import { readPoint, readSection } from './read-cells';
import { CellError, type RowCell } from './row-cells';
import { TableDraft, wordingKey } from './table-draft';
import { cellOf } from './write-cells';

const SECTION_FIELDS: readonly Field[] = [
  'sectionId',
  'title',
  'repeat',
  'countFrom',
  'itemLabel',
  'sectionRules',
];

export type FileCell = Omit<RowCell, 'changed'>;

export const textsOf = (cells: FileCell[], field: Field) =>
  cells.flatMap((cell) => (cell.field === field && cell.text !== '' ? cell.text : []));

/** A number may come back written another way. */
function says({ text, value }: FileCell, exported: Cell): boolean {
  if (text === cleanText(String(exported))) return true;
  if (typeof exported !== 'number') return false;
  const { point, comma } = readNumber(value);
  return (point ?? comma) === exported && (comma ?? point) === exported;
}

/** Lays rows over the sections. A cell that cannot be read throws a `CellError`. */
export class RowReader {
  /** The headings of columns that say what a table cannot set. */
  readonly ignored = new Set<string>();
  readonly draft: TableDraft;
  private readonly points: Map<string, Point>;
  private readonly readPoints = new Map<string, Point>();
  private readonly rowsById = new Map<string, number>();
  private readonly sectionCells = new Map<string, { row: number; text: string }>();
  private readonly rowNotices: Notice[] = [];
  private readonly blankSectionCells = new Map<string, Notice>();
  private previousSectionId: string | undefined;

  constructor(
    sections: readonly Section[],
    namedIds: Set<string>,
    private readonly reader: Reader,
  ) {
    this.draft = new TableDraft(sections, namedIds);
    this.points = pointsById(sections);
  }

  private compare(cells: FileCell[], place: TemplatePlace): RowCell[] {
    return cells.map((cell) => ({
      ...cell,
      changed: !says(cell, cellOf(place, cell, this.points, this.reader)),
    }));
  }

  /** A new title on one row of a section could mean a renaming or a move, so all its rows must agree. */
  private requireAgreement(sectionId: string, cells: FileCell[], row: number) {
    for (const cell of cells.filter(({ field, text }) => SECTION_FIELDS.includes(field) && text !== '')) {
      const key = `${cell.heading}|${sectionId}`;
      const first = this.sectionCells.get(key) ?? { row, text: cell.text };
      this.sectionCells.set(key, first);
      if (wordingKey(first.text) !== wordingKey(cell.text))
        throw new CellError(cell, 'sectionDiffers', { row: first.row });
    }
  }

  /** A section's cell counts as cleared only if none of its rows fills it. */
  get notices(): Notice[] {
    const cleared = [...this.blankSectionCells].filter(([key]) => !this.sectionCells.has(key));
    return [...this.rowNotices, ...cleared.map(([, notice]) => notice)];
  }

  /** Notes the blank cells whose value stayed, unless a new point would have that value too. */
  private noteIgnoredBlanks(cells: RowCell[], place: TemplatePlace, row: number) {
    const fresh = { section: newSection(), point: newPoint() };
    for (const cell of cells) {
      if (!cell.changed || cell.text !== '' || cell.field === 'id' || cell.field === 'sectionId') continue;
      const [kept, usual] = [place, fresh].map((each) => cellOf(each, cell, this.points, this.reader));
      if (says(cell, kept ?? '') || kept === usual) continue;
      const notice: Notice = { kind: 'blankIgnored', row, heading: cell.heading };
      const key = `${cell.heading}|${place.section.id}`;
      if (!SECTION_FIELDS.includes(cell.field)) this.rowNotices.push(notice);
      else if (!this.blankSectionCells.has(key)) this.blankSectionCells.set(key, notice);
    }
  }

  /** A blank cell leaves the condition as it is. */
  private withCondition<Item extends Section | Point>(item: Item, cells: RowCell[], field: Field): Item {
    const cell = cells.find((other) => other.field === field && other.changed && other.text !== '');
    if (!cell) return item;
    return {
      ...item,
      condition: readCondition(cell, (id) => [this.readPoints.get(id), this.points.get(id)]),
    };
  }

  read(cells: FileCell[], row: number): { section: Section; edited?: Point } {
    const { draft } = this;
    const [[id = ''], [sectionId = ''], titles] = [
      textsOf(cells, 'id'),
      textsOf(cells, 'sectionId'),
      textsOf(cells, 'title'),
    ];
    const idCell = cells.find(({ field }) => field === 'id');
    const twin = this.rowsById.get(id);
    if (idCell && twin) throw new CellError(idCell, 'repeatedId', { row: twin });
    if (id) this.rowsById.set(id, row);

    // Under a title column, a blank continues the section above, as merged cells do.
    const continued = cells.some(({ field }) => field === 'title') ? this.previousSectionId : undefined;
    const named =
      sectionId || titles.length > 0 || continued
        ? draft.findSection(sectionId || (titles.length > 0 ? '' : (continued ?? '')), titles)
        : undefined;
    const isPoint = cells.some(
      ({ field, text }) => text !== '' && field !== 'shownWhen' && !SECTION_FIELDS.includes(field),
    );
    const old = isPoint ? draft.findPoint(id, textsOf(cells, 'label'), named?.id) : undefined;
    const home = named ?? draft.findSection(old?.section?.id ?? this.previousSectionId ?? '', []);
    this.previousSectionId = home.id;
    draft.put(home, undefined);

    const compared = this.compare(cells, { section: home, point: old?.point });
    this.requireAgreement(home.id, cells, row);
    const section = this.withCondition(
      withCountPoint(readSection(home, compared), compared, this.readPoints, this.points),
      compared,
      'sectionRules',
    );
    draft.put(section, undefined);
    const point = old && this.withCondition(readPoint(old.point, !old.section, compared), compared, 'rules');
    if (point) this.readPoints.set(point.id, point);
    draft.put(section, point);

    this.noteIgnoredBlanks(compared, { section, point }, row);
    if (old && point) this.rowNotices.push(...rewordedOptions(old.point, point, compared, row));

    const condition = compared.find(({ field }) => field === 'shownWhen');
    if (condition?.text && !section.condition && !point?.condition) this.ignored.add(condition.heading);
    return { section, edited: point !== old?.point || !old?.section ? point : undefined };
  }
}

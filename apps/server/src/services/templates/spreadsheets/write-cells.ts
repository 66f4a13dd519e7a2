import {
  type AnyPoint,
  choiceOptions,
  conditionSentence,
  countPointOf,
  localize,
  type LocalizedText,
  type Point,
  type Reader,
  repeatChoiceOf,
  type TemplatePlace,
  type OwnField,
} from '@loadgate/shared';
import { rounded } from '../../master-data/imports/values/numbers';
import type { Cell } from '../../spreadsheets/table';
import { type Column, settingColumn } from './columns';
import { conditionCell } from './condition-cells';

/** Holds the place of a list entry that is not translated yet. */
export const NO_TRANSLATION = '-';

export const oneLine = (text: string) => text.replace(/\s+/g, ' ').trim();

const listCell = (entries: string[]) =>
  entries.some(Boolean)
    ? entries.map((entry) => oneLine(entry).replaceAll('|', '\\|') || NO_TRANSLATION).join(' | ')
    : '';

/** A plain option reads the same in every language. */
export const wordingIn = (text: LocalizedText, language: string) => text[language] ?? text.und ?? '';

function settingCell(point: AnyPoint, { field, language }: Column, { t, languages }: Reader): Cell {
  const column = settingColumn(field, point.type);
  switch (column?.kind) {
    case 'flag':
      return column.get(point) ? t('templates.value.yes') : '';
    case 'number': {
      const number = column.get(point);
      return number == null ? '' : rounded(number);
    }
    case 'text':
      return column.get(point) ?? '';
    case 'options':
      return listCell(choiceOptions(point).map(({ label }) => wordingIn(label, language)));
    case 'failingOptions':
      return listCell(
        choiceOptions(point).flatMap(({ label, nok }) => (nok ? localize(label, languages) : [])),
      );
    case undefined:
      return '';
  }
}

function pointCell(point: Point, column: Column, reader: Reader): Cell {
  const { field, language } = column;
  const { t } = reader;
  const yesNo = (flag: boolean) => t(flag ? 'templates.value.yes' : 'templates.value.no');
  switch (field) {
    case 'label':
    case 'hint':
      return point[field]?.[language] ?? '';
    case 'type':
      return t(`templates.type.${point.type}`);
    case 'critical':
      return yesNo(point.critical);
    case 'naAllowed':
      return yesNo(point.naAllowed !== false);
    case 'photoRequired':
    case 'goodForDay':
      return point[field] ? yesNo(true) : '';
    case 'nokComments':
      return listCell((point.nokComments ?? []).map((comment) => wordingIn(comment, language)));
    case 'about':
      return point.about ? t(`templates.about.${point.about}`) : '';
    case 'id':
    case 'sheetId':
    case 'legalReference':
      return point[field] ?? '';
    default:
      return settingCell(point, column, reader);
  }
}

/** What the table says of a point in one column. A section without points has a row of its own. */
export function cellOf(
  place: TemplatePlace,
  column: Column,
  points: Map<string, Point>,
  reader: Reader,
  ownFields?: readonly OwnField[],
): Cell {
  const { section, point } = place;
  switch (column.field) {
    case 'sectionId':
      return section.id;
    case 'title':
      return section.title[column.language] ?? '';
    case 'repeat':
      return section.repeat ? reader.t(`templates.repeat.${repeatChoiceOf(section)}`) : '';
    case 'countFrom':
      return countPointOf(section) ?? '';
    case 'itemLabel':
      return section.repeat?.itemLabel?.[column.language] ?? '';
    case 'sectionRules':
      return conditionCell(section.condition, points, reader);
    case 'rules':
      return conditionCell(point?.condition, points, reader);
    case 'shownWhen':
      return [section.condition, point?.condition]
        .flatMap((condition) => (condition ? conditionSentence(condition, points, reader, ownFields) : []))
        .join(' ');
    default:
      return point ? pointCell(point, column, reader) : '';
  }
}

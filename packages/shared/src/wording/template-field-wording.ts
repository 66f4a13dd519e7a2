import type { FieldHolder, TemplateField } from '../rules/templates/differences';
import { newPoint } from '../rules/templates/editing';
import { optionsOf } from '../rules/answers';
import { localize } from '../rules/text';
import type { Point } from '../types/template.types';
import { conditionSentence } from './condition-wording';
import { formatNumber } from './formats';
import { requirementText, type Reader } from './inspection-wording';

export interface FieldNames {
  points: ReadonlyMap<string, Point>;
  /** The name of a branch or the title of a sheet. */
  nameOf: (id: string) => string | undefined;
}

/** A field's value in the reader's first language that has one, for lists of changes. Empty where it has none. */
export function templateFieldText(
  holder: FieldHolder,
  field: TemplateField,
  { points, nameOf }: FieldNames,
  reader: Reader,
): string {
  const { t, language, languages } = reader;
  const list = (names: string[]) => names.join(t('answer.separator'));
  const named = (id: string) => nameOf(id) ?? t('templates.value.unknown');
  switch (field) {
    case 'title':
    case 'label':
    case 'hint':
      return localize(holder[field], languages);
    case 'nokComments':
      return list((holder.nokComments ?? []).map((comment) => localize(comment, languages)));
    case 'options':
      return list(
        optionsOf(newPoint(holder)).map(
          ({ label, nok }) => `${localize(label, languages)}${nok ? ` (${t('verdict.nok')})` : ''}`,
        ),
      );
    case 'type':
      return t(`templates.type.${holder.type ?? 'okNokNa'}`);
    case 'condition':
      return conditionSentence(holder.condition, points, reader);
    case 'dateRule':
      return requirementText(newPoint({ ...holder, type: 'date' }), reader);
    case 'repeat':
      return list(
        [
          t(`templates.repeat.${holder.repeat?.kind ?? 'none'}`),
          localize(holder.repeat?.itemLabel, languages),
        ].filter(Boolean),
      );
    case 'sheetId':
      return holder.sheetId ? named(holder.sheetId) : '';
    case 'branchIds':
      return list((holder.branchIds ?? []).map(named)) || t('templates.allBranches');
    case 'vehicleTypes':
      return (
        list((holder.vehicleTypes ?? []).map((type) => t(`vehicleType.${type}`))) || t('templates.allTypes')
      );
    case 'name':
    case 'unit':
    case 'legalReference':
      return holder[field] ?? '';
    case 'min':
    case 'max':
    case 'decimals':
      return holder[field] == null ? '' : formatNumber(holder[field], language);
    case 'unreadable':
      return Object.values(holder.unreadable ?? {}).join(' · ');
    default:
      return t((holder[field] ?? field === 'naAllowed') ? 'templates.value.yes' : 'templates.value.no');
  }
}

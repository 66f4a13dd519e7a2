import { LICENCE } from '../rules/known/documents';
import type { FieldHolder, TemplateField } from '../rules/templates/differences';
import { type PointSettings, SETTING_TEXTS } from '../rules/points/registry';
import { yesNoText } from '../rules/points/settings';
import { countPointOf, repeatChoiceOf } from '../rules/repeat-counts';
import { localize } from '../rules/text';
import { DEFAULT_VALID_MINUTES, type Point } from '../types/template.types';
import { conditionSentence, pointName } from './condition-wording';
import { formulaText } from './formula-wording';
import { hazardClassText } from './inspection-wording';
import type { Reader } from './reader';
import type { OwnFieldFact } from '../types/own-field.types';

export interface FieldNames {
  points: ReadonlyMap<string, Point>;
  ownFields?: readonly OwnFieldFact[];
  /** The name of a branch, product or document type, or the title of a sheet. */
  nameOf: (id: string) => string | undefined;
}

const settingText = <Name extends keyof PointSettings>(point: PointSettings, name: Name, reader: Reader) =>
  SETTING_TEXTS[name](point[name], reader);

export const passTimeText = (minutes: number, { t }: Pick<Reader, 't'>) =>
  minutes % 60 === 0
    ? t('templates.value.hours', { hours: minutes / 60 })
    : t('templates.value.minutes', { minutes });

/** A field's value in the reader's first language that has one, for lists of changes. Empty where it has none. */
export function templateFieldText(
  holder: FieldHolder,
  field: TemplateField,
  { points, nameOf, ownFields }: FieldNames,
  reader: Reader,
): string {
  const { t, languages } = reader;
  const list = (names: string[]) => names.join(t('answer.separator'));
  const named = (id: string) => nameOf(id) ?? t('templates.value.unknown');
  switch (field) {
    case 'title':
    case 'label':
    case 'hint':
      return localize(holder[field], languages);
    case 'nokComments':
      return list((holder.nokComments ?? []).map((comment) => localize(comment, languages)));
    case 'type':
      return t(`templates.type.${holder.type ?? 'okNokNa'}`);
    case 'condition':
      return conditionSentence(holder.condition, points, reader, ownFields);
    case 'repeat': {
      const countPoint = countPointOf(holder);
      return list(
        [
          t(`templates.repeat.${repeatChoiceOf(holder)}`),
          countPoint ? pointName(points.get(countPoint), reader) : '',
          localize(holder.repeat?.itemLabel, languages),
        ].filter(Boolean),
      );
    }
    case 'formula':
    case 'minFormula':
    case 'maxFormula':
      return formulaText(holder[field], { points, ownFields }, reader);
    case 'sheetId':
      return holder.sheetId ? named(holder.sheetId) : '';
    case 'documentTypeId':
      return holder.documentTypeId && holder.documentTypeId !== LICENCE
        ? named(holder.documentTypeId)
        : settingText(holder, field, reader);
    case 'branchIds':
      return list((holder.branchIds ?? []).map(named)) || t('templates.allBranches');
    case 'vehicleTypes':
      return (
        list((holder.vehicleTypes ?? []).map((type) => t(`vehicleType.${type}`))) || t('templates.allTypes')
      );
    case 'hazardClasses':
      return list((holder.hazardClasses ?? []).map((hazardClass) => hazardClassText(hazardClass, reader)));
    case 'productIds':
      return list((holder.productIds ?? []).map(named));
    case 'validMinutes':
      return passTimeText(holder.validMinutes ?? DEFAULT_VALID_MINUTES, reader);
    case 'about':
      return t(`templates.about.${holder.about ?? 'unsaid'}`);
    case 'sameAs':
      if (holder.sameAs?.checkId === null) return t('templates.checks.own');
      return localize(holder.sameAs?.label, languages);
    case 'name':
    case 'legalReference':
      return holder[field] ?? '';
    case 'critical':
    case 'photoRequired':
    case 'goodForDay':
      return yesNoText(holder[field], reader);
    case 'naAllowed':
      return yesNoText(holder.naAllowed ?? true, reader);
    default:
      return settingText(holder, field, reader);
  }
}

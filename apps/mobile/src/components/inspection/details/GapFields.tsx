import { attributeQuestions, figureQuestions, needsAnswer, ownQuestions } from '@loadgate/offline';
import { HAZARD_CLASSES, hazardClassText, type VehicleAttribute, type VehicleType } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { Card, Columns, NumberField, SelectField, Stack, Text, typedNumberText } from '../../common';
import { AsLastTime } from './AsLastTime';
import { FigureField } from './FigureField';
import type { DetailsProps } from './resolve-details';
import { OwnGapField } from './OwnGapField';

/** Asks for what the template needs and master data does not say. */
export function GapFields(props: DetailsProps) {
  const {
    fields: { supplied },
    details,
    checked,
    onChange,
  } = props;
  const { t } = useTranslation();
  const { gaps, trailer } = details;
  const questions = attributeQuestions(gaps);
  const figures = figureQuestions(gaps);
  const asksHazardClass = gaps.includes('hazardClass');
  const own = details.onRecord ? ownQuestions(details.onRecord, gaps) : [];
  if (questions.length === 0 && figures.length === 0 && own.length === 0 && !asksHazardClass) return null;

  function errorOf(attribute: VehicleAttribute, typed?: string, type?: VehicleType) {
    if (!needsAnswer(attribute, typed, type)) return undefined;
    const onlyForItsType = !needsAnswer(attribute, typed);
    return t(onlyForItsType ? 'field.custom.tankerCompartments' : `inspection.gaps.invalid.${attribute}`);
  }

  return (
    <Card tone="primary" testID="fact-gaps">
      <Stack gap="xs">
        <Text variant="cardTitle">{t('inspection.gaps.title')}</Text>
        <Text variant="meta" color="muted">
          {t('inspection.gaps.explanation')}
        </Text>
      </Stack>
      <AsLastTime unit="vehicle" {...props} />
      <AsLastTime unit="trailer" {...props} />
      <Columns min={trailer ? 280 : 200}>
        {questions.map(({ unit, attribute, gap }) => (
          <NumberField
            key={gap}
            label={[trailer && t(`holder.${unit}`), t(`attribute.${attribute}`)].filter(Boolean).join(' · ')}
            optional={!needsAnswer(attribute)}
            keypad="whole"
            value={supplied[gap]}
            error={checked ? errorOf(attribute, supplied[gap], details[unit]?.type) : undefined}
            onChange={(typed) => onChange({ supplied: { ...supplied, [gap]: typedNumberText(typed) } })}
            testID={`gap-${gap}`}
          />
        ))}
        {own.map((question) => (
          <OwnGapField key={question.gap} question={question} {...props} />
        ))}
        {figures.map((question) => (
          <FigureField key={question.gap} question={question} {...props} />
        ))}
        {asksHazardClass && (
          <SelectField
            label={t('inspection.gaps.hazardClass')}
            optional
            value={supplied.hazardClass}
            options={HAZARD_CLASSES.map((value) => ({ value, label: hazardClassText(value, { t }) }))}
            onChange={(hazardClass) => onChange({ supplied: { ...supplied, hazardClass } })}
            testID="gap-hazard-class"
          />
        )}
      </Columns>
    </Card>
  );
}

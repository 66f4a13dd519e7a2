import { attributeQuestions, needsAnswer } from '@loadgate/offline';
import { HAZARD_CLASSES, hazardClassText } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { Card, Columns, SelectField, Stack, Text, TextField } from '../../common';
import { AsLastTime } from './AsLastTime';
import type { DetailsProps } from './resolve-details';

/** Asks for what the template needs and master data does not say. */
export function GapFields(props: DetailsProps) {
  const {
    fields: { supplied },
    details: { gaps, trailer },
    checked,
    onChange,
  } = props;
  const { t } = useTranslation();
  const questions = attributeQuestions(gaps);
  const asksHazardClass = gaps.includes('hazardClass');
  if (questions.length === 0 && !asksHazardClass) return null;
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
          <TextField
            key={gap}
            label={[trailer && t(`holder.${unit}`), t(`attribute.${attribute}`)].filter(Boolean).join(' · ')}
            optional={!needsAnswer(attribute)}
            keyboardType="number-pad"
            maxLength={9}
            value={supplied[gap] ?? ''}
            error={
              checked && needsAnswer(attribute, supplied[gap])
                ? t(`inspection.gaps.invalid.${attribute}`)
                : undefined
            }
            onChangeText={(typed) => onChange({ supplied: { ...supplied, [gap]: typed } })}
            testID={`gap-${gap}`}
          />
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

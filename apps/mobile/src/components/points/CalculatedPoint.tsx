import { answerText } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { Field, Text } from '../common';
import { useChecklistTools } from '../inspection/checklist/checklist-context';
import { AnswerFeedback } from '../inspection/points/AnswerFeedback';
import { FormulaInput } from '../templates/formulas/FormulaInput';
import { NumberSettings } from './NumberPoint';
import type { AnswerInputProps, CheckOfType, PointView } from './point-view';
import { ReportWorking, Working } from './Working';

function CalculatedValue({ check }: AnswerInputProps<'calculated'>) {
  const { reader } = useChecklistTools();
  return (
    <Text variant="cardTitle" bold color={check.verdict ? undefined : 'muted'} testID="calculated-value">
      {answerText(check, reader) || reader.t('calculation.waits')}
    </Text>
  );
}

const CalculatedFeedback = ({ check }: { check: CheckOfType<'calculated'> }) => (
  <>
    <AnswerFeedback check={check} />
    <Working check={check} />
  </>
);

function CalculatedSettings() {
  const { t } = useTranslation();
  return (
    <>
      <Field label={t('templates.field.formula')}>
        <FormulaInput field="formula" />
      </Field>
      <NumberSettings decimalsHint={t('templates.hint.calculatedDecimals')} />
    </>
  );
}

export const calculatedView: PointView<'calculated'> = {
  icon: 'calculator-variant-outline',
  Input: CalculatedValue,
  Feedback: CalculatedFeedback,
  answeredByVerdict: false,
  Settings: CalculatedSettings,
  ReportDetail: ReportWorking,
};

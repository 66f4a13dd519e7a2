import { type FigureQuestion, isFigureAmiss } from '@loadgate/offline';
import { missingName } from '@loadgate/shared';
import { useReader } from '../../../hooks/useReader';
import { NumberField, typedNumberText } from '../../common';
import type { DetailsProps } from './resolve-details';

/** Asks for a capacity or a density that a formula reads. */
export function FigureField({
  question,
  fields: { supplied },
  details,
  master,
  checked,
  onChange,
}: DetailsProps & { question: FigureQuestion }) {
  const reader = useReader();
  const { t } = reader;
  const { gap } = question;
  const isDensity = question.builtIn === 'densityKgPerLitre';
  const owner = isDensity
    ? (master.products.get(question.productId) ?? details.product)?.name
    : details.trailer && t(`holder.${question.unit}`);
  const isAmiss = checked && isFigureAmiss(question, details.gaps, supplied);
  return (
    <NumberField
      label={[owner, missingName(question, reader)].filter(Boolean).join(' · ')}
      keypad="decimal"
      value={supplied[gap]}
      error={
        isAmiss ? t(isDensity ? 'calculation.invalidDensity' : 'calculation.invalidCapacity') : undefined
      }
      onChange={(typed) => onChange({ supplied: { ...supplied, [gap]: typedNumberText(typed) } })}
      testID={`gap-${gap}`}
    />
  );
}

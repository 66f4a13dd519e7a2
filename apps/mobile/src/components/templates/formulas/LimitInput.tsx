import { type AnyPoint, UNBEGUN_FORMULA, unreadableWith } from '@loadgate/shared';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup, Field, Stack } from '../../common';
import { useItemField } from '../form/ItemForm';
import { PointNumber } from '../form/PointInputs';
import { FormulaInput } from './FormulaInput';

/** A minimum or maximum: a number, or calculated. An import may have given both, and then both show. */
export function LimitInput({ side }: { side: 'min' | 'max' }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const [formula, changeFormula] = useItemField(`${side}Formula`);
  const [number] = useItemField(side);
  const [unreadable] = useItemField('unreadable');
  // What a switch took away comes back with the next one.
  const [setAside, setSetAside] = useState<{ formula?: string; number?: AnyPoint['min'] }>();
  const kind = formula ? 'calculated' : 'constant';

  function choose(next: typeof kind) {
    if (next === kind) return;
    setSetAside({ formula, number });
    // `setValue` reaches the draft with the change after it, so that all are one step of undo.
    setValue(side, next === 'constant' ? (number ?? setAside?.number ?? null) : null);
    if (next === 'calculated')
      setValue('unreadable', unreadableWith({ unreadable }, side, undefined) ?? null);
    changeFormula(next === 'calculated' ? (setAside?.formula ?? UNBEGUN_FORMULA) : undefined);
  }

  const label = t(`templates.field.${side}`);
  const hasNumber = number != null || unreadable?.[side] !== undefined;
  return (
    <Field label={label}>
      <Stack gap="sm">
        <ChipGroup
          label={label}
          options={(['constant', 'calculated'] as const).map((value) => ({
            value,
            label: t(`formula.builder.${value}`),
          }))}
          value={kind}
          onChange={choose}
          testID={`${side}-kind`}
        />
        {(!formula || hasNumber) && (
          <PointNumber hideLabel field={side} hint={formula ? t('formula.builder.bothLimits') : undefined} />
        )}
        {!!formula && <FormulaInput field={`${side}Formula`} eager={setAside !== undefined} />}
      </Stack>
    </Field>
  );
}

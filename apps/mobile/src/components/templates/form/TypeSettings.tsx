import {
  type DateRule,
  findPoint,
  monthCountSchema,
  patched,
  type PointType,
  requirementText,
} from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { useReader } from '../../../hooks/useReader';
import { Callout, ChipGroup, Columns, Field } from '../../common';
import { useEditorState } from '../editor/editor-context';
import { DraftNumber } from './DraftNumber';
import { useItemField, useItemId, useItemProblem } from './ItemForm';
import { PointNumber, PointSwitch, PointText } from './PointInputs';
import { OptionList } from './PointLists';

/** The limits as they were understood, in the words of the inspector's card. */
function Requirement() {
  const reader = useReader();
  const pointId = useItemId();
  const problem = useItemProblem('unreadableNumber', 'minAboveMax', 'outsideNeedsRange');
  const requirement = useEditorState(({ settled }) => {
    const point = findPoint(settled.sections, pointId);
    return point && requirementText(point, reader);
  });
  if (problem) return <Callout tone="nok" message={problem} testID="limits-problem" />;
  return requirement ? (
    <Callout tone="neutral" message={reader.t('templates.passesWhen', { requirement })} />
  ) : null;
}

function NumberSettings() {
  const { t } = useTranslation();
  return (
    <>
      <Columns min={120}>
        <PointNumber field="min" />
        <PointNumber field="max" />
      </Columns>
      <Columns min={120}>
        <PointText field="unit" />
        <PointNumber field="decimals" />
      </Columns>
      <PointSwitch field="outsideLimits" hint={t('templates.hint.outsideLimits')} />
      <Requirement />
    </>
  );
}

const DATE_RULES: Record<'none' | DateRule['kind'], DateRule | undefined> = {
  none: undefined,
  notExpired: { kind: 'notExpired' },
  maxAgeMonths: { kind: 'maxAgeMonths', months: 12 },
};

function DateSettings() {
  const { t } = useTranslation();
  const [rule, change] = useItemField('dateRule');
  const label = t('templates.field.dateRule');
  return (
    <>
      <Field label={label}>
        <ChipGroup
          label={label}
          options={(['notExpired', 'maxAgeMonths', 'none'] as const).map((value) => ({
            value,
            label: t(`templates.dateRule.${value}`),
          }))}
          value={rule?.kind ?? 'none'}
          onChange={(kind) => kind !== rule?.kind && change(DATE_RULES[kind])}
          testID="date-rule"
        />
      </Field>
      {rule?.kind === 'maxAgeMonths' && (
        <DraftNumber
          keypad="whole"
          label={t('templates.column.maxAgeMonths')}
          schema={monthCountSchema}
          value={rule.months}
          unreadable={rule.unreadable}
          onChange={({ value = rule.months, unreadable }) =>
            change(patched(rule, { months: value, unreadable }))
          }
          testID="max-age-months"
        />
      )}
      {rule?.kind === 'notExpired' && (
        <DraftNumber
          keypad="whole"
          optional
          label={t('templates.graceMonths')}
          schema={monthCountSchema.optional()}
          value={rule.graceMonths}
          unreadable={rule.unreadable}
          onChange={({ value, unreadable }) => change(patched(rule, { graceMonths: value, unreadable }))}
          testID="grace-months"
        />
      )}
      <PointSwitch field="monthOnly" hint={t('templates.hint.monthOnly')} />
    </>
  );
}

export function TypeSettings({ type }: { type: PointType }) {
  switch (type) {
    case 'number':
      return <NumberSettings />;
    case 'date':
      return <DateSettings />;
    case 'choice':
      return (
        <>
          <OptionList />
          <PointSwitch field="multiple" />
        </>
      );
    case 'text':
      return <PointSwitch field="multiline" />;
    case 'signature':
      return <PointSwitch field="signerNameRequired" />;
    case 'okNokNa':
      return null;
  }
}

import {
  type AnswerValue,
  findPoint,
  parseDecimal,
  type PointOfType,
  quantityText,
  requirementText,
} from '@loadgate/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useReader } from '../../hooks/useReader';
import { Callout, Columns, NumberField } from '../common';
import { useChecklistTools, useTyped } from '../inspection/checklist/checklist-context';
import { OrNotApplicable } from '../inspection/points/OrNotApplicable';
import { SkippedSections } from '../inspection/points/SkippedSections';
import { AnswerFeedback } from '../inspection/points/AnswerFeedback';
import { useEditorState } from '../templates/editor/editor-context';
import { useItemId, useItemProblem } from '../templates/form/ItemForm';
import { PointNumber, PointSwitch, PointText } from '../templates/form/PointInputs';
import { LimitInput } from '../templates/formulas/LimitInput';
import { LastReading } from './LastReading';
import type { AnswerInputProps, CheckOfType, PointView } from './point-view';
import { ReportWorking, Working } from './Working';

/** A browser's only keypad with a minus is the whole keyboard, so it shows only where the minimum is negative. */
const offersMinus = ({ min }: PointOfType<'number'>) => (min == null ? Platform.OS !== 'web' : min < 0);

/** Judged on every keystroke. */
function NumberAnswer({ check, given: { value }, title }: AnswerInputProps<'number'>) {
  const { change, answer, leave, typeIn } = useChecklistTools();
  // Typed letters stay in view, even those that spell "na".
  const [typing, setTyping] = useState(false);
  const markNotApplicable = () => {
    setTyping(false);
    answer(check, 'na');
  };
  return (
    <OrNotApplicable check={check} onPress={markNotApplicable}>
      <NumberField
        hideLabel
        size="glove"
        label={title}
        value={(value === 'na' && !typing) || Array.isArray(value) ? null : value}
        suffix={check.point.unit}
        keypad={offersMinus(check.point) ? 'signed' : 'decimal'}
        returnKeyType="done"
        onFocus={() => typeIn(check)}
        onChange={(typed) => {
          setTyping(true);
          change(check, { value: typed });
        }}
        // The two readings of a number stay in view until one is tapped.
        onSubmitEditing={() => !check.problems.includes('ambiguousNumber') && leave(check)}
        testID="answer-input"
      />
    </OrNotApplicable>
  );
}

const numberIn = (value: AnswerValue | undefined) =>
  typeof value === 'number' ? value : parseDecimal(String(value ?? ''));

function NumberFeedback({ check }: { check: CheckOfType<'number'> }) {
  const { language } = useChecklistTools().reader;
  const number = useTyped(check.key, (typed) => numberIn(typed?.value));
  return (
    <>
      <AnswerFeedback
        check={check}
        asRead={number === null ? '' : quantityText(number, check.point, language)}
      />
      <Working check={check} />
      {number === 0 && <SkippedSections pointId={check.point.id} />}
      {check.lastReading && <LastReading check={check} value={number} />}
    </>
  );
}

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

export function NumberSettings({ decimalsHint }: { decimalsHint?: string }) {
  const { t } = useTranslation();
  return (
    <>
      <LimitInput side="min" />
      <LimitInput side="max" />
      <Columns min={120}>
        <PointText field="unit" />
        <PointNumber field="decimals" hint={decimalsHint} />
      </Columns>
      <PointSwitch field="outsideLimits" hint={t('templates.hint.outsideLimits')} />
      <Requirement />
    </>
  );
}

function TypedNumberSettings() {
  const { t } = useTranslation();
  return (
    <>
      <NumberSettings />
      <PointSwitch field="odometer" hint={t('templates.hint.odometer')} />
    </>
  );
}

export const numberView: PointView<'number'> = {
  icon: 'numeric',
  Input: NumberAnswer,
  Feedback: NumberFeedback,
  answeredByVerdict: false,
  Settings: TypedNumberSettings,
  ReportDetail: ReportWorking,
};

import {
  hasNoText,
  isAlwaysAsked,
  type Point,
  POINT_TYPES,
  type PointType,
  rulesOf,
  takesAnswer,
} from '@loadgate/shared';
import { memo, type ReactNode, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout, ChipGroup, Field } from '../../common';
import { viewOf } from '../../points/point-views';
import { SheetPicker } from '../../sheets/SheetPicker';
import { ConditionCard } from '../conditions/ConditionCard';
import { useItemActions } from '../editor/useItemActions';
import { CheckCard } from './CheckCard';
import { FormCard } from './FormCard';
import { ItemForm, itemFields, useItemField, useItemId, useItemProblem } from './ItemForm';
import { PointSwitch, PointText } from './PointInputs';
import { CommentList } from './PointLists';
import { WordingInput } from './WordingInput';

function LabelInput() {
  const { t } = useTranslation();
  const [label, change] = useItemField('label');
  const pointId = useItemId();
  const { addPointAfter } = useItemActions();
  const [isNew] = useState(() => hasNoText(label));
  return (
    <WordingInput
      label={t('templates.field.label')}
      placeholder={t('templates.hint.label')}
      autoFocus={isNew}
      enterKeyHint="next"
      value={label}
      onChange={change}
      onSubmitEditing={() => isNew && !hasNoText(label) && addPointAfter(pointId)}
      testID="point-label-field"
    />
  );
}

function HintInput() {
  const { t } = useTranslation();
  const [hint, change] = useItemField('hint');
  return (
    <WordingInput
      label={t('templates.field.hint')}
      value={hint}
      onChange={change}
      testID="point-hint-field"
    />
  );
}

function AnswerCard() {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext();
  const [type = 'okNokNa', change] = useItemField('type');
  const { Settings } = viewOf({ type });

  /** The settings of the other types stay, ignored, in case the manager switches back. */
  function changeType(next: PointType) {
    const starting = viewOf({ type: next }).startingSettings?.(itemFields(getValues()));
    for (const [name, value] of Object.entries(starting ?? {})) setValue(name, value);
    change(next);
  }

  const label = t('templates.field.type');
  return (
    <FormCard>
      <LabelInput />
      <Field label={label}>
        <ChipGroup
          label={label}
          options={POINT_TYPES.map((value) => ({
            value,
            label: t(`templates.type.${value}`),
            icon: viewOf({ type: value }).icon,
          }))}
          value={type}
          onChange={changeType}
          testID="point-type"
        />
      </Field>
      {Settings && <Settings />}
    </FormCard>
  );
}

function NeverFails() {
  const warning = useItemProblem('criticalNeverFails');
  return warning ? <Callout tone="warning" message={warning} /> : null;
}

function SheetInput() {
  const [sheetId, change] = useItemField('sheetId');
  const { getValues } = useFormContext<Point>();
  return (
    <SheetPicker
      suggestTitle={() => getValues('label')}
      value={sheetId ?? null}
      onChange={(id) => change(id ?? undefined)}
    />
  );
}

function RulesCard() {
  const { t } = useTranslation();
  const [type = 'okNokNa'] = useItemField('type');
  const notForDay = useItemProblem('loadForDay', 'typeNotForDay');
  const [photoRequired] = useItemField('photoRequired');
  const [goodForDay] = useItemField('goodForDay');
  return (
    <FormCard>
      <PointSwitch field="critical" hint={t('templates.hint.critical')} />
      <NeverFails />
      <PointSwitch field="naAllowed" hint={t('templates.hint.naAllowed')} />
      {(photoRequired || !rulesOf({ type }).takes) && (
        <PointSwitch field="photoRequired" hint={t('templates.hint.photoRequired')} />
      )}
      {(goodForDay || !isAlwaysAsked({ type, photoRequired })) && (
        <PointSwitch field="goodForDay" hint={t('templates.hint.goodForDay')} error={notForDay} />
      )}
    </FormCard>
  );
}

/** Hides what an instruction has no use for. */
function IfAnswered({ children }: { children: ReactNode }) {
  const [type = 'okNokNa'] = useItemField('type');
  return takesAnswer({ type }) ? children : null;
}

export const PointForm = memo(function PointForm({ pointId }: { pointId: string }) {
  const { t } = useTranslation();
  const item = { kind: 'point', id: pointId } as const;
  return (
    <ItemForm item={item}>
      <AnswerCard />
      <IfAnswered>
        <RulesCard />
      </IfAnswered>
      <ConditionCard owner={item} />
      <FormCard title={t('templates.guidance')}>
        <HintInput />
        <PointText field="legalReference" />
        <SheetInput />
        <IfAnswered>
          <CommentList />
        </IfAnswered>
      </FormCard>
      <IfAnswered>
        <CheckCard />
      </IfAnswered>
    </ItemForm>
  );
});

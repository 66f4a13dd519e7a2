import { changePoint, findPoint, hasNoText, type Point, POINT_TYPES, type PointType } from '@loadgate/shared';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, ChipGroup, Field } from '../../common';
import { SheetPicker } from '../../sheets/SheetPicker';
import { ConditionCard } from '../conditions/ConditionCard';
import { useEditor, usePointField, useProblemText } from '../editor/editor-context';
import { useItemActions } from '../editor/useItemActions';
import { POINT_ICONS } from '../point-icons';
import { FormCard } from './FormCard';
import { PointSwitch, PointText } from './PointInputs';
import { CommentList, newOption } from './PointLists';
import { TypeSettings } from './TypeSettings';
import { WordingInput } from './WordingInput';

interface PartProps {
  pointId: string;
}

function LabelInput({ pointId }: PartProps) {
  const { t } = useTranslation();
  const [label, change] = usePointField(pointId, 'label');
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

function HintInput({ pointId }: PartProps) {
  const { t } = useTranslation();
  const [hint, change] = usePointField(pointId, 'hint');
  return (
    <WordingInput
      label={t('templates.field.hint')}
      value={hint}
      onChange={change}
      testID="point-hint-field"
    />
  );
}

/** What a type starts with. The settings of the other types stay, ignored, in case the manager switches back. */
function startOf(type: PointType, point: Point | undefined): Partial<Point> {
  if (type === 'choice' && !point?.options?.length) return { options: [newOption(), newOption()] };
  return type === 'signature' ? { signerNameRequired: point?.signerNameRequired ?? true } : {};
}

function AnswerCard({ pointId }: PartProps) {
  const { t } = useTranslation();
  const editor = useEditor();
  const [type = 'okNokNa'] = usePointField(pointId, 'type');
  const label = t('templates.field.type');
  return (
    <FormCard>
      <LabelInput pointId={pointId} />
      <Field label={label}>
        <ChipGroup
          label={label}
          options={POINT_TYPES.map((value) => ({
            value,
            label: t(`templates.type.${value}`),
            icon: POINT_ICONS[value],
          }))}
          value={type}
          onChange={(next) =>
            editor.editSections((sections) =>
              changePoint(sections, pointId, { type: next, ...startOf(next, findPoint(sections, pointId)) }),
            )
          }
          testID="point-type"
        />
      </Field>
      <TypeSettings pointId={pointId} type={type} />
    </FormCard>
  );
}

function NeverFails({ pointId }: PartProps) {
  const warning = useProblemText(pointId, 'criticalNeverFails');
  return warning ? <Callout tone="warning" message={warning} /> : null;
}

function SheetInput({ pointId }: PartProps) {
  const [sheetId, change] = usePointField(pointId, 'sheetId');
  return <SheetPicker value={sheetId ?? null} onChange={(id) => change(id ?? undefined)} />;
}

function PointCondition({ pointId }: PartProps) {
  const [condition, change] = usePointField(pointId, 'condition');
  return <ConditionCard owner={{ kind: 'point', id: pointId }} condition={condition} onChange={change} />;
}

export const PointForm = memo(function PointForm({ pointId }: PartProps) {
  const { t } = useTranslation();
  return (
    <>
      <AnswerCard pointId={pointId} />
      <FormCard>
        <PointSwitch pointId={pointId} field="critical" hint={t('templates.hint.critical')} />
        <NeverFails pointId={pointId} />
        <PointSwitch pointId={pointId} field="naAllowed" hint={t('templates.hint.naAllowed')} />
      </FormCard>
      <PointCondition pointId={pointId} />
      <FormCard title={t('templates.guidance')}>
        <HintInput pointId={pointId} />
        <PointText pointId={pointId} field="legalReference" />
        <SheetInput pointId={pointId} />
        <CommentList pointId={pointId} />
      </FormCard>
    </>
  );
});

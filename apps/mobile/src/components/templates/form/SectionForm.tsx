import {
  countPointsFor,
  hasNoText,
  localize,
  REPEAT_CHOICES,
  repeatChoiceOf,
  repeatFor,
} from '@loadgate/shared';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReader } from '../../../hooks/useReader';
import { Button, Callout, ChipGroup, Field, SelectField } from '../../common';
import { ConditionCard } from '../conditions/ConditionCard';
import { useEditorState } from '../editor/editor-context';
import { useItemActions } from '../editor/useItemActions';
import { FormCard } from './FormCard';
import { ItemForm, useItemField, useItemId, useItemProblem } from './ItemForm';
import { WordingInput } from './WordingInput';

function TitleInput() {
  const { t } = useTranslation();
  const [title, change] = useItemField('title');
  const sectionId = useItemId();
  const { addPoint } = useItemActions();
  const [isNew] = useState(() => hasNoText(title));
  return (
    <WordingInput
      label={t('templates.field.title')}
      placeholder={t('templates.hint.title')}
      autoFocus={isNew}
      value={title}
      onChange={change}
      onSubmitEditing={() => isNew && addPoint(sectionId)}
      testID="section-title-field"
    />
  );
}

function CountPointInput({ value, onChange }: { value?: string; onChange: (pointId: string) => void }) {
  const { t, languages } = useReader();
  const sections = useEditorState(({ settled }) => settled.sections);
  const options = countPointsFor(sections, useItemId())
    .map(({ id, label }) => ({ value: id, label: localize(label, languages) || t('templates.unnamedPoint') }))
    .reverse();
  const warning = useItemProblem('countMayBeZero');
  return (
    <>
      <SelectField
        label={t('templates.column.countFrom')}
        hint={t('templates.hint.countFrom')}
        error={useItemProblem('countPoint')}
        emptyTitle={t('templates.noCountPoint')}
        options={options}
        value={value}
        onChange={onChange}
        testID="section-count-field"
      />
      {!!warning && <Callout tone="warning" message={warning} />}
    </>
  );
}

function RepeatInput() {
  const { t } = useTranslation();
  const [repeat, change] = useItemField('repeat');
  const choice = repeatChoiceOf({ repeat });
  const label = t('templates.field.repeat');
  return (
    <>
      <Field label={label} hint={repeat && t('templates.hint.repeat')}>
        <ChipGroup
          label={label}
          options={REPEAT_CHOICES.map((value) => ({
            value,
            label: t(`templates.repeat.${value}`),
          }))}
          value={choice}
          onChange={(next) => change(repeatFor(next, repeat))}
          testID="section-repeat"
        />
      </Field>
      {repeat && choice === 'counted' && (
        <CountPointInput
          value={repeat.countFrom}
          onChange={(countFrom) => change({ ...repeat, countFrom })}
        />
      )}
      {repeat?.kind === 'manual' && (
        <WordingInput
          label={t('templates.column.itemLabel')}
          placeholder={t('instance.item')}
          value={repeat.itemLabel}
          onChange={(itemLabel) => change({ ...repeat, itemLabel })}
          testID="section-item-field"
        />
      )}
    </>
  );
}

export const SectionForm = memo(function SectionForm({ sectionId }: { sectionId: string }) {
  const { t } = useTranslation();
  const { addPoint } = useItemActions();
  const item = { kind: 'section', id: sectionId } as const;
  return (
    <ItemForm item={item}>
      <FormCard>
        <TitleInput />
        <RepeatInput />
      </FormCard>
      <ConditionCard owner={item} />
      <Button
        variant="tint"
        icon="plus"
        label={t('templates.addPoint')}
        onPress={() => addPoint(sectionId)}
        testID="section-add-point"
      />
    </ItemForm>
  );
});

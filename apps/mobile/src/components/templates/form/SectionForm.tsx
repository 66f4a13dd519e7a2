import { hasNoText, REPEAT_KINDS } from '@loadgate/shared';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChipGroup, Field } from '../../common';
import { ConditionCard } from '../conditions/ConditionCard';
import { useItemActions } from '../editor/useItemActions';
import { FormCard } from './FormCard';
import { ItemForm, useItemField, useItemId } from './ItemForm';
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

function RepeatInput() {
  const { t } = useTranslation();
  const [repeat, change] = useItemField('repeat');
  const label = t('templates.field.repeat');
  return (
    <>
      <Field label={label} hint={repeat && t('templates.hint.repeat')}>
        <ChipGroup
          label={label}
          options={(['none', ...REPEAT_KINDS] as const).map((value) => ({
            value,
            label: t(`templates.repeat.${value}`),
          }))}
          value={repeat?.kind ?? 'none'}
          onChange={(kind) => change(kind === 'none' ? undefined : { ...repeat, kind })}
          testID="section-repeat"
        />
      </Field>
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

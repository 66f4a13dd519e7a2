import { changeSection, hasNoText, REPEAT_KINDS, type Section } from '@loadgate/shared';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChipGroup, Field } from '../../common';
import { ConditionCard } from '../conditions/ConditionCard';
import { useEditor, useEditorState } from '../editor/editor-context';
import { useItemActions } from '../editor/useItemActions';
import { FormCard } from './FormCard';
import { WordingInput } from './WordingInput';

interface PartProps {
  sectionId: string;
}

function useSectionField<Name extends 'title' | 'repeat' | 'condition'>(sectionId: string, name: Name) {
  const editor = useEditor();
  const value = useEditorState(({ content }) => content.sections.find(({ id }) => id === sectionId)?.[name]);
  const change = (next: Section[Name] | undefined, typed?: string) =>
    editor.editSections(
      (sections) => changeSection(sections, sectionId, { [name]: next }),
      typed === undefined ? undefined : `${sectionId}|${name}|${typed}`,
    );
  return [value, change] as const;
}

function TitleInput({ sectionId }: PartProps) {
  const { t } = useTranslation();
  const [title, change] = useSectionField(sectionId, 'title');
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

function RepeatInput({ sectionId }: PartProps) {
  const { t } = useTranslation();
  const [repeat, change] = useSectionField(sectionId, 'repeat');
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
          onChange={(itemLabel, language) => change({ ...repeat, itemLabel }, language)}
          testID="section-item-field"
        />
      )}
    </>
  );
}

function SectionCondition({ sectionId }: PartProps) {
  const [condition, change] = useSectionField(sectionId, 'condition');
  return <ConditionCard owner={{ kind: 'section', id: sectionId }} condition={condition} onChange={change} />;
}

export const SectionForm = memo(function SectionForm({ sectionId }: PartProps) {
  const { t } = useTranslation();
  const { addPoint } = useItemActions();
  return (
    <>
      <FormCard>
        <TitleInput sectionId={sectionId} />
        <RepeatInput sectionId={sectionId} />
      </FormCard>
      <SectionCondition sectionId={sectionId} />
      <Button
        variant="tint"
        icon="plus"
        label={t('templates.addPoint')}
        onPress={() => addPoint(sectionId)}
        testID="section-add-point"
      />
    </>
  );
});

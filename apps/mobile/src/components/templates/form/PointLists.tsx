import { type ChoiceOption, choiceOptions, movedItem, newLocalId, patched } from '@loadgate/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../theme';
import { Chip, Field, IconButton, Menu, Row, Stack } from '../../common';
import { useEditorState } from '../editor/editor-context';
import { AddButton } from './AddButton';
import { useItemField, useItemProblem } from './ItemForm';
import { WordingInput } from './WordingInput';

const MOST_OPTIONS = 200;
const MOST_COMMENTS = 30;

const replaced = <Item,>(items: readonly Item[], index: number, item: Item) =>
  items.map((other, at) => (at === index ? item : other));
const without = <Item,>(items: readonly Item[], index: number) => items.filter((_, at) => at !== index);

export const newOption = (): ChoiceOption => ({ id: newLocalId(), label: {} });

export function OptionList() {
  const { t } = useTranslation();
  const [stored, change] = useItemField('options');
  const language = useEditorState((state) => state.language);
  const error = useItemProblem('noOptions', 'emptyOption', 'duplicateOption', 'alwaysFails');
  const [addedId, setAddedId] = useState<string>();
  // A plain option becomes a text in the language being edited, under the same id.
  const options = choiceOptions({ options: stored }).map((option, index) =>
    typeof stored?.[index] === 'string' ? { ...option, label: { [language]: option.id } } : option,
  );

  function add() {
    const option = newOption();
    setAddedId(option.id);
    change([...options, option]);
  }

  return (
    <Field
      label={t('templates.field.options')}
      hint={t('templates.hint.options')}
      error={error}
      testID="point-options"
    >
      {options.map((option, index) => {
        const name = t('templates.option', { number: index + 1 });
        return (
          <Row key={`${option.id}|${index}`} gap="xs" style={styles.entry} testID="option-row">
            <Stack grow>
              <WordingInput
                hideLabel
                label={name}
                placeholder={name}
                autoFocus={option.id === addedId}
                value={option.label}
                onChange={(label) => change(replaced(options, index, { ...option, label }))}
                testID="option-label"
              />
            </Stack>
            <Chip
              label={t('verdict.nok')}
              tone="nok"
              icon={option.nok ? 'checkbox-marked' : 'checkbox-blank-outline'}
              selected={option.nok === true}
              onPress={() =>
                change(replaced(options, index, patched(option, { nok: !option.nok || undefined })))
              }
              testID="option-nok"
            />
            <Menu
              label={t('templates.actionsFor', { name })}
              testID="option-menu"
              items={[
                index > 0 && {
                  label: t('templates.moveUp'),
                  icon: 'arrow-up',
                  onPress: () => change(movedItem(options, index, index - 1)),
                },
                index < options.length - 1 && {
                  label: t('templates.moveDown'),
                  icon: 'arrow-down',
                  onPress: () => change(movedItem(options, index, index + 1)),
                },
                {
                  label: t('ui.delete'),
                  icon: 'trash-can-outline',
                  destructive: true,
                  onPress: () => change(without(options, index)),
                },
              ]}
            />
          </Row>
        );
      })}
      <AddButton
        label={t('templates.addOption')}
        disabled={options.length >= MOST_OPTIONS}
        onPress={add}
        testID="add-option"
      />
    </Field>
  );
}

export function CommentList() {
  const { t } = useTranslation();
  const [comments = [], change] = useItemField('nokComments');
  const [adding, setAdding] = useState(false);
  function add() {
    setAdding(true);
    change([...comments, {}]);
  }
  return (
    <Field label={t('templates.field.nokComments')} hint={t('templates.hint.nokComments')}>
      {comments.map((comment, index) => {
        const name = t('templates.comment', { number: index + 1 });
        return (
          <Row key={index} gap="xs" style={styles.entry}>
            <Stack grow>
              <WordingInput
                hideLabel
                label={name}
                autoFocus={adding}
                value={comment}
                onChange={(text) => change(replaced(comments, index, text))}
                testID="nok-comment-field"
              />
            </Stack>
            <IconButton
              icon="close"
              label={t('templates.remove', { name })}
              onPress={() => change(without(comments, index))}
            />
          </Row>
        );
      })}
      <AddButton
        label={t('templates.addComment')}
        disabled={comments.length >= MOST_COMMENTS}
        onPress={add}
        testID="add-comment"
      />
    </Field>
  );
}

const styles = StyleSheet.create({ entry: { marginBottom: space.xs } });

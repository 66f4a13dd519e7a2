import { allowsNotApplicable, localize, optionsOf } from '@loadgate/shared';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { MultiSelectField, Row, SelectField, type IconName } from '../common';
import { toggled } from '../common/Chip';
import { useChecklistTools } from '../inspection/checklist/checklist-context';
import { AnswerButton, VerdictButton } from '../inspection/points/AnswerButton';
import { OrNotApplicable } from '../inspection/points/OrNotApplicable';
import { AnswerFeedback } from '../inspection/points/AnswerFeedback';
import { PointSwitch } from '../templates/form/PointInputs';
import { newOption, OptionList } from '../templates/form/PointLists';
import type { AnswerInputProps, PointView } from './point-view';

const MOST_BUTTONS = 8;

function markFor(multiple: boolean | undefined, chosen: boolean): IconName {
  if (multiple) return chosen ? 'checkbox-marked' : 'checkbox-blank-outline';
  return chosen ? 'radiobox-marked' : 'radiobox-blank';
}

function ChoiceAnswer({ check, given, title }: AnswerInputProps<'choice'>) {
  const { reader, change, answer } = useChecklistTools();
  const { multiple } = check.point;
  const options = optionsOf(check.point).map(({ id, label, nok }) => ({
    value: id,
    label: localize(label, reader.languages),
    nok,
  }));
  const chosen = options.map(({ value }) => value).filter((id) => [given.value].flat().includes(id));
  const chooseSeveral = (value: string[]) => change(check, { value });

  if (options.length > MOST_BUTTONS) {
    const field = { label: title, hideLabel: true, size: 'glove', options, testID: 'answer-input' } as const;
    return (
      <OrNotApplicable check={check}>
        {multiple ? (
          <MultiSelectField {...field} value={chosen} onChange={chooseSeveral} />
        ) : (
          <SelectField {...field} value={chosen[0]} onChange={(id) => answer(check, id)} />
        )}
      </OrNotApplicable>
    );
  }
  return (
    <Row wrap align="stretch" role={multiple ? 'group' : 'radiogroup'} aria-label={title}>
      {options.map(({ value, label, nok }) => {
        const isChosen = chosen.includes(value);
        return (
          <AnswerButton
            key={value}
            label={label}
            tone={nok ? 'nok' : 'primary'}
            icon={markFor(multiple, isChosen)}
            role={multiple ? 'checkbox' : 'radio'}
            chosen={isChosen}
            onPress={() => (multiple ? chooseSeveral(toggled(chosen, value)) : answer(check, value))}
            style={styles.option}
            testID={`answer-option-${value}`}
          />
        );
      })}
      {allowsNotApplicable(check.point) && (
        <VerdictButton narrow check={check} verdict="na" chosen={check.verdict === 'na'} />
      )}
    </Row>
  );
}

const ChoiceSettings = () => (
  <>
    <OptionList />
    <PointSwitch field="multiple" />
  </>
);

export const choiceView: PointView<'choice'> = {
  icon: 'format-list-bulleted',
  Input: ChoiceAnswer,
  Feedback: AnswerFeedback,
  answeredByVerdict: false,
  Settings: ChoiceSettings,
  startingSettings: ({ options }) => (options?.length ? {} : { options: [newOption(), newOption()] }),
  ReportDetail: null,
};

const styles = StyleSheet.create({
  option: { flexGrow: 1, maxWidth: '100%', gap: space.sm, paddingHorizontal: space.md },
});

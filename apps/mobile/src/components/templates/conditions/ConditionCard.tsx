import {
  type ConditionRule,
  conditionSentence,
  placeName,
  RULE_SUBJECTS,
  rulesOf,
  sectionOfPoint,
  templatePlaces,
} from '@loadgate/shared';
import { useState } from 'react';
import { useReader } from '../../../hooks/useReader';
import { makeStyles, radius, space } from '../../../theme';
import { Callout, IconButton, type Option, OptionSheet, Row, SelectField, Stack, Text } from '../../common';
import { useEditor, useEditorState, useProblemText, useSettledPoints } from '../editor/editor-context';
import type { ItemSelection } from '../editor/editor-store';
import { AddButton } from '../form/AddButton';
import { FormCard } from '../form/FormCard';
import { useItemField } from '../form/ItemForm';
import { AnswerRuleFields } from './AnswerRuleFields';
import { FactRuleFields } from './FactRuleFields';
import { answerRule, FACT_TOPICS, factRule, fieldRule } from './rule-starts';
import { Either } from './RuleParts';
import { FieldRuleFields, fieldOptions } from './FieldRuleFields';
import { useOwnFields } from '../../own-fields/useOwnFields';

const MOST_RULES = 20;
const FAULTS = [
  'deletedPoint',
  'laterPoint',
  'wrongPointType',
  'deletedOption',
  'missingOwnField',
  'impossibleVerdict',
  'emptyRule',
  'unreadableRule',
  'neverApplies',
] as const;

/** When a point or section is shown: built from menus, and read back as a sentence. */
export function ConditionCard({ owner }: { owner: ItemSelection }) {
  const [condition, onChange] = useItemField('condition');
  const reader = useReader();
  const { t } = reader;
  const styles = useStyles();
  const editor = useEditor();
  const points = useSettledPoints();
  const ownFields = useOwnFields();
  const problem = useProblemText(owner.id, ...FAULTS);
  const section = useEditorState(({ settled: { sections } }) =>
    owner.kind === 'point' ? sectionOfPoint(sections, owner.id) : sections.find(({ id }) => id === owner.id),
  );
  const [adding, setAdding] = useState<'topic' | 'point' | 'field' | null>(null);
  const { match = 'all', rules = [] } = condition ?? {};
  const perUnit = section?.repeat !== undefined && section.repeat.kind !== 'manual';

  const setRules = (next: ConditionRule[]) => onChange(next.length > 0 ? { match, rules: next } : undefined);
  const setRule = (index: number) => (rule: ConditionRule) =>
    setRules(rules.map((other, at) => (at === index ? rule : other)));

  /** Nearest first, since a condition usually reads the point just above. */
  function earlierPoints(): Option[] {
    const places = templatePlaces(editor.store.getState().content.sections);
    const end = places.findIndex(
      (place) => (owner.kind === 'point' ? place.point : place.section)?.id === owner.id,
    );
    return places
      .slice(0, end)
      .reverse()
      .flatMap((place) =>
        place.point && rulesOf(place.point).readBy.length > 0
          ? {
              value: place.point.id,
              label: placeName(place, reader),
              detail: placeName({ section: place.section }, reader),
            }
          : [],
      );
  }

  function readPoint(pointId: string, take: (rule: ConditionRule) => void) {
    const point = points.get(pointId);
    if (point) take(answerRule(point));
  }

  function add(rule: ConditionRule) {
    setRules([...rules, rule]);
    setAdding(null);
  }

  function fieldsOf(rule: ConditionRule, index: number) {
    if (rule.kind === 'field')
      return <FieldRuleFields rule={rule} onChange={setRule(index)} perUnit={perUnit} />;
    if (!('pointId' in rule)) {
      const subjects = RULE_SUBJECTS.filter((subject) => perUnit || subject !== 'unit');
      return <FactRuleFields rule={rule} onChange={setRule(index)} subjects={subjects} />;
    }
    const source = points.get(rule.pointId);
    return (
      <>
        <SelectField
          hideLabel
          label={t('templates.rule.answer')}
          options={earlierPoints()}
          value={rule.pointId}
          valueLabel={
            source && section
              ? placeName({ section, point: source }, reader)
              : t('templates.sentence.deletedPoint')
          }
          onChange={(pointId) => pointId !== rule.pointId && readPoint(pointId, setRule(index))}
          testID="rule-point"
        />
        {source && <AnswerRuleFields rule={rule} onChange={setRule(index)} source={source} />}
      </>
    );
  }

  return (
    <FormCard title={t('templates.field.condition')}>
      <Text testID="condition-sentence" color={rules.length > 0 ? 'primary' : 'muted'}>
        {conditionSentence(condition, points, reader, ownFields)}
      </Text>
      {owner.kind === 'point' && section?.condition && (
        <Text variant="meta" color="muted">
          {t('templates.sectionCondition', {
            sentence: conditionSentence(section.condition, points, reader, ownFields),
          })}
        </Text>
      )}
      {rules.length > 1 && (
        <Either
          label={t('templates.field.condition')}
          yes={t('templates.rule.all')}
          no={t('templates.rule.any')}
          value={match === 'all'}
          onChange={(all) => onChange({ rules, match: all ? 'all' : 'any' })}
          testID="match-all"
        />
      )}
      {rules.map((rule, index) => {
        const name = t(`templates.rule.${'pointId' in rule ? 'answer' : rule.kind}`);
        return (
          <Stack key={index} gap="sm" style={styles.rule} testID="rule">
            <Row justify="space-between">
              <Text variant="label" style={styles.name}>
                {name}
              </Text>
              <IconButton
                icon="close"
                label={t('templates.remove', { name })}
                onPress={() => setRules(rules.filter((_, at) => at !== index))}
                testID="remove-rule"
              />
            </Row>
            {fieldsOf(rule, index)}
          </Stack>
        );
      })}
      {!!problem && <Callout tone="warning" message={problem} testID="condition-problem" />}
      <AddButton
        label={t('templates.addCondition')}
        disabled={rules.length >= MOST_RULES}
        onPress={() => setAdding('topic')}
        testID="add-condition"
      />
      {adding === 'field' && (
        <OptionSheet
          title={t('templates.rule.field')}
          options={fieldOptions(ownFields, reader)}
          emptyTitle={t('ownFields.noneForRule')}
          selected={[]}
          onClose={() => setAdding(null)}
          onPick={({ value }) => {
            const field = ownFields.find(({ id }) => id === value);
            if (field) add(fieldRule(field, perUnit));
          }}
        />
      )}
      {adding && adding !== 'field' && (
        <OptionSheet
          key={adding}
          title={t(adding === 'topic' ? 'templates.rule.dependsOn' : 'templates.rule.answer')}
          options={
            adding === 'point'
              ? earlierPoints()
              : ([...FACT_TOPICS, 'field', 'answer'] as const).map((value) => ({
                  value,
                  label: t(`templates.rule.${value}`),
                }))
          }
          emptyTitle={t('templates.rule.noEarlierPoint')}
          selected={[]}
          onClose={() => setAdding(null)}
          onPick={({ value }) => {
            const topic = FACT_TOPICS.find((known) => known === value);
            if (adding === 'point') readPoint(value, add);
            else if (topic) add(factRule(topic, perUnit ? 'unit' : 'combination'));
            else setAdding(value === 'field' ? 'field' : 'point');
          }}
        />
      )}
    </FormCard>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  rule: {
    padding: space.md,
    paddingTop: 0,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  name: { flexShrink: 1 },
}));

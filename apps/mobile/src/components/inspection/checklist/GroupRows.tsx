import {
  addRepeat,
  compartmentLoadText,
  instanceText,
  LIMITS,
  localize,
  removeRepeat,
  signatureIdOf,
  takesAnswer,
  type CheckGroup,
  type Section,
} from '@loadgate/shared';
import { StyleSheet } from 'react-native';
import { space } from '../../../theme';
import { Badge, Button, confirm, IconButton, Row, Text } from '../../common';
import { useChecklistState, useChecklistTools, useInspectionMedia } from './checklist-context';

export function GroupHeading({ group, removable }: { group: CheckGroup; removable: boolean }) {
  const { reader } = useChecklistTools();
  const { section, instance } = group;
  const checks = group.checks.filter(({ point }) => takesAnswer(point));
  const load = useChecklistState(({ facts }) => compartmentLoadText(facts, instance, reader));
  const done = useChecklistState(
    (state) => checks.filter(({ key }) => state.checks.get(key)?.problems.length === 0).length,
  );
  return (
    <Row style={styles.heading} testID={`section-${group.key}`}>
      <Row grow wrap>
        <Text variant="section" role="heading" aria-level={2} style={styles.title}>
          {localize(section.title, reader.languages)}
        </Text>
        {instance && <Badge tone="primary" label={instanceText(instance, reader)} />}
        {!!load && <Badge label={load} testID="compartment-load" />}
      </Row>
      {checks.length > 0 && (
        <Text variant="label" color={done === checks.length ? 'ok' : 'muted'}>
          {`${done}/${checks.length}`}
        </Text>
      )}
      {removable && <RemoveRepeatButton group={group} />}
    </Row>
  );
}

function RemoveRepeatButton({ group: { key, section, instance } }: { group: CheckGroup }) {
  const { reader, store, answerTo, form } = useChecklistTools();
  const media = useInspectionMedia();
  if (!instance?.number) return null;
  const { number } = instance;
  const { t } = reader;
  const name = instanceText(instance, reader);

  const remove = async () => {
    const question = {
      title: t('checklist.repeat.removeQuestion', { name }),
      message: t('checklist.repeat.removeWarning'),
    };
    if (!(await confirm({ ...question, confirmLabel: t('checklist.remove'), destructive: true }))) return;
    const checks = store.getState().evaluation.groups.find((group) => group.key === key)?.checks ?? [];
    const mediaIds = checks.flatMap((check) => [signatureIdOf(check) ?? [], answerTo(check).photoIds].flat());
    form.replaceAll(removeRepeat(section, form.all(), number));
    mediaIds.forEach((id) => media.discard(id));
  };
  return (
    <IconButton
      icon="trash-can-outline"
      label={t('checklist.repeat.remove', { name })}
      onPress={remove}
      testID="remove-repeat"
    />
  );
}

export function AddRepeatButton({ section, count }: { section: Section; count: number }) {
  const { reader, form } = useChecklistTools();
  const next = count + 1;
  const name = instanceText(
    { key: String(next), kind: 'manual', number: next, itemLabel: section.repeat?.itemLabel },
    reader,
  );
  const full = next > LIMITS.sectionRepeats;
  return (
    <Button
      variant="outline"
      size="glove"
      icon="plus"
      label={
        full
          ? reader.t('checklist.repeat.full', { most: LIMITS.sectionRepeats })
          : reader.t('checklist.repeat.add', { name })
      }
      disabled={full}
      onPress={() => form.replaceAll(addRepeat(section, form.all()))}
      testID={`add-repeat-${section.id}`}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.sm, minHeight: 36 },
  title: { flexShrink: 1 },
});

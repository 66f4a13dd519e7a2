import { localize, type Point, type Section, repeatChoiceOf, takesAnswer } from '@loadgate/shared';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReader } from '../../../hooks/useReader';
import { makeStyles, space, target } from '../../../theme';
import { Icon, type IconName, Menu, Row, Stack, Text, Touchable } from '../../common';
import { viewOf } from '../../points/point-views';
import { useEditor, useEditorState } from '../editor/editor-context';
import type { Selection } from '../editor/editor-store';
import { useItemActions } from '../editor/useItemActions';

interface SelectableProps {
  item: Selection;
  heading?: boolean;
  children: ReactNode;
  name: string;
}

function Selectable({ item, heading, children, name }: SelectableProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const editor = useEditor();
  const { menuOf } = useItemActions();
  const idOf = (selection: Selection | null) => selection && ('id' in selection ? selection.id : '');
  const selected = useEditorState(
    ({ selection }) => selection?.kind === item.kind && idOf(selection) === idOf(item),
  );
  return (
    <Row gap="none" style={[styles.row, heading && styles.heading, selected && styles.selected]}>
      <Touchable
        aria-current={selected}
        onPress={() => editor.select(item)}
        style={styles.body}
        testID={`outline-${item.kind}`}
      >
        {children}
      </Touchable>
      {item.kind !== 'settings' && (
        <Menu items={menuOf(item)} label={t('templates.actionsFor', { name })} testID={`${item.kind}-menu`} />
      )}
    </Row>
  );
}

function Marks({
  critical,
  notes,
  faulty,
}: {
  critical?: boolean;
  notes: (string | false | undefined)[];
  faulty: boolean;
}) {
  const { t } = useTranslation();
  const alarms = [faulty && t('templates.needsFixing'), critical && t('finding.critical')]
    .filter(Boolean)
    .join(' · ');
  const rest = notes.filter(Boolean).join(' · ');
  if (!alarms && !rest) return null;
  return (
    <Text variant="meta" color="muted">
      <Text variant="meta" color={faulty ? 'warning' : 'nok'} bold>
        {alarms}
      </Text>
      {alarms && rest ? ` · ${rest}` : rest}
    </Text>
  );
}

function useWording() {
  const { languages } = useReader();
  return [useEditorState(({ language }) => language), ...languages];
}

export const SectionItem = memo(function SectionItem({
  section,
  faulty,
}: {
  section: Section;
  faulty: boolean;
}) {
  const { t } = useTranslation();
  const name = localize(section.title, useWording()) || t('templates.unnamedSection');
  const notes = [
    t('templates.pointCount', { count: section.points.filter(takesAnswer).length }),
    section.repeat && t(`templates.repeat.${repeatChoiceOf(section)}`),
    section.condition && t('templates.conditional'),
  ];
  return (
    <Selectable heading item={{ kind: 'section', id: section.id }} name={name}>
      <Stack grow gap="none">
        <Text variant="cardTitle" numberOfLines={2}>
          {name}
        </Text>
        <Marks faulty={faulty} notes={notes} />
      </Stack>
    </Selectable>
  );
});

export const PointItem = memo(function PointItem({ point, faulty }: { point: Point; faulty: boolean }) {
  const { t } = useTranslation();
  const label = localize(point.label, useWording());
  const name = label || t('templates.unnamedPoint');
  return (
    <Selectable item={{ kind: 'point', id: point.id }} name={name}>
      <Icon name={faulty ? 'alert' : viewOf(point).icon} size={20} color={faulty ? 'warning' : 'muted'} />
      <Stack grow gap="none">
        <Text color={label ? 'text' : 'muted'} numberOfLines={2}>
          {name}
        </Text>
        <Marks
          faulty={faulty}
          critical={point.critical && takesAnswer(point)}
          notes={[point.condition && t('templates.conditional')]}
        />
      </Stack>
    </Selectable>
  );
});

export function SettingsItem() {
  const name = useTranslation().t('templates.settings');
  return (
    <Selectable item={{ kind: 'settings' }} name={name}>
      <Icon name="tune-variant" size={20} color="muted" />
      <Text variant="label">{name}</Text>
    </Selectable>
  );
}

export function AddItem({
  label,
  icon = 'plus',
  onPress,
  testID,
}: {
  label: string;
  icon?: IconName;
  onPress: () => void;
  testID: string;
}) {
  const styles = useStyles();
  return (
    <Row style={styles.row}>
      <Touchable onPress={() => onPress()} style={styles.body} testID={testID}>
        <Icon name={icon} size={20} color="primary" />
        <Text variant="label" color="primary">
          {label}
        </Text>
      </Touchable>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  row: { borderStartWidth: 4, borderStartColor: 'transparent' },
  heading: { backgroundColor: colors.page },
  selected: { backgroundColor: tones.primary.tint, borderStartColor: tones.primary.text },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: target.control,
    paddingVertical: space.sm,
    paddingStart: space.md,
  },
}));

import { findPoint, hazardClassText, truckFacts, fieldsUsedBy } from '@loadgate/shared';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { useStore } from 'zustand';
import { useToday } from '../../../stores';
import { makeStyles, space } from '../../../theme';
import { Icon, IconButton, Row, Stack, Text, Touchable } from '../../common';
import { useChecklist, type Checklist } from '../../inspection/checklist/useChecklist';
import { ControlPoints } from '../../inspection/ControlPoints';
import { useScratchMedia } from '../../inspection/useScratchMedia';
import { useEditor, useEditorState } from '../editor/editor-context';
import { SampleTruckSheet } from './SampleTruckSheet';
import { useOwnFields } from '../../own-fields/useOwnFields';

const StepTwo = memo(ControlPoints);
/** The preview follows the outline a moment later, so that a keystroke never waits for both. */
const AFTER_OUTLINE_MS = 150;

/** Without it, a point that is missing from the preview looks like a fault. */
function NotShownNotice({ pointId, checklist }: { pointId: string; checklist: Checklist }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const shown = useStore(checklist.store, ({ evaluation }) =>
    evaluation.checks.some(({ point }) => point.id === pointId),
  );
  if (shown) return null;
  return (
    <Row style={styles.notice} testID="not-in-preview">
      <Icon name="eye-off-outline" size={20} color="warning" />
      <Stack grow>
        <Text variant="meta">{t('templates.preview.notShown')}</Text>
      </Stack>
    </Row>
  );
}

/** The inspector's own Step 2, for a sample truck. Its answers go nowhere. */
export const PreviewPane = memo(function PreviewPane() {
  const { t } = useTranslation();
  const styles = useStyles();
  const editor = useEditor();
  const media = useScratchMedia();
  const today = useToday();
  const truck = useEditorState((state) => state.truck);
  const [sections] = useDebounce(
    useEditorState(({ settled }) => settled.sections),
    AFTER_OUTLINE_MS,
  );
  const selection = useDeferredValue(useEditorState((state) => state.selection));
  const [choosing, setChoosing] = useState(false);

  const template = useMemo(() => ({ sections }), [sections]);
  const definitions = useOwnFields();
  const ownFields = useMemo(() => fieldsUsedBy(sections, definitions), [sections, definitions]);
  const facts = useMemo(() => truckFacts(truck, ownFields), [truck, ownFields]);
  const checklist = useChecklist({ template, facts, evaluatedOn: today, defaultAnswers: [] });
  const focusId =
    selection?.kind === 'section'
      ? sections.find(({ id }) => id === selection.id)?.points[0]?.id
      : selection?.kind === 'point' && findPoint(sections, selection.id)?.id;
  const focus = useMemo(() => (focusId ? { key: focusId } : undefined), [focusId]);

  const units = [truck.vehicle, truck.trailer].flatMap((unit) => (unit ? t(`vehicleType.${unit.type}`) : []));
  const fleet = t(truck.ownFleet ? 'templates.rule.ownFleet' : 'templates.rule.partner');
  return (
    <View style={styles.pane} testID="preview">
      <Row gap="none" style={styles.bar}>
        <Touchable onPress={() => setChoosing(true)} style={styles.truck} testID="sample-truck">
          <Icon name="truck-outline" color="primary" />
          <Stack grow gap="none">
            <Text variant="label">{t('templates.preview.title')}</Text>
            <Text variant="meta" color="muted">
              {[units.join(' + '), hazardClassText(truck.hazardClass, { t }), fleet].join(' · ')}
            </Text>
          </Stack>
          <Icon name="chevron-down" color="muted" />
        </Touchable>
        <IconButton
          icon="restore"
          label={t('templates.preview.clear')}
          onPress={() => checklist.form.replaceAll([])}
          testID="clear-preview"
        />
      </Row>
      {!!focusId && <NotShownNotice pointId={focusId} checklist={checklist} />}
      <StepTwo showResult checklist={checklist} media={media} focus={focus} />
      {choosing && (
        <SampleTruckSheet
          truck={truck}
          ownFields={ownFields}
          onChange={(next) => editor.store.setState({ truck: next })}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
});

const useStyles = makeStyles(({ colors, tones }) => ({
  notice: { paddingHorizontal: space.lg, paddingVertical: space.sm, backgroundColor: tones.warning.tint },
  pane: { flex: 1 },
  bar: {
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    paddingEnd: space.xs,
  },
  truck: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
}));

import { Canvas, createPicture, Group, Image, Picture } from '@shopify/react-native-skia';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '../../../theme';
import { Button, Card, Row, Stack, Text, TextField } from '../../common';
import { DrawingSurface } from '../DrawingSurface';
import type { Position } from '../geometry';
import { AnnotationToolbar } from './AnnotationToolbar';
import { labelUnder, markNear } from './find-mark';
import {
  addMark,
  isDeliberate,
  NO_MARKS,
  redoMark,
  removeMark,
  undoMark,
  withLabel,
  type LabelMark,
  type LineMark,
  type Mark,
  type MarkHistory,
  type Tool,
} from './marks';
import type { Drawable } from './open-drawable';
import { paintMarks } from './paint-marks';

const MAX_LABEL_LENGTH = 80;

interface AnnotationEditorProps {
  drawable: Drawable;
  history: MarkHistory;
  onHistory: (change: (history: MarkHistory) => MarkHistory) => void;
  /** The label being typed. */
  label: LabelMark | undefined;
  onLabel: (label: LabelMark | undefined) => void;
}

export function AnnotationEditor({ drawable, history, onHistory, label, onLabel }: AnnotationEditorProps) {
  const { t } = useTranslation();
  const { image, size } = drawable;
  const [tool, setTool] = useState<Tool>('arrow');
  const [line, setLine] = useState<LineMark>();
  // Gesture events can outrun rendering, so the trail is not read back from state.
  const trail = useRef<Position[]>([]);

  const unfinished = useMemo(() => (line ? [line] : withLabel(NO_MARKS, label).marks), [line, label]);
  const finishedPicture = useMarksPicture(history.marks, drawable);
  const unfinishedPicture = useMarksPicture(unfinished, drawable);

  const follow = (position: Position) => {
    trail.current = [...trail.current, position];
    if (tool === 'eraser') return;
    if (tool !== 'label') setLine({ tool, trail: trail.current });
    else if (label) onLabel({ ...label, at: position });
  };
  const remove = (mark: Mark | undefined) => mark && onHistory((before) => removeMark(before, mark));
  /** A tap on a finished label opens it again, to be reworded or moved. */
  const placeLabel = (at: Position) => {
    const reopened = label ? undefined : labelUnder(history.marks, at, size);
    remove(reopened);
    onLabel(reopened ?? { tool: 'label', at, text: label?.text ?? '' });
  };
  const lift = () => {
    const drawn = trail.current;
    const at = drawn.at(-1);
    trail.current = [];
    setLine(undefined);
    if (!at) return;
    if (tool === 'eraser') remove(markNear(history.marks, at, size));
    else if (tool === 'label') placeLabel(at);
    else if (isDeliberate({ tool, trail: drawn }, size))
      onHistory((before) => addMark(before, { tool, trail: drawn }));
  };
  const finishLabel = () => {
    onHistory((before) => withLabel(before, label));
    onLabel(undefined);
  };

  return (
    <>
      <DrawingSurface
        area={size}
        label={t('media.annotate.canvas')}
        testID="annotator-canvas"
        onBegin={follow}
        onMove={follow}
        onFinish={lift}
      >
        {(scale) => (
          <Canvas style={styles.fill}>
            <Group transform={[{ scale }]}>
              <Image image={image} x={0} y={0} width={size.width} height={size.height} />
              <Picture picture={finishedPicture} />
              <Picture picture={unfinishedPicture} />
            </Group>
          </Canvas>
        )}
      </DrawingSurface>
      <View style={styles.controls}>
        {label ? (
          <Card>
            <Row align="flex-end">
              <Stack grow>
                <TextField
                  autoFocus
                  label={t('media.annotate.labelText')}
                  value={label.text}
                  maxLength={MAX_LABEL_LENGTH}
                  enterKeyHint="done"
                  onChangeText={(text) => onLabel({ ...label, text })}
                  onSubmitEditing={finishLabel}
                  testID="annotator-label-text"
                />
              </Stack>
              <Button label={t('ui.done')} onPress={finishLabel} testID="annotator-label-done" />
            </Row>
          </Card>
        ) : (
          <>
            <Text variant="meta" color="onSolid" align="center">
              {t(`media.annotate.hints.${tool}`)}
            </Text>
            <AnnotationToolbar
              tool={tool}
              onTool={setTool}
              onUndo={history.earlier.length > 0 ? () => onHistory(undoMark) : undefined}
              onRedo={history.later.length > 0 ? () => onHistory(redoMark) : undefined}
            />
          </>
        )}
      </View>
    </>
  );
}

function useMarksPicture(marks: readonly Mark[], { size, fonts }: Drawable) {
  return useMemo(
    () => createPicture((canvas) => paintMarks(canvas, marks, size, fonts), size),
    [marks, size, fonts],
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { width: '100%', maxWidth: 560, alignSelf: 'center', gap: space.sm, padding: space.sm },
});

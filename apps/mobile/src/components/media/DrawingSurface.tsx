import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clampInto, fitScale, type Position, type Size } from './geometry';

interface DrawingSurfaceProps {
  /** The size of what is drawn on. Positions are reported in these units, whatever the screen's size. */
  area: Size;
  label: string;
  testID: string;
  onBegin: (position: Position) => void;
  onMove: (position: Position) => void;
  onFinish?: () => void;
  children: (scale: number) => ReactNode;
}

/** Fits an area into the space that it is given, and follows one finger over it. */
export function DrawingSurface({
  area,
  label,
  testID,
  onBegin,
  onMove,
  onFinish,
  children,
}: DrawingSurfaceProps) {
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const scale = fitScale(area, frame);
  const inArea = ({ x, y }: Position) => clampInto({ x: x / scale, y: y / scale }, area);

  const pan = Gesture.Pan()
    .withTestId(testID)
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((event) => onBegin(inArea(event)))
    .onStart((event) => onMove(inArea(event)))
    .onUpdate((event) => onMove(inArea(event)))
    .onFinalize(() => onFinish?.());

  return (
    <View
      style={styles.frame}
      onLayout={(event) => setFrame(event.nativeEvent.layout)}
      testID={`${testID}-frame`}
    >
      {scale > 0 && (
        <GestureDetector gesture={pan}>
          <View
            accessible
            role="img"
            aria-label={label}
            collapsable={false}
            testID={testID}
            style={[styles.area, { width: area.width * scale, height: area.height * scale }]}
          >
            <View style={styles.drawing}>{children(scale)}</View>
          </View>
        </GestureDetector>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // Out of the flow, so that the area follows the frame's size and never props it open.
  area: { position: 'absolute' },
  drawing: { flex: 1, pointerEvents: 'none' },
});

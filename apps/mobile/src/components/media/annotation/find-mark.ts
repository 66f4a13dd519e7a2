import { distance, distanceToSegment, midpoint, type Position, type Size } from '../geometry';
import { lineWidthFor, type LabelMark, type Mark } from './marks';

// In line widths. A label's size is estimated from its letters.
const FINGER_REACH = 10;
const LETTER_WIDTH = 3.2;
const LABEL_HEIGHT = 10;

function distanceTo(mark: Mark, touch: Position, photo: Size): number {
  if (mark.tool === 'label') {
    const unit = lineWidthFor(photo);
    return Math.hypot(
      Math.max(0, Math.abs(touch.x - mark.at.x) - (mark.text.length * LETTER_WIDTH * unit) / 2),
      Math.max(0, Math.abs(touch.y - mark.at.y) - (LABEL_HEIGHT * unit) / 2),
    );
  }
  const { tool, trail } = mark;
  const [from, to] = [trail[0], trail.at(-1)];
  if (!from || !to) return Infinity;
  if (tool === 'arrow') return distanceToSegment(touch, from, to);
  if (tool === 'circle') return Math.abs(distance(touch, midpoint(from, to)) - distance(from, to) / 2);
  return Math.min(...trail.map((start, index) => distanceToSegment(touch, start, trail[index + 1] ?? start)));
}

/** The nearest within a gloved finger's reach, and of two as near, the one on top. */
export function markNear(marks: readonly Mark[], touch: Position, photo: Size): Mark | undefined {
  const distances = marks.map((mark) => distanceTo(mark, touch, photo));
  const least = Math.min(...distances);
  return least <= FINGER_REACH * lineWidthFor(photo) ? marks[distances.lastIndexOf(least)] : undefined;
}

export function labelUnder(marks: readonly Mark[], touch: Position, photo: Size): LabelMark | undefined {
  return marks
    .filter((mark) => mark.tool === 'label')
    .findLast((label) => distanceTo(label, touch, photo) === 0);
}

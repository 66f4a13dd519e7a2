import { distance, midpoint, pathPoint, smoothPath, type Position, type Size } from '../geometry';

export type LineTool = 'arrow' | 'circle' | 'freehand';
export type Tool = LineTool | 'label' | 'eraser';

export interface LineMark {
  tool: LineTool;
  /** The finger's trail, in the photo's own pixels. */
  trail: readonly Position[];
}

export interface LabelMark {
  tool: 'label';
  at: Position;
  text: string;
}

export type Mark = LineMark | LabelMark;

export interface MarkHistory {
  marks: readonly Mark[];
  /** The drawings that undo and redo lead to, the nearest last. */
  earlier: readonly (readonly Mark[])[];
  later: readonly (readonly Mark[])[];
}

/** Undo takes saved marks off one by one, as if they had just been drawn. */
export function historyOf(marks: readonly Mark[]): MarkHistory {
  return { marks, earlier: marks.map((_, count) => marks.slice(0, count)), later: [] };
}

export const NO_MARKS = historyOf([]);

function changeMarks(history: MarkHistory, marks: readonly Mark[]): MarkHistory {
  return { marks, earlier: [...history.earlier, history.marks], later: [] };
}

export function addMark(history: MarkHistory, mark: Mark): MarkHistory {
  return changeMarks(history, [...history.marks, mark]);
}

export function removeMark(history: MarkHistory, mark: Mark): MarkHistory {
  return changeMarks(
    history,
    history.marks.filter((other) => other !== mark),
  );
}

/** A blank label is no mark. */
export function withLabel(history: MarkHistory, label: LabelMark | undefined): MarkHistory {
  return label?.text.trim() ? addMark(history, { ...label, text: label.text.trim() }) : history;
}

export function undoMark({ marks, earlier, later }: MarkHistory): MarkHistory {
  return { marks: earlier.at(-1) ?? marks, earlier: earlier.slice(0, -1), later: [...later, marks] };
}

export function redoMark({ marks, earlier, later }: MarkHistory): MarkHistory {
  return { marks: later.at(-1) ?? marks, earlier: [...earlier, marks], later: later.slice(0, -1) };
}

/** Lines scale with the photo, so that they look the same on the tablet and in the PDF. */
export function lineWidthFor(photo: Size): number {
  return Math.max(photo.width, photo.height) / 130;
}

/** A mere touch leaves no mark. */
export function isDeliberate({ tool, trail }: LineMark, photo: Size): boolean {
  const [first] = trail;
  const reached = tool === 'freehand' ? trail : trail.slice(-1);
  return (
    first !== undefined && reached.some((position) => distance(first, position) > lineWidthFor(photo) * 2)
  );
}

export function svgPathOf({ tool, trail }: LineMark, photo: Size): string {
  const from = trail[0];
  const to = trail.at(-1);
  if (tool === 'freehand' || !from || !to) return smoothPath(trail);
  return tool === 'arrow' ? arrowPath(from, to, lineWidthFor(photo) * 6) : circlePath(from, to);
}

function arrowPath(tail: Position, tip: Position, fullHeadLength: number): string {
  const headLength = Math.min(fullHeadLength, distance(tail, tip) / 2);
  const backwards = Math.atan2(tail.y - tip.y, tail.x - tip.x);
  const barb = (turn: number) =>
    pathPoint({
      x: tip.x + headLength * Math.cos(backwards + turn),
      y: tip.y + headLength * Math.sin(backwards + turn),
    });
  return `M${pathPoint(tail)}L${pathPoint(tip)}M${barb(Math.PI / 6)}L${pathPoint(tip)}L${barb(-Math.PI / 6)}`;
}

/** The drag is the circle's diameter: from one side of the defect to the other. */
function circlePath(from: Position, to: Position): string {
  const radius = distance(from, midpoint(from, to)).toFixed(1);
  const halfTurnTo = (end: Position) => `A${radius} ${radius} 0 0 1 ${pathPoint(end)}`;
  return `M${pathPoint(from)}${halfTurnTo(to)}${halfTurnTo(from)}Z`;
}

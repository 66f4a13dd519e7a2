export interface Position {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export function distance(from: Position, to: Position): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function midpoint(from: Position, to: Position): Position {
  return { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
}

export function distanceToSegment(point: Position, from: Position, to: Position): number {
  const [across, down] = [to.x - from.x, to.y - from.y];
  const along = ((point.x - from.x) * across + (point.y - from.y) * down) / (across ** 2 + down ** 2 || 1);
  const share = Math.min(Math.max(along, 0), 1);
  return distance(point, { x: from.x + share * across, y: from.y + share * down });
}

/** The factor by which `content` just fits inside `frame`. */
export function fitScale(content: Size, frame: Size): number {
  return Math.min(frame.width / content.width, frame.height / content.height);
}

export function clampInto({ x, y }: Position, area: Size): Position {
  return { x: Math.min(Math.max(x, 0), area.width), y: Math.min(Math.max(y, 0), area.height) };
}

export function pathPoint({ x, y }: Position): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** An SVG path that rounds the corners between a finger's samples. A single sample gives a dot. */
export function smoothPath(positions: readonly Position[]): string {
  return positions
    .map((position, index) => {
      const next = positions[index + 1];
      const start = index === 0 ? `M${pathPoint(position)}` : '';
      return next
        ? `${start}Q${pathPoint(position)} ${pathPoint(midpoint(position, next))}`
        : `${start}L${pathPoint(position)}`;
    })
    .join('');
}

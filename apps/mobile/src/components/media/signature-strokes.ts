import { distance, type Position } from './geometry';

/** The pad's own coordinates, so that turning the tablet mid-signature moves nothing. */
export const SIGNATURE_AREA = { width: 900, height: 600 };

const MIN_INK_LENGTH = 90;
const MIN_SPREAD = 45;

export type Stroke = readonly Position[];

/** Dots, a slip of the glove, or a finger trembling on one spot are not a signature. */
export function countsAsSignature(strokes: readonly Stroke[]): boolean {
  let inkLength = 0;
  let spread = 0;
  for (const stroke of strokes) {
    const [first] = stroke;
    if (!first) continue;
    let previous = first;
    for (const position of stroke) {
      inkLength += distance(previous, position);
      spread = Math.max(spread, distance(first, position));
      previous = position;
    }
  }
  return inkLength >= MIN_INK_LENGTH && spread >= MIN_SPREAD;
}

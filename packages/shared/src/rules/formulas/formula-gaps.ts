import type { Instance } from '../../types/answer.types';
import type { Facts } from '../../types/facts.types';
import type { Point, Section } from '../../types/template.types';
import type { FactGap } from '../../types/gap.types';
import { attributeGaps, unitsOf } from '../units';
import { instancesOf } from '../repeats';
import type { Homes } from './calculation.types';
import { fieldGaps } from './formula-fields';
import { placedReferences } from './passes';
import { formulaTreesOf } from './point-formulas';

/** The unknown fields that a point's formulas read, in one pass through its section. */
export function formulaGaps(
  point: Point,
  section: Section,
  instance: Instance | undefined,
  facts: Facts,
  homes: Homes,
): FactGap[] {
  return formulaTreesOf(point)
    .flatMap((tree) => placedReferences(tree, section, homes))
    .flatMap(({ reference, here: { repeat }, spread }) => {
      if (reference.kind === 'point') return [];
      const passes = spread ? instancesOf({ id: '', title: {}, points: [], repeat }, facts, []) : [instance];
      return [
        ...(reference.subject === 'compartment' && spread
          ? attributeGaps(unitsOf(facts), 'compartments')
          : []),
        ...passes.flatMap((pass) => fieldGaps(reference, pass, facts)),
      ];
    });
}

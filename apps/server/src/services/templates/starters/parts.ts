import {
  FAULT_SUBJECTS,
  type ChoiceOption,
  type Comparison,
  type Condition,
  type ConditionRule,
  type FaultSubject,
  type HazardClass,
  type Point,
  type Section,
} from '@loadgate/shared';
import type { StarterSheetKey } from '../../sheets/starters/starter-sheets';
import { type StarterKey, starterText } from '../../support/starter-texts';

export type StarterPointId = StarterKey<'points'>;

/** A point that names its sheet and its document type by topic, since their ids differ in each organisation. */
export type StarterPoint = Point & { sheet?: StarterSheetKey; document?: StarterKey<'documents'> };
export type StarterSection = Omit<Section, 'points'> & { points: StarterPoint[] };

export const section = (id: StarterKey<'sections'>) => ({ id, title: starterText('sections', id) });
export const itemLabel = (sectionId: StarterKey<'items'>) => starterText('items', sectionId);
export const hint = (pointId: StarterKey<'hints'>) => starterText('hints', pointId);
export const comment = (key: StarterKey<'comments'>) => starterText('comments', key);

/** What a NOK is about, where that is plain. For the other points a repeat says, or the inspector. */
// prettier-ignore
const ABOUT: Partial<Record<FaultSubject, StarterPointId[]>> = {
  driver: ['crew-id', 'adr-certificate', 'terminal-induction', 'site-induction', 'protective-wear'],
  load: [
    'adr-scope', 'transport-document', 'approval-type', 'tank-code', 'orange-plates', 'placards', 'compartment-state',
    'previous-product', 'surge-level', 'maximum-fill', 'cleaning-document', 'tanker-immobilised', 'no-ignition',
    'loader-signature', 'lashing', 'existing-damage', 'spotter', 'escort', 'approval-too-low', 'compartment-capacity',
    'fill-level', 'seal', 'total-quantity', 'loaded-mass', 'unit-loaded-mass',
  ],
  vehicle: [
    'odometer', 'other-warnings', 'steering', 'seat-belts', 'view', 'horn', 'emergency-kit', 'front-tyre-age',
    'hour-meter', 'site-belt', 'rollover', 'site-steering', 'site-view', 'site-horn', 'beacon', 'radio',
    'view-clear', 'site-view-clear',
  ],
  trailer: ['landing-legs'],
};

function aboutOf(id: StarterPointId): Pick<Point, 'about'> {
  const about = FAULT_SUBJECTS.find((subject) => ABOUT[subject]?.includes(id));
  return about ? { about } : {};
}

/** A NOK here is a remark. */
export const minor = (id: StarterPointId, settings?: Partial<StarterPoint>): StarterPoint => ({
  id,
  label: starterText('points', id),
  type: 'okNokNa',
  critical: false,
  ...aboutOf(id),
  ...settings,
});

/** A NOK here refuses the truck. Its condition says when it applies, so NA is off unless `settings` allow it. */
export const critical = (id: StarterPointId, sheet: StarterSheetKey, settings?: Partial<StarterPoint>) =>
  minor(id, { critical: true, naAllowed: false, sheet, ...settings });

/** An option's key is `<point id>/<option id>`. */
export const passing = (key: StarterKey<'options'>): ChoiceOption => ({
  id: key.slice(key.indexOf('/') + 1),
  label: starterText('options', key),
});
export const failing = (key: StarterKey<'options'>): ChoiceOption => ({ ...passing(key), nok: true });

export const when = (...rules: ConditionRule[]): Condition => ({ match: 'all', rules });
export const whenAny = (...rules: ConditionRule[]): Condition => ({ match: 'any', rules });
export const carrying = (...classes: HazardClass[]): ConditionRule => ({ kind: 'hazardClass', classes });

export const failed = (pointId: StarterPointId): ConditionRule => ({
  kind: 'verdict',
  pointId,
  verdicts: ['nok'],
});
export const chose = (pointId: StarterPointId, ...optionIds: string[]) =>
  ({ kind: 'option', pointId, optionIds }) satisfies ConditionRule;
export const numberIs = (pointId: StarterPointId, comparison: Comparison, value: number): ConditionRule => ({
  kind: 'number',
  pointId,
  comparison,
  value,
});

export const NOT_EXPIRED = { type: 'date', dateRule: { kind: 'notExpired' } } as const;
export const MISSING = comment('missing');

export const TYRE_FAULTS = [
  comment('cord-showing'),
  comment('bulge-in-the-sidewall'),
  comment('deep-cut'),
  comment('flat-or-losing-air'),
];

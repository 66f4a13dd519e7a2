import type { ChoiceOption, Condition, ConditionRule, HazardClass, Point, Section } from '@loadgate/shared';
import type { StarterSheetKey } from '../../sheets/starters/install-starter-sheets';

export const say = (en: string, fr: string, ar: string) => ({ en, fr, ar });
export type Wording = ReturnType<typeof say>;

/** A point that names its sheet by topic, since the sheet's id differs in each organisation. */
export type StarterPoint = Point & { sheet?: StarterSheetKey };
export type StarterSection = Omit<Section, 'points'> & { points: StarterPoint[] };

/** A NOK here is a remark. */
export const minor = (id: string, label: Wording, settings?: Partial<StarterPoint>): StarterPoint => ({
  id,
  label,
  type: 'okNokNa',
  critical: false,
  ...settings,
});

/** A NOK here refuses the truck. Its condition says when it applies, so NA is off unless `settings` allow it. */
export const critical = (id: string, sheet: StarterSheetKey, label: Wording, settings?: Partial<Point>) =>
  minor(id, label, { critical: true, naAllowed: false, sheet, ...settings });

export const passing = (id: string, label: Wording): ChoiceOption => ({ id, label });
export const failing = (id: string, label: Wording): ChoiceOption => ({ id, label, nok: true });

export const when = (...rules: ConditionRule[]): Condition => ({ match: 'all', rules });
export const whenAny = (...rules: ConditionRule[]): Condition => ({ match: 'any', rules });
export const carrying = (...classes: HazardClass[]): ConditionRule => ({ kind: 'hazardClass', classes });

export const NOT_EXPIRED = { type: 'date', dateRule: { kind: 'notExpired' } } as const;
export const MISSING = say('Missing', 'Absent', 'غير موجود');

export const TYRE_FAULTS = [
  say('Cord showing', 'Toile apparente', 'الأسلاك ظاهرة'),
  say('Bulge in the sidewall', 'Hernie sur le flanc', 'انتفاخ في الجدار الجانبي'),
  say('Deep cut', 'Coupure profonde', 'قطع عميق'),
  say('Flat or losing air', 'À plat ou perd de l’air', 'فارغ أو يسرّب الهواء'),
];

import type { z } from 'zod';
import { calculatedPoint } from './calculated';
import { choicePoint } from './choice';
import { datePoint } from './date';
import { instructionPoint } from './instruction';
import { numberPoint } from './number';
import { okNokNaPoint } from './ok-nok-na';
import { photoPoint } from './photo';
import type { PointRules, SettingTexts } from './point-rules';
import { scanPoint } from './scan';
import { signaturePoint } from './signature';
import { textPoint } from './text';

/** Every type of point, in the order of the editor's choices and of a spreadsheet's columns. */
export const POINT_RULES = {
  okNokNa: okNokNaPoint,
  number: numberPoint,
  calculated: calculatedPoint,
  choice: choicePoint,
  date: datePoint,
  text: textPoint,
  scan: scanPoint,
  photo: photoPoint,
  signature: signaturePoint,
  instruction: instructionPoint,
};

export type PointType = keyof typeof POINT_RULES;
export const POINT_TYPES = Object.keys(POINT_RULES) as PointType[];

export type SettingSchemas<Type extends PointType> = (typeof POINT_RULES)[Type]['settings'];

type Intersection<Union> = (Union extends unknown ? (each: Union) => void : never) extends (
  all: infer All,
) => void
  ? All
  : never;

const ofAllTypes = (part: 'settings' | 'settingTexts'): unknown =>
  Object.assign({}, ...POINT_TYPES.map((type) => POINT_RULES[type][part]));

export const SETTING_SCHEMAS = ofAllTypes('settings') as Intersection<SettingSchemas<PointType>>;

/** The settings of all types together, for the editor and the spreadsheet, where a point's type can change. */
export type PointSettings = z.infer<z.ZodObject<typeof SETTING_SCHEMAS>>;

export const SETTING_TEXTS = ofAllTypes('settingTexts') as SettingTexts<PointSettings>;

export const rulesOf = ({ type }: { type: PointType }): PointRules<PointSettings & { type: PointType }> =>
  POINT_RULES[type];

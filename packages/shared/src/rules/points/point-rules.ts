import type { z } from 'zod';
import type { Texts } from '../../i18n/languages';
import type { Answer, AnswerValue, Instance, Verdict } from '../../types/answer.types';
import type { LocalizedText } from '../../types/common.types';
import type { Facts } from '../../types/facts.types';
import type { Reader } from '../../wording/reader';
import type { Calculation, Homes, Repeating } from '../formulas/calculation.types';
import type { ChoiceOption, SettingColumn } from './settings';

/** What keeps an answer from being complete, named by its text. */
export type PointProblem = keyof Texts['blocker'];

/** What the publishing checks can find, named by its text. */
export type TemplateProblemKind = keyof Texts['templates']['problem'];

/** A verdict with the value in its stored form, or why there is none. A point that is only read has neither. */
export type Judgement = { value: AnswerValue; calculation?: Calculation } & (
  { verdict: Verdict; problem?: undefined } | { verdict: null; problem?: PointProblem }
);

export const refuse = (problem: PointProblem): Judgement => ({ verdict: null, value: null, problem });
export const accept = (value: AnswerValue, passes = true): Judgement => ({
  verdict: passes ? 'ok' : 'nok',
  value,
});

/** The checklist so far, as formulas read it. */
export interface Checklist {
  homes: Homes;
  /** Each pass in which an earlier point applies. */
  judgedOf: (pointId: string) => readonly { instance: Instance | undefined; judgement: Judgement }[];
}

/** What a judge may read besides its own answer. */
export interface JudgeScope {
  today: string;
  /** Absent where a value is judged outside an inspection. */
  facts?: Facts;
  /** The pass through a repeated section that the answer belongs to. */
  instance?: Instance;
  /** An earlier point's judgements that concern this pass: none if it is hidden, several if it repeats. */
  earlier: (pointId: string) => Judgement[];
  /** The earlier check of this inspection that has this seal or label. */
  firstUseOf?: (code: string) => object | undefined;
  /** For formulas. Absent where a value is judged outside an inspection. */
  section?: Repeating;
  checklist?: Checklist;
}

export type TextRole = keyof Texts['templates']['textRole'];

/** A list of translatable texts among a point's settings. */
export interface TextList<Settings> {
  get(point: Settings): (LocalizedText | undefined)[];
  set(point: Settings, text: LocalizedText, index: number): Partial<Settings>;
}

/** All that the rest of Loadgate knows about a type of point. */
export interface PointRules<Settings> {
  /** If so, a blank value is "unanswered" and never reaches `judge`. */
  needsValue: boolean;
  /** The value is worked out, so none is taken from the inspector or carried over. */
  computesValue?: boolean;
  /** What an answer that is still blank will be held against. */
  limitsAhead?(point: Settings, scope: JudgeScope): Calculation | undefined;
  judge(point: Settings, answer: Answer, scope: JudgeScope): Judgement;
  /** Whether the value "na" means "not applicable". It does unless this says no. */
  takesNotApplicable?(point: Settings): boolean;
  /** What an OK answer still lacks. */
  missingParts?(point: Settings, answer: Answer): PointProblem[];
  /** The kind of file that an OK value is the id of. Any answer may have photos besides. */
  valueMedia: 'signature' | null;
  /** For a type that takes no value. It says nothing of the truck's state, so it closes no defect. */
  takes?: 'photos' | 'nothing';
  /** Its answer is never carried over to another inspection. */
  alwaysAsked?: boolean;
  /** Whom a NOK is about where the point does not say. */
  usuallyAbout?: 'load';
  /** The seal or label that an OK or NOK answer names. */
  codeOf?(point: Settings, answer: Answer): string;

  /** An OK or NOK answer as reports show it. Empty where the verdict says it all. */
  valueText(point: Settings, answer: Answer, reader: Reader, calculation?: Calculation): string;
  /** What passes, such as "At least 1.6 mm". Empty where anything does. */
  requirementText(
    point: Settings,
    reader: Reader,
    check?: { answer: Answer; calculation?: Calculation },
  ): string;
  /** For a problem whose wording depends on the settings. */
  problemText?(point: Settings, problem: PointProblem, reader: Reader): string | undefined;

  canFail(point: Settings): boolean;
  publishingProblems(point: Settings): Iterable<TemplateProblemKind>;

  /** The kinds of condition that can read the answer, the usual one first. */
  readBy: readonly ('verdict' | 'number' | 'option')[];
  /** For the conditions that read an option. */
  options?(point: Settings): ChoiceOption[];
  /** For the conditions that read a number. */
  unit?(point: Settings): string | undefined;

  /** The settings that hold translatable texts. */
  texts: { [Role in TextRole]?: TextList<Settings> };
  /** Its columns in a template's spreadsheet, in the order written. */
  columns: { [Name in SettingColumnName]?: SettingColumn<Settings> };
  /** The column that a row's fault is shown in: by publishing problem, or by the path of a setting's refused part. */
  columnAtFault?: Record<string, SettingColumnName>;
  /** Checks a spreadsheet row's filled columns against each other. */
  columnProblem?(filled: string[]): [SettingColumnName, keyof Texts['templates']['cell']] | undefined;
}

export type SettingColumnName = keyof Texts['templates']['column'];

/** How each setting reads in a list of changes. */
export type SettingTexts<Settings> = {
  [Name in keyof Required<Settings>]: (value: Settings[Name], reader: Reader) => string;
};

type SettingsOf<Shape extends z.ZodRawShape> = { [Name in keyof Shape]?: z.output<Shape[Name]> };

/** Every setting is optional, since a draft may be unfinished. Types that share a setting's name share its schema. */
export const definePointType = <Shape extends Record<string, z.ZodOptional>>(
  settings: Shape,
  rules: NoInfer<PointRules<SettingsOf<Shape>> & { settingTexts: SettingTexts<SettingsOf<Shape>> }>,
) => ({ settings, ...rules });

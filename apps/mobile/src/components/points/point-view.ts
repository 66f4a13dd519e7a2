import type { Answer, Check, PointOfType, PointSettings, PointType } from '@loadgate/shared';
import type { ComponentType } from 'react';
import type { IconName } from '../common';
import type { ShownReport } from '../report/useReport';

export type CheckOfType<Type extends PointType> = Omit<Check, 'point'> & { point: PointOfType<Type> };

export interface AnswerInputProps<Type extends PointType = PointType> {
  check: CheckOfType<Type>;
  /** As typed, where the check holds the judged value. */
  given: Answer;
  /** The point's label, with its instance. */
  title: string;
}

export interface ReportDetailProps<Type extends PointType> {
  check: CheckOfType<Type>;
  label: string;
  shown: ShownReport;
}

/** All that the screens know about a type of point. */
export interface PointView<Type extends PointType = PointType> {
  icon: IconName;
  /** On the inspector's card. */
  Input: ComponentType<AnswerInputProps<Type>>;
  /** Under the input: what passes, and what the answer amounts to. */
  Feedback: ComponentType<{ check: CheckOfType<Type> }> | null;
  /** Whether the input is the verdict buttons, which show a tap before it is judged and are also on the point's sheet. */
  answeredByVerdict: boolean;
  /** In the template editor, inside the point's form. */
  Settings: ComponentType | null;
  /** What the editor fills in when a point is given this type. */
  startingSettings?: (point: PointSettings) => PointSettings;
  /** On a report, under the answer's text. */
  ReportDetail: ComponentType<ReportDetailProps<Type>> | null;
}

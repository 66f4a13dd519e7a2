import type { PointType } from '@loadgate/shared';
import { calculatedView } from './CalculatedPoint';
import { choiceView } from './ChoicePoint';
import { dateView } from './DatePoint';
import { instructionView } from './InstructionPoint';
import { numberView } from './NumberPoint';
import { okNokNaView } from './OkNokNaPoint';
import { photoView } from './PhotoPoint';
import type { PointView } from './point-view';
import { scanView } from './ScanPoint';
import { signatureView } from './SignaturePoint';
import { textView } from './TextPoint';

const POINT_VIEWS: { [Type in PointType]: PointView<Type> } = {
  okNokNa: okNokNaView,
  number: numberView,
  calculated: calculatedView,
  choice: choiceView,
  date: dateView,
  text: textView,
  scan: scanView,
  photo: photoView,
  signature: signatureView,
  instruction: instructionView,
};

/** Give its components only a check of this same point. */
export const viewOf = ({ type }: { type: PointType }) => POINT_VIEWS[type] as PointView;

import type { FormulaSetting as Field } from '@loadgate/shared';
import { PointText } from '../templates/form/PointInputs';

export const FormulaSetting = ({ field }: { field: Field }) => <PointText field={field} />;

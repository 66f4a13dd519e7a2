import { attributeQuestions } from '@loadgate/offline';
import type { Unit, VehicleAttribute, VehicleFacts } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useVehicleHistory } from '../../../stores';
import { useTheme } from '../../../theme';
import { Card, ListRow } from '../../common';
import { useReport } from '../../report/useReport';
import type { DetailsProps } from './resolve-details';

type Props = DetailsProps & { unit: Unit };

/** Offers the values that the last report gave for fields missing from master data, so they need not be typed again. */
export function AsLastTime(props: Props) {
  const { unit, fields, details } = props;
  const { history, inspectedHere } = useVehicleHistory(fields[`${unit}Id`] ?? '', details[unit]?.plate ?? '');
  const asked = attributeQuestions(details.gaps).some((question) => question.unit === unit);
  if (!history || !asked) return null;
  return inspectedHere ? (
    <Offer {...props} before={inspectedHere} />
  ) : (
    <OfferFromReport {...props} reportId={history.inspectionId} />
  );
}

function OfferFromReport({ reportId, ...props }: Props & { reportId: string }) {
  const report = useReport(reportId).data?.report;
  const before = report?.facts[report.vehicleId === props.fields[`${props.unit}Id`] ? 'vehicle' : 'trailer'];
  return before ? <Offer {...props} before={before} /> : null;
}

function Offer({
  unit,
  fields,
  details,
  onChange,
  before,
}: Props & { before: Pick<VehicleFacts, 'plate' | VehicleAttribute> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const known = attributeQuestions(details.gaps).flatMap(({ attribute, gap, unit: about }) => {
    const value = before[attribute];
    return about === unit && value !== null && !fields.supplied[gap] ? [{ attribute, gap, value }] : [];
  });
  if (known.length === 0) return null;

  const values = known.map(
    ({ attribute, value }) => `${t(`attribute.${attribute}`)} ${format.number(value)}`,
  );
  const answers = Object.fromEntries(known.map(({ gap, value }) => [gap, String(value)]));
  return (
    <Card flush style={{ backgroundColor: colors.page }}>
      <ListRow
        icon="history"
        title={t('inspection.gaps.sameAsLast')}
        subtitle={[...(details.trailer ? [before.plate] : []), ...values].join(' · ')}
        onPress={() => onChange({ supplied: { ...fields.supplied, ...answers } })}
        testID={`as-last-time-${unit}`}
      />
    </Card>
  );
}

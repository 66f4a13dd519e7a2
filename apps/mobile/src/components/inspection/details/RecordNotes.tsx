import { plateKey, TOWED_TYPES, type Holder } from '@loadgate/shared';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../common';
import type { DetailsProps } from './resolve-details';

type Choices = Pick<DetailsProps, 'fields' | 'details' | 'master'>;
type Notes = (choices: Choices, t: TFunction) => (string | false | undefined)[];

const isGone = (id: string | null | undefined, record: { archived: boolean } | undefined) =>
  !!id && record?.archived !== false;

const NOTES: Record<Holder | 'product', Notes> = {
  vehicle: ({ fields, details: { vehicle }, master }, t) => [
    master.vehicles.get(fields.vehicleId)?.archived &&
      t('inspection.notes.archived', { name: vehicle?.plate }),
    vehicle?.type === 'trailer' && t('inspection.notes.trailerAsTruck', { plate: vehicle.plate }),
  ],
  trailer({ fields, details: { vehicle, trailer }, master: { vehicles } }, t) {
    const usualId = vehicles.get(fields.vehicleId)?.usualTrailerId;
    if (!trailer) return [isGone(usualId, vehicles.get(usualId)) && t('inspection.notes.usualTrailerGone')];
    const { plate, type } = trailer;
    return [
      vehicles.get(fields.trailerId)?.archived && t('inspection.notes.archived', { name: plate }),
      !TOWED_TYPES.includes(type) &&
        t('inspection.matches.notTowed', { plate, type: t(`vehicleType.${type}`) }),
      plateKey(plate) === plateKey(vehicle?.plate ?? '') && t('inspection.unlisted.samePlate'),
    ];
  },
  driver({ fields, details: { driver }, master: { vehicles, drivers } }, t) {
    const usualId = vehicles.get(fields.vehicleId)?.usualDriverId;
    if (!driver) return [isGone(usualId, drivers.get(usualId)) && t('inspection.notes.usualDriverGone')];
    return [
      drivers.get(fields.driverId)?.archived && t('inspection.notes.archived', { name: driver.fullName }),
    ];
  },
  carrier: ({ details: { carrier } }, t) => [
    carrier?.active === false && t('inspection.notes.carrierArchived', { name: carrier.name }),
  ],
  product: ({ fields, details: { product, load }, master }, t) => [
    ...load.leftOut.map((id) => {
      const name = master.products.get(id)?.name;
      return name ? t('loads.leftOut', { name }) : t('inspection.notes.productGone');
    }),
    product?.archived && t('inspection.notes.productArchived', { name: product.name }),
    !product && !!fields.productId && t('inspection.notes.productGone'),
  ],
};

/** What is odd about a choice, such as an archived record. It informs the inspector, and changes no verdict. */
export function RecordNotes({ about, ...choices }: Choices & { about: keyof typeof NOTES }) {
  const { t } = useTranslation();
  return NOTES[about](choices, t).map(
    (note) => note && <Callout key={note} tone="warning" message={note} testID={`note-${about}`} />,
  );
}

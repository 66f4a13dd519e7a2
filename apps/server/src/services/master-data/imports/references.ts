import { randomUUID } from 'node:crypto';
import {
  type AnyFields,
  type Carrier,
  carrierFieldsSchema,
  idSchema,
  nameSchema,
  type Translate,
} from '@loadgate/shared';
import { forEachPaced } from '../../support/pacing';
import type { RecordWrite } from '../record-writer';
import { type Directory, groupBy, keyOfCode, keyOfName } from './directory';
import { type Fault, quoted } from './import-field';
import { keyOfPerson } from './merge-values';

/** Finds carriers by name or id, and drafts those that the file is the first to name. */
export async function carrierFinder({ carriers }: Directory, t: Translate) {
  const stored = await groupBy(carriers.values(), ({ name }) => keyOfName(name));
  const drafts = new Map<string, RecordWrite<'carriers'>>();
  const keys = new Map<string, string>();

  function choose(namesakes: Carrier[], name: string, presentId: string | undefined) {
    const narrowings = [
      namesakes,
      namesakes.filter((each) => each.name === name),
      namesakes.filter(({ active }) => active),
    ];
    return namesakes.find(({ id }) => id === presentId) ?? narrowings.find(({ length }) => length === 1)?.[0];
  }

  function find(name: string, presentId?: string): string | Fault {
    const key = keys.get(name) ?? keyOfName(name);
    keys.set(name, key);
    const namesakes = stored.get(key);
    if (namesakes)
      return (
        choose(namesakes, name, presentId)?.id ??
        (() => t('imports.problem.severalCarriers', { name: quoted(name) }))
      );
    const known = drafts.get(key) ?? carriers.get(key);
    if (known) return known.id;
    if (idSchema.safeParse(name).success) return () => t('imports.problem.unknownCarrier');
    if (!nameSchema.safeParse(name).success)
      return () => t('field.max.length', { maximum: nameSchema.maxLength });
    const id = randomUUID();
    drafts.set(key, { id, fields: carrierFieldsSchema.parse({ name }) });
    return id;
  }

  return { find, drafts };
}

export interface Pairing {
  row: number;
  id: string;
  /** Completed in place. */
  fields: AnyFields;
  trailerPlate?: string;
  driverName?: string;
}

/** Of several records that fit, a row can only mean the one that it cites already. */
const onlyOrPresent = (fitting: { id: string }[] = [], presentId: string | null | undefined) =>
  (fitting.length === 1 ? fitting[0] : fitting.find(({ id }) => id === presentId))?.id;

/**
 * Sets usual trailers and drivers once every row is read, since a trailer may come later in the file. They only
 * prefill a form, so one that is not found is a warning, and costs no row.
 */
export async function pairVehicles(
  { vehicles, drivers }: Directory,
  created: Iterable<{ id: string; fields: AnyFields }>,
  pairings: Pairing[],
  warn: (row: number, field: 'usualTrailerId' | 'usualDriverId', value: string) => void,
) {
  if (pairings.length === 0) return;
  const added = Array.from(created, ({ id, fields }) => ({ id, plate: fields.plate ?? '' }));
  const byPlate = await groupBy([...vehicles.values(), ...added], ({ plate }) => keyOfCode(plate));
  const byLicence = await groupBy(drivers.values(), ({ licenceNo }) => keyOfCode(licenceNo));
  const byName = await groupBy(drivers.values(), ({ fullName }) => keyOfPerson(fullName));

  await forEachPaced(pairings, ({ row, id, fields, trailerPlate, driverName }) => {
    if (trailerPlate) {
      const trailerId = onlyOrPresent(byPlate.get(keyOfCode(trailerPlate)), fields.usualTrailerId);
      if (trailerId && trailerId !== id) fields.usualTrailerId = trailerId;
      else warn(row, 'usualTrailerId', trailerPlate);
    }
    if (driverName) {
      const named = byName.get(keyOfPerson(driverName)) ?? byLicence.get(keyOfCode(driverName));
      const driverId = onlyOrPresent(named, fields.usualDriverId);
      if (driverId) fields.usualDriverId = driverId;
      else warn(row, 'usualDriverId', driverName);
    }
  });
}

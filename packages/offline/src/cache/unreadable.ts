import { templateFits, type UnreadableRecord, type VehicleType } from '@loadgate/shared';

/** The templates that this branch would be offered for these types of unit, if the app were newer. */
export function withheldTemplates(
  unreadable: readonly UnreadableRecord[],
  branchId: string,
  unitTypes: readonly VehicleType[] = [],
): UnreadableRecord[] {
  return unreadable.filter(
    (record) =>
      record.entity === 'templates' && templateFits({ ...record, published: true }, branchId, unitTypes),
  );
}

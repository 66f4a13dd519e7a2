import { plateKey } from '@loadgate/shared';
import { useRecordList, type StoredRecord } from '../record-queries';

/** Vehicles that share a plate, under its key. `search` narrows them as in any list. */
export function useDuplicates(search?: string) {
  const pages = useRecordList('vehicles', { duplicated: true, search, limit: 1000 });
  const byPlate = new Map<string, StoredRecord[]>();
  for (const vehicle of pages.data?.items ?? []) {
    const key = plateKey(vehicle.plate ?? '');
    byPlate.set(key, [...(byPlate.get(key) ?? []), vehicle]);
  }
  return { pages, byPlate };
}

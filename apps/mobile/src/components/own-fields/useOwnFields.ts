import { inFieldOrder } from '@loadgate/shared';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { device } from '../../stores';

/** The organisation's own fields of every kind, retired ones included, from the device's copy. */
export function useOwnFields() {
  const table = useStore(device().master.store, (master) => master.ownFields);
  return useMemo(() => inFieldOrder(table.all), [table]);
}

import { fieldsInUse, inFieldOrder } from '@loadgate/shared';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { device } from '../../stores';

/** The organisation's own fields of every kind, retired ones included, from the device's copy. */
export function useOwnFields() {
  const table = useStore(device().master.store, (master) => master.ownFields);
  return useMemo(() => inFieldOrder(table.all), [table]);
}

/** Those that one kind's forms and pages show. */
export function useFieldsInUse(kind: string) {
  const all = useOwnFields();
  return useMemo(() => fieldsInUse(all, kind), [all, kind]);
}

/** Outside a component. Undefined until the device has its copy. */
export function knownOwnFields() {
  const { ready, ownFields } = device().master.store.getState();
  return ready ? ownFields.all : undefined;
}

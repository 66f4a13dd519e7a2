import { recordKindSchema } from '@loadgate/shared';
import { RecordForm } from '../../components/master-data/form/RecordForm';
import { RecordGate, RecordGone } from '../../components/master-data/RecordGate';
import type { ScreenProps } from '../../navigation/types';

export function RecordFormScreen({ route }: ScreenProps<'RecordForm'>) {
  const { kind, id, newId, name } = route.params;
  if (!id)
    return recordKindSchema.safeParse(kind).success ? (
      <RecordForm kind={kind} awaited={{ newId, name }} />
    ) : (
      <RecordGone />
    );
  return (
    <RecordGate keep kind={kind} id={id}>
      {(record) => <RecordForm key={id} kind={kind} record={record} />}
    </RecordGate>
  );
}

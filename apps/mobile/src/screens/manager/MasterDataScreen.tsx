import { recordKindSchema } from '@loadgate/shared';
import { RecordList, TransferableRecordList } from '../../components/master-data/list/RecordList';
import { MasterDataHub } from '../../components/master-data/MasterDataHub';
import type { ScreenProps } from '../../navigation/types';

export function MasterDataScreen({ route }: ScreenProps<'MasterData'>) {
  const kind = recordKindSchema.safeParse(route.params?.kind).data;
  if (!kind) return <MasterDataHub />;
  return kind === 'documentTypes' ? (
    <RecordList kind={kind} />
  ) : (
    <TransferableRecordList key={kind} kind={kind} />
  );
}

import { recordKindSchema } from '@loadgate/shared';
import { RecordList } from '../../components/master-data/list/RecordList';
import { MasterDataHub } from '../../components/master-data/MasterDataHub';
import type { ScreenProps } from '../../navigation/types';

export function MasterDataScreen({ route }: ScreenProps<'MasterData'>) {
  const kind = recordKindSchema.safeParse(route.params?.kind).data;
  if (!kind) return <MasterDataHub />;
  return <RecordList key={kind} kind={kind} />;
}

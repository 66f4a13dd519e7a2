import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../common';

/** In the lists of what needs a manager's attention. */
export function DuplicatesRow({ plates }: { plates: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      testID="attention-duplicates"
      icon="content-duplicate"
      tone="warning"
      title={t('records.duplicates.title')}
      subtitle={t('records.duplicates.waiting', { number: plates })}
      onPress={() => navigation.navigate('RecordDuplicates')}
    />
  );
}

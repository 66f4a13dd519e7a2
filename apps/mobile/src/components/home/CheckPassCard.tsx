import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../common';

export const CheckPassCard = memo(function CheckPassCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="qrcode-scan"
        title={t('pass.check.title')}
        subtitle={t('pass.check.hint')}
        onPress={() => navigation.navigate('CheckPass')}
        testID="check-pass"
      />
    </RowGroup>
  );
});

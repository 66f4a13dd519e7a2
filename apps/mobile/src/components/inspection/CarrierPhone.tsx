import { isolateLeftToRight, latinDigits, type Facts } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Card, ListRow, toast } from '../common';

export function CarrierPhone({ carrier: { name, phone } }: { carrier: Facts['carrier'] }) {
  const { t } = useTranslation();
  if (!phone) return null;
  // The "(0)" of "+33 (0)1…" is not dialled.
  const number = latinDigits(phone).replace(/\(0\)|[^\d+]/g, '');
  const call = () => Linking.openURL(`tel:${number}`).catch(() => toast(t('inspection.refusal.cannotCall')));
  return (
    <Card flush>
      <ListRow
        icon="phone"
        title={isolateLeftToRight(phone)}
        subtitle={t('inspection.refusal.call', { carrier: name })}
        onPress={call}
        testID="carrier-phone"
      />
    </Card>
  );
}

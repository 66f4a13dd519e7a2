import { useTranslation } from 'react-i18next';
import { Button } from '../../common';

export function TurnAwayButton({ label, onPress }: { label?: string; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="outline"
      tone="nok"
      icon="truck-remove-outline"
      label={label ?? t('turnAway.action')}
      onPress={onPress}
      testID={label ? 'driver-will-not-sign' : 'offer-turn-away'}
    />
  );
}

import { PIN_DAYS, PIN_LENGTH } from '@loadgate/offline';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, errorMessage, Screen, toast } from '../../components/common';
import { PinPad } from '../../components/sync/PinPad';
import { goHome } from '../../navigation/navigation-ref';
import type { ScreenProps } from '../../navigation/types';
import { device, useSession } from '../../stores';

export function SetPinScreen({ navigation }: ScreenProps<'SetPin'>) {
  const { t } = useTranslation();
  const hasPin = useSession((session) => session.hasPin);
  const [first, setFirst] = useState<string>();

  async function keep(pin: string | null) {
    await device().pins.set(pin);
    toast(t(pin ? 'pin.saved' : 'pin.removed'));
    if (navigation.canGoBack()) navigation.goBack();
    else goHome();
  }

  async function take(pin: string) {
    setFirst(first === undefined ? pin : undefined);
    if (pin === first) await keep(pin);
    return first === undefined || pin === first ? undefined : t('pin.mismatch');
  }

  return (
    <Screen testID="set-pin-screen" title={t('pin.title')} banner={false}>
      <PinPad
        title={first === undefined ? t('pin.choose', { length: PIN_LENGTH }) : t('pin.repeat')}
        note={t('pin.purpose', { days: PIN_DAYS })}
        onComplete={take}
      />
      {hasPin && (
        <Button
          testID="remove-pin"
          variant="text"
          tone="nok"
          label={t('pin.remove')}
          onPress={() => void keep(null).catch((error: unknown) => toast(errorMessage(t, error)))}
        />
      )}
    </Screen>
  );
}

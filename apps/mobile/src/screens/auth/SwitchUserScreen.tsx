import { PIN_DAYS, type Account } from '@loadgate/offline';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Callout, confirm, ListRow, RowGroup, Screen, Section } from '../../components/common';
import { PinPad } from '../../components/sync/PinPad';
import type { ScreenProps } from '../../navigation/types';
import { device, useOnline, useSession } from '../../stores';

export function SwitchUserScreen({ navigation }: ScreenProps<'SwitchUser'>) {
  const { t } = useTranslation();
  const current = useSession(({ user }) => user);
  const hasPin = useSession((session) => session.hasPin);
  const online = useOnline();
  const accounts = useStore(device().accounts, ({ items }) => items);
  const [chosen, setChosen] = useState<Account>();
  const [notice, setNotice] = useState<string>();
  const expiredText = t('switchUser.expired', { days: PIN_DAYS });
  const people = Object.values(accounts)
    .filter((account) => account.hasPin && account.id !== current?.id)
    .sort((a, b) => a.user.displayName.localeCompare(b.user.displayName));

  async function unlock({ id }: Account, pin: string) {
    const answer = await device().pins.unlock(id, pin);
    if (answer.outcome === 'wrong') return t('switchUser.wrong', { left: answer.triesLeft });
    if (answer.outcome === 'accepted') return undefined;
    setNotice(answer.outcome === 'expired' ? expiredText : t('switchUser.ended'));
    setChosen(undefined);
    return undefined;
  }

  /** With no PIN and no network, whoever leaves cannot come back. */
  const mayLeave = async () =>
    !current ||
    hasPin ||
    online ||
    confirm({
      title: t('switchUser.leave.question'),
      message: t('switchUser.leave.message'),
      confirmLabel: t('switchUser.leave.confirm'),
    });

  async function signInByPassword() {
    if (!current) navigation.popTo('SignIn', {});
    else if (await mayLeave()) void device().session.stepAside();
  }

  if (chosen) {
    return (
      <Screen title={chosen.user.displayName} banner={false} onBack={() => setChosen(undefined)}>
        <PinPad title={t('switchUser.enter')} onComplete={(pin) => unlock(chosen, pin)} />
      </Screen>
    );
  }

  return (
    <Screen testID="switch-user-screen" title={t('switchUser.title')}>
      {!!notice && <Callout testID="pin-notice" tone="nok" message={notice} />}
      {current && !hasPin && (
        <Callout
          tone="warning"
          title={t('switchUser.noPinTitle')}
          message={t('switchUser.noPinMessage')}
          action={{
            label: t('pin.set'),
            testID: 'set-pin-first',
            onPress: () => navigation.navigate('SetPin'),
          }}
        />
      )}
      {people.length === 0 ? (
        <Callout
          tone="neutral"
          icon="account-switch-outline"
          title={t('switchUser.nobody')}
          message={t('switchUser.nobodyNote')}
        />
      ) : (
        <Section title={t('switchUser.who')}>
          <RowGroup>
            {people.map((account) => {
              const expired = device().pins.isExpired(account);
              return (
                <ListRow
                  key={account.id}
                  testID={`user-${account.user.email}`}
                  icon="account-outline"
                  title={account.user.displayName}
                  subtitle={expired ? expiredText : account.user.email}
                  disabled={expired}
                  onPress={async () => (await mayLeave()) && setChosen(account)}
                />
              );
            })}
          </RowGroup>
        </Section>
      )}
      <RowGroup>
        <ListRow
          testID="use-password"
          icon="form-textbox-password"
          title={t('switchUser.password')}
          subtitle={t('switchUser.passwordNote')}
          onPress={signInByPassword}
        />
        {hasPin && (
          <ListRow
            testID="lock-device"
            icon="lock-outline"
            title={t('switchUser.lock')}
            subtitle={t('switchUser.lockNote')}
            onPress={() => void device().session.stepAside()}
          />
        )}
      </RowGroup>
    </Screen>
  );
}

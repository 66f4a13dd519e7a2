import { STAFF } from '@loadgate/shared';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordSheet } from '../../components/account/PasswordSheet';
import { useSignOut } from '../../components/account/useSignOut';
import {
  Badge,
  Button,
  Card,
  ChipGroup,
  confirm,
  errorMessage,
  languageOptions,
  ListRow,
  RowGroup,
  Screen,
  Section,
  Text,
  toast,
} from '../../components/common';
import { device, useOnline, usePendingCount, useSession, useUser } from '../../stores';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const language = useSession((session) => session.language);
  const hasPin = useSession((session) => session.hasPin);
  const organisation = useSession((session) => session.organisation);
  const signOut = useSignOut();
  const [changingPassword, setChangingPassword] = useState(false);
  const inspects = STAFF.includes(user.role);

  return (
    <Screen testID="settings-screen" title={t('nav.Settings')}>
      <Card flush>
        <ListRow icon="account-outline" title={user.displayName} subtitle={user.email}>
          <Badge tone="primary" label={`${t(`roles.${user.role}.name`)} · ${organisation?.name}`} />
        </ListRow>
      </Card>
      <Section title={t('settings.language')}>
        <ChipGroup
          label={t('settings.language')}
          options={languageOptions}
          value={language}
          onChange={(next) => void device().session.setLanguage(next)}
          testID="language"
        />
      </Section>
      <Section title={t('settings.account')}>
        <RowGroup>
          <ListRow
            icon="lock-outline"
            title={t('settings.password.change')}
            onPress={() => setChangingPassword(true)}
            testID="change-password"
          />
          {inspects && (
            <ListRow
              icon="dialpad"
              title={t(hasPin ? 'settings.pin.change' : 'settings.pin.set')}
              subtitle={t('settings.pin.hint')}
              onPress={() => navigation.navigate('SetPin')}
              testID="set-pin"
            />
          )}
          {inspects && (
            <ListRow
              icon="account-switch-outline"
              title={t('settings.switchUser')}
              onPress={() => navigation.navigate('SwitchUser')}
              testID="switch-user"
            />
          )}
        </RowGroup>
      </Section>
      <Section title={t('settings.device')}>
        <RowGroup>
          {inspects && (
            <ListRow
              icon="sync"
              title={t('settings.sync')}
              onPress={() => navigation.navigate('SyncStatus')}
              testID="open-sync"
            />
          )}
          <ClearCacheRow />
        </RowGroup>
      </Section>
      <Button
        variant="outline"
        tone="nok"
        icon="logout"
        label={t('settings.signOut.label')}
        onPress={signOut}
        testID="sign-out"
      />
      <Text
        variant="meta"
        color="muted"
        align="center"
      >{`Loadgate ${Constants.expoConfig?.version ?? ''}`}</Text>
      {changingPassword && <PasswordSheet onClose={() => setChangingPassword(false)} />}
    </Screen>
  );
}

function ClearCacheRow() {
  const { t } = useTranslation();
  const client = useQueryClient();
  const pending = usePendingCount();
  const online = useOnline();
  const clear = async () => {
    const message = t(online ? 'settings.cache.message' : 'settings.cache.offlineMessage');
    if (
      !(await confirm({
        title: t('settings.cache.question'),
        message,
        confirmLabel: t('settings.cache.label'),
        destructive: true,
      }))
    )
      return;
    try {
      await device().clearCache();
      void client.resetQueries();
      toast(t('settings.cache.cleared'));
    } catch (error) {
      toast(errorMessage(t, error));
    }
  };
  return (
    <ListRow
      icon="broom"
      title={t('settings.cache.label')}
      subtitle={pending > 0 ? t('settings.cache.blocked', { count: pending }) : t('settings.cache.hint')}
      disabled={pending > 0}
      onPress={clear}
      testID="clear-cache"
    />
  );
}

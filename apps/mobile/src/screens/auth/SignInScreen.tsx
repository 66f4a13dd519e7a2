import { credentialsSchema } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';
import { BrandMark } from '../../components/account/BrandMark';
import {
  Button,
  Callout,
  Card,
  ChipGroup,
  FormError,
  FormText,
  languageOptions,
  Row,
  Screen,
  Stack,
  Text,
  useZodForm,
} from '../../components/common';
import type { ScreenProps } from '../../navigation/types';
import { device, usePendingCount, useSession } from '../../stores';
import { makeStyles, space } from '../../theme';

const signInSchema = credentialsSchema.extend({
  serverAddress: z
    .string()
    .trim()
    .min(1)
    .transform((typed) =>
      (typed.includes('://') ? typed : `https://${typed}`).replace(/(\/app(\/.*)?)?\/*$/, ''),
    )
    .pipe(z.url({ protocol: /^https?$/ }))
    // A release build cannot use plain HTTP, which would otherwise read as having no connection.
    .refine((address) => Platform.OS === 'web' || __DEV__ || address.startsWith('https:'), {
      params: { key: 'httpsOnly' },
    }),
});

export function SignInScreen({ route, navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const serverAddress = useSession((session) => session.serverAddress);
  const language = useSession((session) => session.language);
  const endedBecause = useSession((session) => session.endedBecause);
  const canSwitch = useSession((session) => session.canSwitch);
  const pending = usePendingCount();
  const { control, submit, setFocus, formState } = useZodForm(signInSchema, {
    values: { email: route.params?.email ?? '', password: '', serverAddress },
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true },
  });
  const signIn = submit(async ({ serverAddress: address, ...credentials }) => {
    if (address !== serverAddress) await device().session.setServerAddress(address);
    await device().session.signIn(credentials);
  });

  return (
    <Screen
      testID="sign-in-screen"
      title={t('signIn.title')}
      header={<View style={[styles.statusBar, { height: top }]} />}
    >
      <Stack gap="xl" style={styles.column}>
        <Stack align="center" gap="sm">
          <BrandMark size={72} />
          <Text variant="display" role="heading" aria-level={1}>
            Loadgate
          </Text>
          <Text color="muted" align="center">
            {t('signIn.tagline')}
          </Text>
        </Stack>
        <Card style={styles.card}>
          {endedBecause && !formState.isSubmitted && (
            <Callout tone="warning" message={t(`signIn.ended.${endedBecause}`)} testID="session-ended" />
          )}
          {pending > 0 && (
            <Callout
              icon="cloud-upload-outline"
              message={t('sync.count', { count: pending })}
              testID="waiting-work"
            />
          )}
          {Platform.OS !== 'web' && (
            <FormText
              control={control}
              name="serverAddress"
              label={t('signIn.server')}
              placeholder="loadgate.example.com"
              inputMode="url"
              autoCapitalize="none"
              autoCorrect={false}
              direction="ltr"
            />
          )}
          <FormText
            control={control}
            name="email"
            label={t('signIn.email')}
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
            direction="ltr"
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('password')}
          />
          <FormText
            control={control}
            name="password"
            label={t('signIn.password')}
            secureTextEntry
            autoComplete="current-password"
            autoCapitalize="none"
            direction="ltr"
            enterKeyHint="go"
            onSubmitEditing={signIn}
          />
          <FormError control={control} />
          <Button
            label={t('signIn.title')}
            onPress={signIn}
            loading={formState.isSubmitting}
            testID="sign-in"
          />
          {canSwitch && (
            <Button
              variant="outline"
              icon="dialpad"
              label={t('signIn.withPin')}
              onPress={() => navigation.navigate('SwitchUser')}
              testID="sign-in-with-pin"
            />
          )}
          <Text variant="meta" color="muted" align="center">
            {t('signIn.help')}
          </Text>
        </Card>
        <Row justify="center">
          <ChipGroup
            scroll
            label={t('settings.language')}
            options={languageOptions}
            value={language}
            onChange={(next) => void device().session.setLanguage(next)}
            testID="language"
          />
        </Row>
      </Stack>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  statusBar: { backgroundColor: colors.header },
  column: { width: '100%', maxWidth: 420, margin: 'auto' },
  card: { gap: space.lg },
}));

import type { PassQuery } from '@loadgate/offline';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Columns, Screen, Stack, TextField } from '../common';
import { CodeScanner } from '../scanner/CodeScanner';

/** The camera and the field, side by side, so that neither needs a tap to open. */
export function PassEntry({ onAsk }: { onAsk: (query: PassQuery) => void }) {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const [text, setText] = useState('');
  const [wasEmpty, setWasEmpty] = useState(false);
  const submit = () => (text.trim() ? onAsk({ text }) : setWasEmpty(true));
  return (
    <Screen title={t('pass.check.title')} width="list" testID="check-pass-screen">
      <Columns min={320} gap="lg">
        <Stack>{focused && <CodeScanner kinds="qr" onCode={(code) => onAsk({ code })} />}</Stack>
        <Card>
          <TextField
            size="glove"
            label={t('pass.check.field')}
            value={text}
            onChangeText={setText}
            error={wasEmpty && !text.trim() ? t('field.required') : undefined}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="search"
            onSubmitEditing={submit}
            testID="pass-text"
          />
          <Button
            size="glove"
            icon="magnify"
            label={t('pass.check.submit')}
            onPress={submit}
            testID="pass-look-up"
          />
        </Card>
      </Columns>
    </Screen>
  );
}

import { isolateLeftToRight } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { Card, Stack, Text } from '../common';
import { QrCode } from '../scanner/QrCode';

/** What the loading bay scans or types. `code` is undefined while it is not known whether there is one. */
export function PassCode({ number, code }: { number: string; code: string | null | undefined }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Stack gap="none" align="center">
        {!!code && <QrCode text={code} label={t('pass.code')} />}
        <Text variant="meta" color="muted" align="center">
          {t('pass.number')}
        </Text>
        <Text selectable variant="display" align="center" testID="pass-number">
          {isolateLeftToRight(number)}
        </Text>
      </Stack>
      {code === null && (
        <Text color="muted" align="center" testID="pass-no-code">
          {t('pass.noCode')}
        </Text>
      )}
    </Card>
  );
}

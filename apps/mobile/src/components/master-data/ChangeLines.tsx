import { inOwnDirection } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../theme';
import { Fact, Stack } from '../common';
import type { ChangeLine } from './useRecordWording';

export function ChangeLines({ lines }: { lines: ChangeLine[] }) {
  const { t } = useTranslation();
  const { rtl } = useTheme();
  return (
    <Stack gap="sm">
      {lines.map(({ key, label, from, to }) => (
        <Fact
          key={key}
          label={label}
          value={t('records.value.change', { from: inOwnDirection(from, rtl), to: inOwnDirection(to, rtl) })}
        />
      ))}
    </Stack>
  );
}

import { inOwnDirection } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space, useTheme } from '../../theme';
import { Fact, Stack } from '../common';
import type { ChangeLine } from './useRecordWording';

export function ChangeLines({ lines }: { lines: ChangeLine[] }) {
  const { t } = useTranslation();
  const { rtl } = useTheme();
  if (lines.length === 0) return null;
  return (
    <Stack gap="sm" style={styles.lines}>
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

const styles = StyleSheet.create({ lines: { paddingVertical: space.xs } });

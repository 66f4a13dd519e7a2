import type { Report } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { pagePrinter } from '../../device/print-page';
import { useReader } from '../../hooks/useReader';
import { Button, Callout, Columns, Stack } from '../common';
import { useAttempt } from '../media/useAttempt';
import { slipOf } from './slip';

/** Prints or shares a pass or a refusal, with no network. */
export function SlipButtons({ report }: { report: Report }) {
  const { t } = useTranslation();
  const reader = useReader();
  const { error, run } = useAttempt();
  const { print, share } = pagePrinter;
  return (
    <Stack>
      <Columns min={200}>
        <Button
          size="glove"
          variant="outline"
          icon="printer-outline"
          label={t(share ? 'pass.slip.print' : 'pass.slip.printOrSave')}
          onPress={() => run(() => print(slipOf(report, reader)))}
          testID="print-slip"
        />
        {share && (
          <Button
            size="glove"
            variant="outline"
            icon="share-variant-outline"
            label={t('pass.slip.share')}
            onPress={() => run(() => share(slipOf(report, reader)))}
            testID="share-slip"
          />
        )}
      </Columns>
      {!!error && <Callout tone="nok" message={t('pass.slip.failed')} testID="slip-failed" />}
    </Stack>
  );
}

import type { PassQuery } from '@loadgate/offline';
import type { PassCheck } from '@loadgate/shared';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { signalRefusal } from '../../device/haptics';
import { device } from '../../stores';
import { Button, Callout, LoadingState, Screen, Stack, Text } from '../common';
import { SettlingRow } from '../inspection/steps/SettlingRow';
import { VerdictHeader } from '../inspection/VerdictHeader';
import { useAttempt } from '../media/useAttempt';
import { KnowledgeAge } from './KnowledgeAge';
import { PassFacts } from './PassFacts';
import { PassHeader, platesOf } from './PassHeader';
import { usePassCheck } from './usePassCheck';

/** The loading bay's one large answer about a pass, and the button that uses a good one up. */
export function PassAnswer({ query, onNext }: { query: PassQuery; onNext: () => void }) {
  const { t } = useTranslation();
  const followed = usePassCheck(query);
  const [marking, setMarking] = useState<{ marked: boolean; check: PassCheck }>();
  const { busy, error, run } = useAttempt();
  // Until the marking has ended, the pass that is followed may already read as used.
  const [beingMarked, setBeingMarked] = useState<PassCheck>();
  const check = marking?.check ?? (busy ? beingMarked : followed.check);
  const marked = !!marking?.marked;
  const refused = !!check?.reason && !marked;
  useEffect(() => {
    if (refused) signalRefusal();
  }, [refused]);

  const title = t('pass.check.title');
  if (!check)
    return (
      <Screen title={title} onBack={onNext} banner={false}>
        {followed.error ? (
          <Callout
            tone="nok"
            message={t('pass.check.failed')}
            action={{ label: t('ui.retry'), onPress: onNext }}
          />
        ) : (
          <LoadingState label={t('pass.check.checking')} />
        )}
      </Screen>
    );

  const { pass, reason, loadedAt } = check;
  const good = !reason && !!pass;
  const markLoaded = () =>
    run(async () => {
      setBeingMarked(check);
      setMarking(await device().passes.markLoaded(check));
    });
  const header = marked ? (
    <VerdictHeader
      tone="primary"
      icon="truck-check"
      title={t('pass.check.marked')}
      lead={pass ? platesOf(pass) : undefined}
    />
  ) : (
    <PassHeader pass={pass} reason={reason} />
  );
  const footer = (
    <Stack grow gap="sm">
      {!!error && good && <Callout tone="nok" message={t('pass.check.notMarked')} testID="not-marked" />}
      <SettlingRow key={String(good)}>
        <Button
          grow
          size="glove"
          variant={good ? 'outline' : 'solid'}
          label={t('pass.check.next')}
          disabled={busy}
          onPress={onNext}
          testID="next-truck"
        />
        {good && (
          <Button
            grow
            size="glove"
            label={t('pass.check.mark')}
            loading={busy}
            onPress={markLoaded}
            testID="mark-loaded"
          />
        )}
      </SettlingRow>
    </Stack>
  );
  const advice = reason ? (`pass.problem.${reason}.advice` as const) : 'pass.check.compare';
  return (
    <Screen title={title} header={header} banner={false} footer={footer} testID="pass-answer">
      <Text variant="cardTitle" align="center">
        {t(marked ? 'pass.check.usedUp' : advice)}
      </Text>
      <KnowledgeAge check={check} />
      {pass && <PassFacts pass={pass} loadedAt={loadedAt} reason={reason} withPlates />}
    </Screen>
  );
}

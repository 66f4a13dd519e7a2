import type { LocalInspection } from '@loadgate/offline';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBranchTime } from '../../../hooks/useBranchTime';
import { device, useSession } from '../../../stores';
import { BarText, contentWidth, makeStyles, space } from '../../../theme';
import { Button, Callout, Columns, Stack, SwitchField, Text } from '../../common';
import { WhoWasAlerted } from '../../report/WhoWasAlerted';
import { CarrierPhone } from '../CarrierPhone';
import { FindingList } from '../FindingList';
import { RefusalHeader } from '../RefusalHeader';
import { SettlingRow } from '../steps/SettlingRow';
import { truckName } from '../truck-name';

interface LateRefusalProps {
  inspection: LocalInspection;
  /** How many others wait behind it. */
  more: number;
}

/** The refusal screen for a truck that this device had cleared. It needs no network. */
export function LateRefusal({ inspection, more }: LateRefusalProps) {
  const { id, plate, carrierName, findings, lateVerdict, authorName, submittedAt, branchId } = inspection;
  const { t } = useTranslation();
  const styles = useStyles();
  const branchTime = useBranchTime();
  const timeZone = useSession(({ timezones }) => timezones[branchId]);
  const { bottom, left, right } = useSafeAreaInsets();
  // It comes up under a moving finger, so dismissing takes two taps in two places.
  const [understood, setUnderstood] = useState(false);
  const facts = useQuery({
    queryKey: ['stored-inspection', id],
    queryFn: () => device().outbox.read(id),
    gcTime: 0,
  }).data?.submission.facts;

  return (
    <View testID="late-refusal" style={[styles.screen, { paddingLeft: left, paddingRight: right }]}>
      <BarText>
        <RefusalHeader truck={facts ? truckName(facts) : `${plate}\n${carrierName}`} />
      </BarText>
      <ScrollView tabIndex={0} contentContainerStyle={styles.column}>
        <Callout
          tone="nok"
          title={t('inspection.late.wasCleared')}
          message={t('inspection.late.shown', {
            result: t(`result.${lateVerdict?.shown ?? 'pass'}`),
            inspector: authorName,
            time: branchTime(submittedAt, branchId),
          })}
        />
        <Columns min={340} gap="lg">
          <Stack gap="lg">
            {!findings.some(({ critical }) => critical) && <Text>{t('inspection.late.noReasons')}</Text>}
            <FindingList findings={findings} timeZone={timeZone} />
          </Stack>
          {facts && (
            <Stack gap="lg">
              <WhoWasAlerted inspectionId={id} carrier={facts.carrier} />
              <CarrierPhone carrier={facts.carrier} />
            </Stack>
          )}
        </Columns>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: bottom }]}>
        <BarText>
          <View style={styles.dismissal}>
            <SettlingRow>
              <Stack grow>
                <SwitchField
                  label={t('inspection.late.understood', { plate })}
                  hint={more > 0 ? t('inspection.late.more', { total: more }) : undefined}
                  value={understood}
                  onChange={setUnderstood}
                  testID="late-refusal-understood"
                />
              </Stack>
            </SettlingRow>
            <Button
              size="glove"
              label={t('inspection.late.dismiss')}
              disabled={!understood}
              onPress={() => void device().queue.dismissLateVerdict(id)}
              testID="late-refusal-dismiss"
            />
          </View>
        </BarText>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  column: {
    width: '100%',
    maxWidth: contentWidth.list,
    alignSelf: 'center',
    gap: space.lg,
    padding: space.lg,
  },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.divider },
  dismissal: { width: '100%', maxWidth: 480, alignSelf: 'center', gap: space.sm, padding: space.md },
}));

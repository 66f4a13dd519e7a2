import type { GateDriver, MasterData, UnlistedDriver } from '@loadgate/offline';
import { isSameDriver } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { Button, Fact, PageSheet, Text } from '../../common';
import { SettlingRow } from '../steps/SettlingRow';
import { MatchList } from './MatchList';
import { useRecordOptions } from './useRecordOptions';

interface DriverMatchSheetProps {
  master: MasterData;
  typed: UnlistedDriver;
  matches: GateDriver[];
  onChoose: (driver: GateDriver) => void;
  onAdd: (driver: UnlistedDriver) => void;
  onBack: () => void;
}

/** Asks whether a typed driver is someone on record, and shows both. */
export function DriverMatchSheet({ master, typed, matches, onChoose, onAdd, onBack }: DriverMatchSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { driverOption } = useRecordOptions(master);
  const licenceOf = ({ licenceNo, licenceExpiry }: UnlistedDriver) =>
    t('inspection.details.licence', {
      licence: t('reportText.licenceValue', { number: licenceNo, date: format.day(licenceExpiry) }),
    });
  const footer = (
    <SettlingRow>
      <Button
        grow
        size="glove"
        variant="outline"
        label={t('inspection.matches.correct')}
        onPress={onBack}
        testID="correct-driver"
      />
      {!matches.some((match) => isSameDriver(match, typed)) && (
        <Button
          grow
          size="glove"
          variant="outline"
          label={t('inspection.matches.anotherPerson')}
          onPress={() => onAdd(typed)}
          testID="another-person"
        />
      )}
    </SettlingRow>
  );
  return (
    <PageSheet
      visible
      tall
      title={t('inspection.matches.whichDriver')}
      onClose={onBack}
      footer={footer}
      testID="driver-matches"
    >
      <Fact label={t('inspection.matches.typed')} value={`${typed.fullName} · ${licenceOf(typed)}`} />
      <Text color="muted">{t('inspection.matches.tapIfSame')}</Text>
      <MatchList
        matches={matches}
        icon="account-outline"
        toOption={(driver) => driverOption(driver, licenceOf(driver))}
        onChoose={onChoose}
      />
    </PageSheet>
  );
}

import type { GateDriver, UnlistedDriver } from '@loadgate/offline';
import { isPast } from '@loadgate/shared';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useGateDrivers, useToday } from '../../../stores';
import { Callout, SelectField, Stack } from '../../common';
import { withDriver } from './detail-changes';
import { matchLimit } from './match-limit';
import { RecordNotes } from './RecordNotes';
import type { DetailsProps } from './resolve-details';
import { Standing } from './Standing';
import { UnlistedDriverSheet } from './UnlistedDriverSheet';
import { useRecordOptions } from './useRecordOptions';

export function DriverField({ fields, details, master, checked, onChange }: DetailsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const drivers = useGateDrivers();
  const { driverOption } = useRecordOptions(master);
  const { driver } = details;
  const [unlistedName, setUnlistedName] = useState<string>();

  // The carrier's own drivers come first; a subcontractor's can still be found.
  const find = (query: string) => {
    const limit = matchLimit(query);
    const isOwn = ({ carrierId }: GateDriver) => carrierId === fields.carrierId;
    const found = drivers.search(query, { limit, where: ({ archived }) => !archived });
    const mayHideOwn = found.length === limit && !found.every(isOwn);
    const own = mayHideOwn
      ? drivers.search(query, { limit, where: (other) => !other.archived && isOwn(other) })
      : found.filter(isOwn);
    return [...own, ...found.filter((other) => !isOwn(other))]
      .slice(0, limit)
      .map((each) => driverOption(each));
  };

  function choose({ id, typed, carrierId }: { id: string; typed?: UnlistedDriver; carrierId?: string }) {
    setUnlistedName(undefined);
    // An unlisted truck brings no carrier, but its driver may.
    onChange({ ...withDriver(fields, id, typed), carrierId: fields.carrierId ?? carrierId ?? null });
  }

  const licence =
    driver &&
    t('reportText.licenceValue', { number: driver.licenceNo, date: format.day(driver.licenceExpiry) });
  const expired = driver && isPast(driver.licenceExpiry, today);
  return (
    <Stack gap="sm">
      <SelectField
        size="glove"
        label={t('holder.driver')}
        value={fields.driverId}
        valueLabel={driver?.fullName ?? (fields.driverId ? t('inspection.details.removed') : '')}
        searchPlaceholder={t('inspection.details.nameOrLicence')}
        find={find}
        create={{ label: t('inspection.unlisted.driver'), onPress: setUnlistedName }}
        hint={licence && t('inspection.details.licence', { licence })}
        error={checked && !driver ? t('field.required') : undefined}
        onChange={(id) => {
          const chosen = drivers.get(id);
          if (chosen) choose(chosen);
        }}
        testID="field-driver"
      />
      <RecordNotes about="driver" fields={fields} details={details} master={master} />
      {expired && (
        <Callout
          tone="warning"
          title={t('finding.licence')}
          message={t('inspection.details.licenceRemark')}
          testID="licence-expired"
        />
      )}
      {driver && <Standing holder="driver" kind="driver" record={driver} master={master} />}
      {unlistedName !== undefined && (
        <UnlistedDriverSheet
          fullName={unlistedName}
          master={master}
          onChoose={choose}
          onAdd={(typed) => choose({ id: randomUUID(), typed })}
          onClose={() => setUnlistedName(undefined)}
        />
      )}
    </Stack>
  );
}

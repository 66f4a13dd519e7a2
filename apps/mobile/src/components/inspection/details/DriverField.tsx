import type { UnlistedDriver } from '@loadgate/offline';
import { isPast, plateKey, type Driver } from '@loadgate/shared';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../stores';
import { Callout, SelectField, Stack, type Option } from '../../common';
import { withDriver } from './detail-changes';
import { matchLimit } from './match-limit';
import type { DetailsProps } from './resolve-details';
import { Standing } from './Standing';
import { UnlistedDriverSheet } from './UnlistedDriverSheet';

export function DriverField({ fields, details: { driver }, master, checked, onChange }: DetailsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [unlistedName, setUnlistedName] = useState<string>();

  const toOption = ({ id, fullName, licenceNo, carrierId, blockedReason }: Driver): Option => ({
    value: id,
    label: fullName,
    tone: blockedReason ? 'nok' : undefined,
    detail: [blockedReason && t('finding.block'), master.carriers.get(carrierId)?.name, licenceNo]
      .filter(Boolean)
      .join(' · '),
  });

  // The carrier's own drivers come first; a subcontractor's can still be found.
  const find = (query: string) => {
    const limit = matchLimit(query);
    const isOwn = ({ carrierId }: Driver) => carrierId === fields.carrierId;
    const found = master.drivers.search(query, { limit, where: ({ archived }) => !archived });
    const mayHideOwn = found.length === limit && !found.every(isOwn);
    const own = mayHideOwn
      ? master.drivers.search(query, { limit, where: (other) => !other.archived && isOwn(other) })
      : found.filter(isOwn);
    return [...own, ...found.filter((other) => !isOwn(other))].slice(0, limit).map(toOption);
  };

  // An unlisted truck brings no carrier, but its driver may.
  const choose = (id: string) =>
    onChange({
      ...withDriver(fields, id),
      carrierId: fields.carrierId ?? master.drivers.get(id)?.carrierId ?? null,
    });

  // A licence on record is that driver, with their block and documents.
  const addUnlisted = (typed: UnlistedDriver) => {
    const known = master.drivers.all.find(
      ({ licenceNo }) => plateKey(licenceNo) === plateKey(typed.licenceNo),
    );
    if (known) choose(known.id);
    else onChange(withDriver(fields, randomUUID(), typed));
    setUnlistedName(undefined);
  };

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
        valueLabel={driver?.fullName ?? ''}
        searchPlaceholder={t('inspection.details.nameOrLicence')}
        find={find}
        create={{ label: t('inspection.unlisted.driver'), onPress: setUnlistedName }}
        hint={licence && t('inspection.details.licence', { licence })}
        error={checked && !driver ? t('field.required') : undefined}
        onChange={choose}
        testID="field-driver"
      />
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
          onAdd={addUnlisted}
          onClose={() => setUnlistedName(undefined)}
        />
      )}
    </Stack>
  );
}

import { driverMatches, type GateDriver, type MasterData, type UnlistedDriver } from '@loadgate/offline';
import { driverFieldsSchema, isSameDriver } from '@loadgate/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGateDrivers } from '../../../stores';
import { Button, FormDate, FormText, PageSheet, Text, useZodForm } from '../../common';
import { DriverMatchSheet } from './DriverMatchSheet';

interface UnlistedDriverSheetProps {
  /** What was typed in the search. */
  fullName: string;
  master: MasterData;
  onChoose: (driver: GateDriver) => void;
  onAdd: (driver: UnlistedDriver) => void;
  onClose: () => void;
}

const unlistedDriverSchema = driverFieldsSchema.pick({
  fullName: true,
  licenceNo: true,
  licenceExpiry: true,
});

/** Adds a driver at the gate, unless they are on record, which brings their block and documents. */
export function UnlistedDriverSheet({
  fullName,
  master,
  onChoose,
  onAdd,
  onClose,
}: UnlistedDriverSheetProps) {
  const { t } = useTranslation();
  const drivers = useGateDrivers();
  const [doubt, setDoubt] = useState<{ typed: UnlistedDriver; matches: GateDriver[] }>();
  const { control, formState, submit } = useZodForm(unlistedDriverSchema, {
    defaultValues: { fullName, licenceNo: '', licenceExpiry: '' },
  });

  const add = submit((typed) => {
    const matches = driverMatches(drivers, typed);
    const [first, ...others] = matches;
    if (!first) return onAdd(typed);
    const agrees = isSameDriver(first, typed) && first.licenceExpiry === typed.licenceExpiry;
    if (agrees && others.length === 0) return onChoose(first);
    setDoubt({ typed, matches });
  });

  if (doubt)
    return (
      <DriverMatchSheet
        {...doubt}
        master={master}
        onChoose={onChoose}
        onAdd={onAdd}
        onBack={() => setDoubt(undefined)}
      />
    );
  return (
    <PageSheet
      visible
      title={t('inspection.unlisted.driver')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button grow submits size="glove" label={t('ui.add')} onPress={add} testID="add-unlisted" />}
    >
      <Text color="muted">{t('inspection.unlisted.explanation')}</Text>
      <FormText
        control={control}
        name="fullName"
        label={t('inspection.unlisted.fullName')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormText
        control={control}
        name="licenceNo"
        label={t('inspection.unlisted.licenceNo')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormDate control={control} name="licenceExpiry" label={t('inspection.unlisted.licenceExpiry')} />
    </PageSheet>
  );
}

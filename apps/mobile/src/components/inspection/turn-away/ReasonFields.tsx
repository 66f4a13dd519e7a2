import { chosenAtGate, type Draft } from '@loadgate/offline';
import { LIMITS, STOP_REASONS } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { device, useMasterData } from '../../../stores';
import { Card, Chip, Fact, Stack, SwitchField, Text, TextField } from '../../common';

/** Why the truck is turned away. Each change is saved in the draft. */
export function ReasonFields({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const { driver } = chosenAtGate(draft, useMasterData());
  const { reason, note = '', driverUnnamed = false } = draft.turningAway ?? {};
  const change = (changes: Draft['turningAway']) =>
    device().drafts.update(draft.id, ({ turningAway }) => ({ turningAway: { ...turningAway, ...changes } }));
  return (
    <Card>
      <Text variant="label">{t('turnAway.why')}</Text>
      <Stack gap="sm" role="radiogroup" aria-label={t('turnAway.why')}>
        {STOP_REASONS.map((option) => (
          <Chip
            key={option}
            role="radio"
            tone="nok"
            label={t(`turnAway.reason.${option}`)}
            selected={option === reason}
            onPress={() => change({ reason: option })}
            testID={`reason-${option}`}
          />
        ))}
      </Stack>
      <TextField
        multiline
        lines={2}
        optional={reason !== 'other'}
        label={t('turnAway.note')}
        value={note}
        maxLength={LIMITS.longText}
        onChangeText={(typed) => change({ note: typed })}
        testID="turn-away-note"
      />
      {driver ? (
        <SwitchField
          label={t('turnAway.driverUnnamed')}
          hint={t('turnAway.driverUnnamedHint', { name: driver.fullName })}
          value={driverUnnamed}
          onChange={(unnamed) => change({ driverUnnamed: unnamed })}
          testID="driver-unnamed"
        />
      ) : (
        <Fact label={t('holder.driver')} value={t('turnAway.noDriver')} />
      )}
    </Card>
  );
}

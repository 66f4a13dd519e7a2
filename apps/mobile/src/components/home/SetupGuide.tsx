import { MANAGERS } from '@loadgate/shared';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useMasterData, useUser } from '../../stores';
import { Callout, Card, Icon, ListRow, ProgressBar, Stack, Text } from '../common';
import { space } from '../../theme';

const STEPS = [
  { kind: 'depots', icon: 'warehouse' },
  { kind: 'carriers', icon: 'domain' },
  { kind: 'vehicles', icon: 'truck-outline' },
  { kind: 'drivers', icon: 'card-account-details-outline' },
  { kind: 'templates', icon: 'clipboard-list-outline' },
] as const;

/** What this branch still lacks for its first inspection. Gone once it lacks nothing. */
export const SetupGuide = memo(function SetupGuide() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const manages = MANAGERS.includes(useUser().role);
  const master = useMasterData();
  const has = (kind: (typeof STEPS)[number]['kind']) =>
    master[kind].all.length > 0 || master.unreadable.some(({ entity }) => entity === kind);
  const done = STEPS.filter(({ kind }) => has(kind)).length;

  if (!master.ready || done === STEPS.length) return null;
  if (!manages) {
    // Trucks and drivers can be added at the gate.
    const canInspect = has('depots') && has('carriers') && has('templates');
    return canInspect ? null : (
      <Callout title={t('home.setup.waitTitle')} message={t('home.setup.waitMessage')} testID="setup-wait" />
    );
  }
  const open = (kind: (typeof STEPS)[number]['kind']) => {
    if (kind === 'templates') navigation.navigate('TemplateList');
    // These are typed in, and saving comes back here. The lists of the others offer an import too.
    else if ((kind === 'depots' || kind === 'carriers') && !has(kind))
      navigation.navigate('RecordForm', { kind });
    else navigation.navigate('MasterData', { kind });
  };
  const progress = t('home.setup.progress', { done, total: STEPS.length });
  return (
    <Card flush testID="setup-guide">
      <Stack gap="sm" style={{ padding: space.lg, paddingBottom: space.sm }}>
        <Text variant="section" role="heading" aria-level={2}>
          {t('home.setup.title')}
        </Text>
        <Text color="muted">{progress}</Text>
        <ProgressBar value={done / STEPS.length} label={progress} tone="ok" />
      </Stack>
      {STEPS.map(({ kind, icon }) => (
        <ListRow
          key={kind}
          icon={icon}
          tone={has(kind) ? 'ok' : 'primary'}
          title={t(`home.setup.${kind}.title`)}
          subtitle={t(has(kind) ? 'ui.done' : `home.setup.${kind}.hint`)}
          trailing={has(kind) ? <Icon name="check-circle" color="ok" /> : undefined}
          onPress={() => open(kind)}
          testID={`setup-${kind}`}
        />
      ))}
    </Card>
  );
});

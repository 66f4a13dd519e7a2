import { useTranslation } from 'react-i18next';
import { protectStorage } from '../../storage/tabs';
import { Button, Callout, IconDisc, PageSheet, Row, Stack, Text } from '../common';
import { STEP_ICONS, type InstallGuide } from './install-guides';

interface InstallSheetProps {
  guide: InstallGuide;
  workWaits: boolean;
  onClose: () => void;
}

export function InstallSheet({ guide, workWaits, onClose }: InstallSheetProps) {
  const { t } = useTranslation();
  return (
    <PageSheet
      visible
      testID="install-sheet"
      title={t('install.stepsTitle')}
      onClose={onClose}
      footer={
        guide.byPermission && (
          <Button grow label={t('install.ask')} onPress={protectStorage} testID="install-ask" />
        )
      }
    >
      <Stack gap="lg">
        {guide.startsEmpty && workWaits && (
          <Callout
            testID="install-send-first"
            tone="warning"
            title={t('install.sendFirstTitle')}
            message={t('install.sendFirstMessage')}
          />
        )}
        <Stack role="list" gap="lg">
          {guide.steps.map((step) => (
            <Row key={step} role="listitem" gap="md">
              <IconDisc icon={STEP_ICONS[step]} />
              <Stack grow>
                <Text>{t(`install.step.${step}`)}</Text>
              </Stack>
            </Row>
          ))}
        </Stack>
        <Text color="muted">{t('install.private')}</Text>
      </Stack>
    </PageSheet>
  );
}

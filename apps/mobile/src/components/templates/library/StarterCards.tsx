import { STARTER_TEMPLATES, type StarterTemplate } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { makeStyles } from '../../../theme';
import { Button, Callout, Card, Columns, IconDisc, type IconName, Row, Stack, Text } from '../../common';

const ICONS: Record<StarterTemplate, IconName> = {
  tanker: 'tanker-truck',
  truck: 'truck-outline',
  site: 'dump-truck',
};

interface StarterCardsProps {
  installing: StarterTemplate | undefined;
  onInstall: (starter: StarterTemplate) => void;
}

export function StarterCards({ installing, onInstall }: StarterCardsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <Columns min={260}>
        {STARTER_TEMPLATES.map((starter) => {
          const name = t(`templates.starter.${starter}.name`);
          return (
            <Card key={starter} style={styles.card}>
              <Row gap="md">
                <IconDisc icon={ICONS[starter]} tone="primary" />
                <Stack grow>
                  <Text variant="cardTitle">{name}</Text>
                </Stack>
              </Row>
              <Text color="muted" style={styles.about}>
                {t(`templates.starter.${starter}.about`)}
              </Text>
              <Button
                variant="tint"
                label={t('templates.useStarter')}
                accessibilityLabel={`${t('templates.useStarter')}: ${name}`}
                loading={installing === starter}
                disabled={installing !== undefined && installing !== starter}
                onPress={() => onInstall(starter)}
                testID={`starter-${starter}`}
              />
            </Card>
          );
        })}
      </Columns>
      <Callout icon="shield-account-outline" message={t('templates.adviserNotice')} />
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { flexGrow: 1, borderWidth: 1, borderColor: colors.divider },
  about: { flexGrow: 1 },
}));

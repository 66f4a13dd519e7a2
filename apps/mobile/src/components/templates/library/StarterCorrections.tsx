import type { TemplateSummary } from '@loadgate/shared';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApi } from '../../../stores';
import { space } from '../../../theme';
import { Button, Callout, Row } from '../../common';
import { TEMPLATES_KEY } from '../template-queries';
import type { TemplateCommands } from './useTemplateCommands';

/** More would push the list off a phone's screen. The next ones show as these are done. */
const MOST_SHOWN = 3;

interface StarterCorrectionsProps {
  templates: readonly TemplateSummary[];
  commands: Pick<TemplateCommands, 'correct' | 'correcting'>;
}

/** Offers a starter's corrections to the templates that were made from it. */
export function StarterCorrections({
  templates,
  commands: { correct, correcting },
}: StarterCorrectionsProps) {
  const { t } = useTranslation();
  const api = useApi();
  const { data } = useQuery({
    queryKey: [...TEMPLATES_KEY, 'starter-corrections'],
    queryFn: () => api.templateLibrary.starterCorrections(),
  });
  const offered = templates.filter(({ id }) => data?.templateIds.includes(id)).slice(0, MOST_SHOWN);
  if (offered.length === 0) return null;
  return (
    <View style={styles.offer}>
      <Callout
        tone="warning"
        title={t('templates.corrections.title')}
        message={t('templates.corrections.message')}
        testID="starter-corrections"
      >
        <Row wrap gap="sm">
          {offered.map((template) => (
            <Button
              key={template.id}
              variant="outline"
              size="min"
              label={t('templates.corrections.action', { name: template.name })}
              loading={correcting === template.id}
              disabled={correcting !== undefined && correcting !== template.id}
              onPress={() => correct(template)}
              testID="correct-starter"
            />
          ))}
        </Row>
      </Callout>
    </View>
  );
}

const styles = StyleSheet.create({ offer: { paddingHorizontal: space.lg, paddingTop: space.md } });

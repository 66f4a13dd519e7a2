import { languageName, placeName, type TemplateChange, type TemplateContent } from '@loadgate/shared';
import { StyleSheet } from 'react-native';
import { useReader } from '../../../hooks/useReader';
import { Badge, Icon, Row, Stack, Text } from '../../common';
import { LongList } from '../../common/LongList';
import { useFieldText } from './useFieldText';

const LOOKS = {
  added: { tone: 'ok', icon: 'plus-circle-outline' },
  changed: { tone: 'primary', icon: 'pencil-circle-outline' },
  removed: { tone: 'nok', icon: 'minus-circle-outline' },
} as const;
const KINDS = ['added', 'changed', 'removed'] as const;

interface ChangeListProps {
  changes: readonly TemplateChange[];
  before: TemplateContent;
  after: TemplateContent;
}

export function ChangeList({ changes, before: older, after: newer }: ChangeListProps) {
  const reader = useReader();
  const { t } = reader;
  const { compare } = useFieldText(newer.sections, older.sections);
  if (changes.length === 0)
    return (
      <Text color="muted" testID="no-changes">
        {t('templates.change.none')}
      </Text>
    );

  const render = ({ kind, section, point, fields, moved, before = {}, after = {} }: TemplateChange) => (
    <Row align="flex-start" gap="md" testID={`change-${kind}`}>
      <Icon name={LOOKS[kind].icon} color={LOOKS[kind].tone} />
      <Stack grow gap="none">
        <Text variant="label">
          {section ? placeName({ section, point }, reader) : t('templates.settings')}
        </Text>
        <Text variant="meta" color="muted">
          {[
            t(`templates.change.${moved && fields.length === 0 ? 'moved' : kind}`),
            moved && fields.length > 0 && t('templates.change.moved'),
            section && (point ? placeName({ section }, reader) : t('templates.column.title')),
            kind !== 'changed' && point && t(`templates.type.${point.type}`),
            kind !== 'changed' && point?.critical && t('finding.critical'),
          ]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        {fields.map((field) => {
          const { first, second, language } = compare(before, after, field);
          const name = t(`templates.field.${field}`) + (language ? ` (${languageName(language)})` : '');
          return (
            <Text key={field} variant="meta">
              {t('templates.change.field', { name })}
              {first !== second && (
                <>
                  <Text variant="meta" color="muted" style={styles.old}>
                    {first}
                  </Text>
                  {t('templates.change.becomes')}
                </>
              )}
              <Text variant="meta" bold>
                {second}
              </Text>
            </Text>
          );
        })}
      </Stack>
    </Row>
  );

  // What was added is expected; what went or changed is what a reviewer must not miss.
  const ordered = [...KINDS].reverse().flatMap((kind) => changes.filter((change) => change.kind === kind));
  return (
    <Stack>
      <Row wrap testID="change-counts">
        {KINDS.map((kind) => {
          const total = changes.filter((change) => change.kind === kind).length;
          return (
            total > 0 && (
              <Badge
                key={kind}
                tone={LOOKS[kind].tone}
                label={t('templates.change.count', { name: t(`templates.change.${kind}`), total })}
              />
            )
          );
        })}
      </Row>
      <LongList items={ordered} render={render} />
    </Stack>
  );
}

const styles = StyleSheet.create({ old: { textDecorationLine: 'line-through' } });

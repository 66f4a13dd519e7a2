import { LIMITS, type MasterKind, TABLE_FORMATS } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { device, useOnline } from '../../stores';
import { Callout, Card, EmptyState, Icon, ListRow, Row, RowGroup, Section, Stack, Text } from '../common';
import { useDownload } from './useDownload';

export function ChooseFile({ kind, onPick }: { kind: MasterKind; onPick: () => void }) {
  const { t } = useTranslation();
  const online = useOnline();
  const download = useDownload();
  const promises = [
    t(`imports.matching.${kind}`),
    t('imports.choose.blanks'),
    t('imports.choose.nothingSaved'),
  ];
  return (
    <>
      {!online && <Callout tone="warning" icon="cloud-off-outline" message={t('imports.choose.offline')} />}
      <Card flush>
        <EmptyState
          icon="file-table-outline"
          tone="primary"
          title={t('imports.choose.title')}
          message={t('imports.choose.formats', {
            rows: LIMITS.importRows,
            megabytes: LIMITS.fileBytes / 2 ** 20,
          })}
          action={{
            label: t('imports.choose.file'),
            icon: 'tray-arrow-up',
            onPress: onPick,
            testID: 'import-choose-file',
          }}
        />
      </Card>
      <Stack gap="sm">
        {promises.map((promise) => (
          <Row key={promise} align="flex-start">
            <Icon name="check" size={20} color="ok" />
            <Stack grow>
              <Text color="muted">{promise}</Text>
            </Stack>
          </Row>
        ))}
      </Stack>
      <Section title={t('imports.template.title')}>
        <RowGroup>
          {TABLE_FORMATS.map((format) => (
            <ListRow
              key={format}
              testID={`import-template-${format}`}
              title={t(`imports.template.${format}`)}
              trailing={<Icon name="download" color="primary" />}
              disabled={download.isPending}
              onPress={() =>
                download.mutate({
                  name: t(`records.kind.${kind}.title`),
                  load: (call) =>
                    device()
                      .api()
                      .imports.template({ ...call, params: { kind }, query: { format } }),
                })
              }
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

import { DUE_STATES, type RecordKind, type RecordOverview } from '@loadgate/shared';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Icon, ListRow, QueryState, Row, RowGroup, Screen, Section, Text } from '../common';
import { DuplicatesRow } from './duplicates/DuplicatesRow';
import { KINDS } from './record-kinds';
import { useOverview } from './record-queries';

const ORDER: RecordKind[] = ['vehicles', 'drivers', 'carriers', 'depots', 'products', 'documentTypes'];

export function MasterDataHub() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const overview = useOverview();
  return (
    <Screen title={t('records.title')} testID="master-data" onRefresh={overview.refetch}>
      <Section title={t('records.hub.records')}>
        <RowGroup>
          {ORDER.map((kind) => (
            <ListRow
              key={kind}
              testID={`kind-${kind}`}
              icon={KINDS[kind].icon}
              title={t(`records.kind.${kind}.title`)}
              subtitle={t(`records.kind.${kind}.about`)}
              trailing={
                <Row gap="xs">
                  <Text color="muted">{overview.data && format.number(overview.data.counts[kind])}</Text>
                  <Icon name="chevron-right" color="muted" />
                </Row>
              }
              onPress={() => navigation.dispatch(StackActions.push('MasterData', { kind }))}
            />
          ))}
          <ListRow
            testID="own-fields"
            icon="form-textbox"
            title={t('records.field.fields')}
            subtitle={t('ownFields.about')}
            onPress={() => navigation.navigate('OwnFields')}
          />
        </RowGroup>
      </Section>
      <QueryState query={overview}>{(data) => <Attention overview={data} />}</QueryState>
    </Screen>
  );
}

function Attention({ overview: { documents, provisional, duplicatePlates } }: { overview: RecordOverview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const worst = DUE_STATES.find((state) => documents[state] > 0);
  const waiting = provisional.vehicles + provisional.drivers;
  return (
    <Section title={t('records.hub.attention')}>
      <RowGroup>
        {duplicatePlates > 0 && <DuplicatesRow plates={duplicatePlates} />}
        <ListRow
          testID="due-documents"
          icon="calendar-alert-outline"
          tone={worst === 'expired' ? 'nok' : worst ? 'warning' : 'ok'}
          title={t('records.due.title')}
          subtitle={worst ? t('records.due.summary', documents) : t('records.due.allValid')}
          onPress={() => navigation.navigate('DueDocuments', { state: worst })}
        />
        <ListRow
          testID="provisional-records"
          icon="boom-gate-outline"
          tone={waiting > 0 ? 'warning' : 'ok'}
          title={t('records.provisional.title')}
          subtitle={
            waiting > 0
              ? t('records.provisional.waiting', { number: waiting })
              : t('records.provisional.none')
          }
          onPress={() => navigation.navigate('ProvisionalRecords')}
        />
      </RowGroup>
    </Section>
  );
}

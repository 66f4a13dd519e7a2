import { LIMITS, OWN_FIELD_KINDS, type OwnField, type OwnFieldKind } from '@loadgate/shared';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChipGroup, EmptyState, QueryState, Screen, Text } from '../../components/common';
import { RECORDS } from '../../components/master-data/record-queries';
import { OwnFieldList } from '../../components/own-fields/OwnFieldList';
import { OwnFieldSheet } from '../../components/own-fields/OwnFieldSheet';
import { useApi } from '../../stores';

export function OwnFieldsScreen() {
  const { t } = useTranslation();
  const api = useApi();
  const [kind, setKind] = useState<OwnFieldKind>('vehicles');
  const [editing, setEditing] = useState<OwnField | 'new'>();
  const query = useQuery({ queryKey: [RECORDS, 'ownFields'], queryFn: () => api.ownFields.list() });
  const fields = query.data?.items.filter((field) => field.kind === kind) ?? [];

  return (
    <Screen
      title={t('records.field.fields')}
      testID="own-fields-screen"
      onRefresh={query.refetch}
      footer={
        <Button
          grow
          icon="plus"
          label={t('ownFields.add')}
          disabled={!query.data || fields.length >= LIMITS.ownFields}
          onPress={() => setEditing('new')}
          testID="add-own-field"
        />
      }
    >
      <ChipGroup
        label={t('records.hub.records')}
        options={OWN_FIELD_KINDS.map((value) => ({ value, label: t(`records.kind.${value}.title`) }))}
        value={kind}
        onChange={setKind}
        testID="own-kind"
      />
      <QueryState query={query}>
        {() =>
          fields.length === 0 ? (
            <EmptyState icon="form-textbox" title={t('ownFields.none')} message={t('ownFields.noneHint')} />
          ) : (
            <>
              <OwnFieldList fields={fields} onOpen={setEditing} />
              <Text variant="meta" color="muted">
                {t('ownFields.used', { used: fields.length, most: LIMITS.ownFields })}
              </Text>
            </>
          )
        }
      </QueryState>
      {editing && (
        <OwnFieldSheet
          kind={kind}
          opened={editing === 'new' ? undefined : editing}
          all={fields}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}

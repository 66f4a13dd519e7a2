import { hasField, VEHICLE_TYPES, type RecordKind, type RecordQuery } from '@loadgate/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../stores';
import {
  Button,
  ChipGroup,
  Field,
  IconButton,
  PageSheet,
  Row,
  SearchField,
  SelectField,
  Stack,
  SwitchField,
} from '../../common';
import { KINDS } from '../record-kinds';
import { RecordPicker } from '../RecordPicker';
import type { ListQuery, Status } from './useListQuery';

interface ListToolbarProps {
  kind: RecordKind;
  list: ListQuery;
}

export function ListToolbar({ kind, list }: ListToolbarProps) {
  const { t } = useTranslation();
  const [filtering, setFiltering] = useState(false);
  const statuses: Status[] = hasField(kind, 'provisional')
    ? ['inUse', 'blocked', 'provisional', 'archived']
    : ['inUse', 'archived'];
  const close = () => setFiltering(false);
  return (
    <>
      <Row>
        <Stack grow>
          <SearchField
            testID="record-search"
            maxLength={100}
            placeholder={t(`records.kind.${kind}.search`)}
            value={list.text}
            onChangeText={list.setText}
          />
        </Stack>
        <IconButton
          testID="record-filters"
          icon="tune-variant"
          label={t('records.list.filters')}
          count={list.filterCount}
          onPress={() => setFiltering(true)}
        />
      </Row>
      <ChipGroup
        scroll
        testID="status"
        label={t('records.list.status')}
        options={statuses.map((value) => ({ value, label: t(`records.state.${value}`) }))}
        value={list.status}
        onChange={list.setStatus}
      />
      <PageSheet
        visible={filtering}
        title={t('records.list.filters')}
        onClose={close}
        footer={
          <>
            <Button
              grow
              variant="outline"
              label={t('records.list.clearFilters')}
              disabled={!list.narrowed}
              onPress={list.clear}
            />
            <Button grow label={t('ui.done')} onPress={close} testID="filters-done" />
          </>
        }
      >
        <Filters kind={kind} list={list} />
        <Ordering kind={kind} list={list} />
      </PageSheet>
    </>
  );
}

function Filters({ kind, list: { filters, filterBy } }: ListToolbarProps) {
  const { t } = useTranslation();
  const branches = useSession((session) => session.branches);
  const all = t('ui.all');
  return (
    <>
      {hasField(kind, 'carrierId') && (
        <RecordPicker
          kind="carriers"
          testID="filter-carrier"
          label={t('records.field.carrierId')}
          placeholder={all}
          only={{ archived: undefined }}
          value={filters.carrierId}
          onChange={(carrierId) => filterBy({ carrierId })}
          onClear={() => filterBy({ carrierId: undefined })}
        />
      )}
      {kind === 'vehicles' && (
        <SelectField
          testID="filter-type"
          label={t('records.field.type')}
          placeholder={all}
          options={VEHICLE_TYPES.map((value) => ({ value, label: t(`vehicleType.${value}`) }))}
          value={filters.type}
          onChange={(type) => filterBy({ type })}
          onClear={() => filterBy({ type: undefined })}
        />
      )}
      {kind === 'carriers' && (
        <SelectField
          label={t('records.field.type')}
          placeholder={all}
          options={[
            { value: 'true', label: t('records.field.ownFleet') },
            { value: 'false', label: t('records.value.partner') },
          ]}
          value={filters.ownFleet?.toString()}
          onChange={(value) => filterBy({ ownFleet: value === 'true' })}
          onClear={() => filterBy({ ownFleet: undefined })}
        />
      )}
      {kind === 'depots' && branches.length > 1 && (
        <SelectField
          label={t('records.field.branchId')}
          placeholder={all}
          options={branches.map(({ id, name }) => ({ value: id, label: name }))}
          value={filters.branchId}
          onChange={(branchId) => filterBy({ branchId })}
          onClear={() => filterBy({ branchId: undefined })}
        />
      )}
    </>
  );
}

function Ordering({ kind, list: { order, setOrder } }: ListToolbarProps) {
  const { t } = useTranslation();
  const labels: Record<RecordQuery['sort'], string> = {
    name: t(`records.field.${KINDS[kind].heading}`),
    type: t('records.field.type'),
    carrier: t('records.field.carrierId'),
    licenceExpiry: t('records.field.licenceExpiry'),
    updatedAt: t('records.list.updatedAt'),
  };
  return (
    <>
      <Field label={t('records.list.sort')}>
        <ChipGroup
          label={t('records.list.sort')}
          options={KINDS[kind].sorts.map((value) => ({ value, label: labels[value] }))}
          value={order.sort}
          onChange={(sort) => setOrder({ sort, descending: sort === 'updatedAt' })}
        />
      </Field>
      <SwitchField
        label={t('records.list.descending')}
        value={order.descending}
        onChange={(descending) => setOrder({ ...order, descending })}
      />
    </>
  );
}

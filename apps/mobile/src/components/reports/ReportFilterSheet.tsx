import { calendarDateSchema, INSPECTION_FLAGS, RESULTS, type ReportFilters } from '@loadgate/shared';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { device, useUser } from '../../stores';
import { Button, ChipGroup, Columns, Field, FormDate, PageSheet, SelectField, useZodForm } from '../common';
import { CHOICE_FILTERS, isBackwards, type ChoiceFilter, type ReportSearch } from './report-filters';

interface ReportFilterSheetProps {
  search: ReportSearch;
  onApply: (search: ReportSearch) => void;
  onClose: () => void;
}

const periodSchema = z.object({ from: calendarDateSchema.nullable(), to: calendarDateSchema.nullable() });

async function findChoices(filter: ChoiceFilter, search: string) {
  const { items } = await device().api().reports.choices({ query: { filter, search } });
  return items.map(({ id, name }) => ({ value: id, label: name }));
}

export function ReportFilterSheet({ search, onApply, onClose }: ReportFilterSheetProps) {
  const { t } = useTranslation();
  const isCarrier = useUser().role === 'carrier';
  const [{ filters, names }, setDraft] = useState(search);
  const set = <Key extends keyof ReportFilters>(key: Key, value: ReportFilters[Key] | null, name?: string) =>
    setDraft((draft) => ({
      filters: { ...draft.filters, [key]: value ?? undefined },
      names: { ...draft.names, [key]: name },
    }));
  const { control, submit } = useZodForm(periodSchema, {
    defaultValues: { from: search.filters.from ?? null, to: search.filters.to ?? null },
  });
  const backwards = isBackwards(useWatch({ control }));
  const apply = submit(({ from, to }) =>
    onApply({ filters: { ...filters, from: from ?? undefined, to: to ?? undefined }, names }),
  );
  const all = { value: 'all', label: t('ui.all') } as const;
  const results = [all, ...RESULTS.map((value) => ({ value, label: t(`result.${value}`) }))];
  const flags = [all, ...INSPECTION_FLAGS.map((value) => ({ value, label: t(`flags.${value}.title`) }))];

  return (
    <PageSheet
      visible
      title={t('reportList.filters')}
      onClose={onClose}
      testID="report-filters"
      footer={
        <>
          <Button
            variant="outline"
            label={t('ui.clear')}
            onPress={() => onApply({ filters: {}, names: {} })}
            testID="filters-clear"
          />
          <Button
            grow
            submits
            label={t('reportList.apply')}
            disabled={backwards}
            onPress={apply}
            testID="filters-apply"
          />
        </>
      }
    >
      <Columns min={200}>
        <FormDate control={control} name="from" label={t('reportList.filter.from')} testID="filter-from" />
        <FormDate
          control={control}
          name="to"
          label={t('reportList.filter.to')}
          {...(backwards && { error: t('reportList.backwards') })}
          testID="filter-to"
        />
      </Columns>
      <Field label={t('reportList.filter.result')}>
        <ChipGroup
          label={t('reportList.filter.result')}
          options={results}
          value={filters.result ?? 'all'}
          onChange={(result) => set('result', result === 'all' ? null : result)}
          testID="filter-result"
        />
      </Field>
      {!isCarrier && (
        <Field label={t('reportList.filter.flag')}>
          <ChipGroup
            label={t('reportList.filter.flag')}
            options={flags}
            value={filters.flag ?? 'all'}
            onChange={(flag) => set('flag', flag === 'all' ? null : flag)}
            testID="filter-flag"
          />
        </Field>
      )}
      <Columns min={240}>
        {CHOICE_FILTERS.filter((filter) => !(isCarrier && filter === 'carrierId')).map((filter) => (
          <SelectField
            key={filter}
            label={t(`reportList.filter.${filter}`)}
            placeholder={t('ui.all')}
            value={filters[filter]}
            valueLabel={filters[filter] && (names[filter] ?? t('reportList.chosen'))}
            search={(text) => findChoices(filter, text)}
            onChange={(id, { label }) => set(filter, id, label)}
            onClear={() => set(filter, null)}
            testID={`filter-${filter.replace('Id', '')}`}
          />
        ))}
      </Columns>
    </PageSheet>
  );
}

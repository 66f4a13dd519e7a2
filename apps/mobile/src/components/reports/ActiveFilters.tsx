import { reportFiltersSchema } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { Chip, Row } from '../common';
import type { ReportSearch } from './report-filters';

const KEYS = reportFiltersSchema.keyof().exclude(['plate']).options;

/** A chip for each filter in force; pressing one lifts it. */
export function ActiveFilters({
  search: { filters, names },
  onChange,
}: {
  search: ReportSearch;
  onChange: (search: ReportSearch) => void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const active = KEYS.filter((key) => filters[key]);
  const values: ReportSearch['names'] = {
    ...names,
    from: filters.from && format.day(filters.from),
    to: filters.to && format.day(filters.to),
    result: filters.result && t(`result.${filters.result}`),
    flag: filters.flag && t(`flags.${filters.flag}.title`),
  };
  if (active.length === 0) return null;
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled">
      <Row>
        {active.map((key) => (
          <Chip
            key={key}
            icon="close"
            label={t('reportList.activeFilter', {
              name: t(`reportList.filter.${key}`),
              value: values[key] ?? t('reportList.chosen'),
            })}
            onPress={() => onChange({ filters: { ...filters, [key]: undefined }, names })}
            testID="active-filter"
          />
        ))}
      </Row>
    </ScrollView>
  );
}

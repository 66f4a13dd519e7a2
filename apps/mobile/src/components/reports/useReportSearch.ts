import { reportFiltersSchema } from '@loadgate/shared';
import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSearchText } from '../../hooks/useSearchText';
import type { ScreenProps } from '../../navigation/types';
import { CHOICE_FILTERS, type ReportSearch } from './report-filters';

type Props = ScreenProps<'ReportSearch'>;
type Link = Record<string, string | undefined>;

/** In a link, `carrierName` says what to call `carrierId`. */
const nameParam = (filter: string) => filter.replace(/Id$/, 'Name');

function searchOf(link: Link = {}): ReportSearch {
  const names = CHOICE_FILTERS.map((filter) => [filter, link[nameParam(filter)] ?? link.name] as const);
  return { filters: reportFiltersSchema.safeParse(link).data ?? {}, names: Object.fromEntries(names) };
}

function linkOf({ filters, names }: ReportSearch): Link {
  const named = CHOICE_FILTERS.map(
    (filter) => [nameParam(filter), filters[filter] && names[filter]] as const,
  );
  return Object.fromEntries([...Object.entries(filters), ...named].filter(([, value]) => value));
}

const isSameLink = (one: Link, other: Link = {}) =>
  Object.keys({ ...one, ...other }).every((key) => one[key] === other[key]);

/** The search in view, kept in the screen's address so that it survives a reload and can be passed on. */
export function useReportSearch() {
  const navigation = useNavigation<Props['navigation']>();
  const { params } = useRoute<Props['route']>();
  const focused = useIsFocused();
  const [search, setSearch] = useState(() => searchOf(params));
  const filters = { ...search.filters, plate: useSearchText(search.filters.plate?.trim()) || undefined };

  const link = linkOf({ filters, names: search.names });
  useEffect(() => {
    if (focused && !isSameLink(link, params)) navigation.replaceParams(link);
  });

  return { search, setSearch, filters };
}

import { foldText, localize, searchSheets, type Sheet } from '@loadgate/shared';
import { useMemo } from 'react';

import { useReader } from '../../hooks/useReader';
import { useMasterData } from '../../stores';
import type { Option } from '../common';

/** The sheets on this device, archived ones included, in the order of their titles in the user's language. */
export function useSheetsByTitle(): readonly Sheet[] {
  const { languages } = useReader();
  const { all } = useMasterData().sheets;
  return useMemo(
    () =>
      all
        .map((sheet) => ({ sheet, key: foldText(localize(sheet.title, languages)) }))
        .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
        .map(({ sheet }) => sheet),
    [all, languages],
  );
}

/** A search of the sheets that can be chosen, for a select field. */
export function useSheetOptions(): (query: string) => Option[] {
  const { languages } = useReader();
  const sheets = useSheetsByTitle();
  return (query) =>
    searchSheets(sheets, query)
      .filter((sheet) => !sheet.archived)
      .map(({ id, title, regulation, tags }) => ({
        value: id,
        label: localize(title, languages),
        detail: [regulation, ...tags].filter(Boolean).join(' · '),
      }));
}

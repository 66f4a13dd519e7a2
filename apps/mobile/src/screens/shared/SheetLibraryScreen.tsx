import { MANAGERS, searchableSheetText, searchSheets, untranslatedParts, type Sheet } from '@loadgate/shared';
import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';

import {
  Button,
  Callout,
  ChipGroup,
  DataList,
  EmptyState,
  IconButton,
  PageSheet,
  Screen,
  SearchField,
  Section,
  Stack,
  type Option,
} from '../../components/common';
import { UnlistedEdits } from '../../components/saving/UnlistedEdits';
import { NEW_SHEET } from '../../components/sheets/editor/useSheetStart';
import { PointLinks } from '../../components/sheets/PointLinks';
import { SheetLibraryCard } from '../../components/sheets/SheetLibraryCard';
import { SheetPanel } from '../../components/sheets/SheetPanel';
import { useSheetsByTitle } from '../../components/sheets/useSheetsByTitle';
import { useSheetUsage } from '../../components/sheets/useSheetUsage';
import { useReader } from '../../hooks/useReader';
import type { ScreenProps } from '../../navigation/types';
import { device, useUser } from '../../stores';
import { unsentIds } from '../../stores/unsent-edits';

type Filter = 'all' | 'untranslated' | 'archived' | `tag:${string}`;

export function SheetLibraryScreen({ navigation }: ScreenProps<'SheetLibrary'>) {
  const { t, languages } = useReader();
  const { id: userId, role } = useUser();
  const manages = MANAGERS.includes(role);
  const sheets = useSheetsByTitle();
  const { data: usage, refetch } = useSheetUsage(manages);
  const { data: unsaved = [], refetch: rereadUnsaved } = useQuery({
    queryKey: ['sheets', 'unsaved'],
    queryFn: () => unsentIds('sheet', userId),
    enabled: manages,
  });
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const [openId, setOpenId] = useState<string | null>(null);
  const [listingGaps, setListingGaps] = useState(false);

  useFocusEffect(
    useCallback(() => {
      void device().master.refresh();
      if (manages) void Promise.all([refetch(), rereadUnsaved()]);
    }, [manages, refetch, rereadUnsaved]),
  );

  // Done once the list is on screen, so that the first letter typed does not pay for it.
  useEffect(() => sheets.forEach(searchableSheetText), [sheets]);

  const missingLanguages = useMemo(() => {
    const wanted = [...new Set([...languages, ...(usage?.userLanguages ?? [])])];
    const missingIn = (sheet: Sheet) =>
      wanted.filter((language) => untranslatedParts(sheet, language).length > 0);
    return new Map(manages ? sheets.map((sheet) => [sheet.id, missingIn(sheet)]) : []);
  }, [manages, sheets, languages, usage]);

  const passes = (sheet: Sheet, wanted: Filter) => {
    if (sheet.archived || wanted === 'archived') return sheet.archived && wanted === 'archived';
    if (wanted === 'untranslated') return !!missingLanguages.get(sheet.id)?.length;
    return wanted === 'all' || sheet.tags.some((tag) => wanted === `tag:${tag}`);
  };
  const tags = useMemo(
    () => [...new Set(sheets.flatMap((sheet) => (sheet.archived ? [] : sheet.tags)))].sort(),
    [sheets],
  );
  const managerFilters = (['untranslated', 'archived'] as const).filter(
    (value) => manages && (value === filter || sheets.some((sheet) => passes(sheet, value))),
  );
  const filters: Option<Filter>[] = [
    { value: 'all', label: t('ui.all') },
    ...managerFilters.map((value) => ({ value, label: t(`sheets.filters.${value}`) })),
    ...tags.map((tag) => ({ value: `tag:${tag}` as const, label: tag, icon: 'tag-outline' as const })),
  ];
  const found = searchSheets(sheets, query).filter((sheet) => passes(sheet, filter));

  const edit = (id?: string) => {
    setOpenId(null);
    navigation.navigate('SheetEditor', id ? { id } : undefined);
  };
  const create = { label: t('sheets.create'), icon: 'plus', onPress: () => edit() } as const;
  const gaps = usage?.criticalWithoutSheet ?? [];
  const unlisted = unsaved.find((id) => id !== NEW_SHEET && !sheets.some((sheet) => sheet.id === id));
  const usedBy = openId ? usage?.pointsBySheet[openId] : undefined;

  return (
    <Screen
      scroll={false}
      title={t('sheets.title')}
      actions={[manages && { ...create, testID: 'sheet-create' }]}
      toolbar={
        sheets.length > 0 && (
          <>
            <SearchField
              value={query}
              onChangeText={setQuery}
              placeholder={t('sheets.search')}
              testID="sheet-search"
            />
            {filters.length > 1 && (
              <ChipGroup
                scroll
                label={t('sheets.filters.label')}
                options={filters}
                value={filter}
                onChange={setFilter}
                testID="sheet-filter"
              />
            )}
          </>
        )
      }
    >
      <DataList
        testID="sheet-list"
        items={found}
        keyOf={(sheet) => sheet.id}
        onPress={(sheet) => setOpenId(sheet.id)}
        renderCard={(sheet) => (
          <SheetLibraryCard
            sheet={sheet}
            unsaved={unsaved.includes(sheet.id)}
            missingLanguages={missingLanguages.get(sheet.id)}
            pointCount={usage && (usage.pointsBySheet[sheet.id]?.length ?? 0)}
          />
        )}
        renderAction={
          manages
            ? (sheet) => (
                <IconButton
                  icon="pencil-outline"
                  label={t('ui.edit')}
                  onPress={() => edit(sheet.id)}
                  testID="sheet-edit"
                />
              )
            : undefined
        }
        header={
          !query &&
          (gaps.length > 0 || !!unlisted || unsaved.includes(NEW_SHEET)) && (
            <Stack>
              {!!unlisted && <UnlistedEdits onOpen={() => edit(unlisted)} />}
              {unsaved.includes(NEW_SHEET) && (
                <Callout
                  icon="content-save-edit-outline"
                  title={t('sheets.unsaved.newSheet')}
                  action={{
                    label: t('sheets.unsaved.resume'),
                    onPress: () => edit(),
                    testID: 'sheet-resume',
                  }}
                />
              )}
              {gaps.length > 0 && (
                <Callout
                  tone="warning"
                  title={t('sheets.gaps.count', { count: gaps.length })}
                  action={{
                    label: t('sheets.gaps.show'),
                    onPress: () => setListingGaps(true),
                    testID: 'sheet-gaps',
                  }}
                />
              )}
            </Stack>
          )
        }
        empty={
          sheets.length > 0 ? (
            <EmptyState
              icon="magnify"
              title={t('sheets.noMatch.title')}
              message={t('sheets.noMatch.message')}
            />
          ) : (
            <EmptyState
              icon="book-open-page-variant-outline"
              title={t('sheets.empty.title')}
              message={t(manages ? 'sheets.empty.manager' : 'sheets.empty.inspector')}
              action={manages ? create : undefined}
            />
          )
        }
      />
      <SheetPanel
        sheetId={openId}
        onClose={() => setOpenId(null)}
        footer={
          manages && openId ? (
            <Button
              grow
              variant="outline"
              icon="pencil-outline"
              label={t('ui.edit')}
              onPress={() => edit(openId)}
            />
          ) : undefined
        }
      >
        {usedBy && (
          <Section title={t('sheets.usedBy')}>
            <PointLinks points={usedBy} onLeave={() => setOpenId(null)} />
          </Section>
        )}
      </SheetPanel>
      <PageSheet visible={listingGaps} title={t('sheets.gaps.title')} onClose={() => setListingGaps(false)}>
        <PointLinks points={gaps} onLeave={() => setListingGaps(false)} />
      </PageSheet>
    </Screen>
  );
}

import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Button } from './Button';
import type { Option } from './Chip';
import { EmptyState, LoadingState } from './EmptyState';
import { OptionList } from './OptionList';
import { PageSheet } from './PageSheet';
import { ErrorState } from './QueryState';
import { SearchField } from './TextField';
import { useOptionSearch, type OptionSource } from './useOptionSearch';

export interface OptionSheetExtras<Value extends string> extends OptionSource<Value> {
  searchPlaceholder?: string;
  emptyTitle?: string;
  /** Offers to add what the list lacks; gets what was typed. */
  create?: { label: string; onPress: (query: string) => void };
}

interface OptionSheetProps<Value extends string> extends OptionSheetExtras<Value> {
  title: string;
  selected: readonly Value[];
  multiple?: boolean;
  onPick: (option: Option<Value>) => void;
  onClose: () => void;
}

const SEARCHABLE_FROM = 9;

/** The list behind a select. Mount it to open it. */
export function OptionSheet<Value extends string>(props: OptionSheetProps<Value>) {
  const { title, multiple, create, onClose } = props;
  const { t } = useTranslation();
  const typed = useRef('');
  const searchable = !!(props.find ?? props.search) || (props.options?.length ?? 0) >= SEARCHABLE_FROM;

  const footer = (create || multiple) && (
    <>
      {create && (
        <Button
          grow
          variant="outline"
          icon="plus"
          label={create.label}
          testID="option-create"
          onPress={() => {
            onClose();
            create.onPress(typed.current.trim());
          }}
        />
      )}
      {multiple && <Button grow label={t('ui.done')} onPress={onClose} testID="option-done" />}
    </>
  );

  return (
    <PageSheet
      visible
      title={title}
      onClose={onClose}
      scroll={false}
      tall={searchable}
      footer={footer}
      testID="option-sheet"
    >
      <Matches {...props} searchable={searchable} onType={(text) => (typed.current = text)} />
    </PageSheet>
  );
}

/** Holds the query, so that typing leaves the sheet around it alone. */
function Matches<Value extends string>(
  props: OptionSheetProps<Value> & { searchable: boolean; onType: (text: string) => void },
) {
  const { selected, multiple, emptyTitle, onPick } = props;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { matches, error } = useOptionSearch(props, query);
  const searching = query !== '';
  const short = !!props.find;

  const list = useMemo(() => {
    const nothing = matches ? (
      <EmptyState
        icon="magnify"
        title={searching ? t('ui.noMatch') : (emptyTitle ?? t('ui.nothingToChoose'))}
      />
    ) : (
      <LoadingState />
    );
    return (
      <OptionList
        options={matches}
        selected={selected}
        multiple={multiple}
        onPick={onPick}
        short={short}
        empty={error ? <ErrorState error={error} /> : nothing}
      />
    );
  }, [matches, error, searching, short, selected, multiple, emptyTitle, onPick, t]);

  return (
    <>
      {props.searchable && (
        <View style={styles.search}>
          <SearchField
            autoFocus
            value={query}
            onChangeText={(text) => {
              setQuery(text);
              props.onType(text);
            }}
            placeholder={props.searchPlaceholder}
            onSubmitEditing={() => matches?.length === 1 && matches[0] && onPick(matches[0])}
            testID="option-search"
          />
        </View>
      )}
      {list}
    </>
  );
}

const styles = StyleSheet.create({ search: { padding: space.lg, paddingBottom: space.sm } });

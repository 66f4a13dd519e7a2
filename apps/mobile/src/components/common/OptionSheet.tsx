import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { space, target } from '../../theme';
import { Button } from './Button';
import type { Option } from './Chip';
import { EmptyState, LoadingState } from './EmptyState';
import { Icon } from './Icon';
import { Divider, Stack } from './Layout';
import { PageSheet } from './PageSheet';
import { ErrorState } from './QueryState';
import { Text } from './Text';
import { SearchField } from './TextField';
import { Touchable } from './Touchable';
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
  const { title, selected, multiple, create, onPick, onClose } = props;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { matches, error } = useOptionSearch(props, query);
  const searchable = !!props.search || (props.options?.length ?? 0) >= SEARCHABLE_FROM;
  const only = matches?.length === 1 ? matches[0] : undefined;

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
            create.onPress(query.trim());
          }}
        />
      )}
      {multiple && <Button grow label={t('ui.done')} onPress={onClose} testID="option-done" />}
    </>
  );

  const nothing = matches ? (
    <EmptyState
      icon="magnify"
      title={query ? t('ui.noMatch') : (props.emptyTitle ?? t('ui.nothingToChoose'))}
    />
  ) : (
    <LoadingState />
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
      {searchable && (
        <View style={styles.search}>
          <SearchField
            autoFocus
            value={query}
            onChangeText={setQuery}
            placeholder={props.searchPlaceholder}
            onSubmitEditing={() => only && onPick(only)}
            testID="option-search"
          />
        </View>
      )}
      <FlatList
        data={matches}
        extraData={selected}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={12}
        windowSize={3}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={error ? <ErrorState error={error} /> : nothing}
        renderItem={({ item }) => (
          <OptionRow
            option={item}
            multiple={multiple}
            checked={selected.includes(item.value)}
            onPress={() => onPick(item)}
          />
        )}
      />
    </PageSheet>
  );
}

interface OptionRowProps {
  option: Option;
  multiple?: boolean;
  checked: boolean;
  onPress: () => void;
}

function OptionRow({ option, multiple, checked, onPress }: OptionRowProps) {
  return (
    <Touchable
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={checked}
      onPress={onPress}
      testID={`option-${option.value}`}
      style={styles.row}
    >
      {option.icon && <Icon name={option.icon} color={option.tone ?? 'muted'} />}
      <Stack grow gap="none">
        <Text variant="cardTitle" color={checked ? 'primary' : 'text'}>
          {option.label}
        </Text>
        {!!option.detail && (
          <Text variant="meta" color={option.tone ?? 'muted'}>
            {option.detail}
          </Text>
        )}
      </Stack>
      {checked ? (
        <Icon name={multiple ? 'checkbox-marked' : 'check'} color="primary" />
      ) : (
        multiple && <Icon name="checkbox-blank-outline" color="muted" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  search: { padding: space.lg, paddingBottom: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: target.glove,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});

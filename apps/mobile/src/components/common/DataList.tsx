import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { space, target, useBreakpoint, useTheme } from '../../theme';
import { Card } from './Card';
import { DataTableHeader, DataTableRow, type Column, type Sort } from './DataTableRow';
import { Row, Stack } from './Layout';
import { Checkbox } from './SwitchField';
import { Touchable } from './Touchable';

interface Selection<Item> {
  keys: ReadonlySet<string>;
  onChange: (keys: Set<string>) => void;
  /** Names an item's checkbox. */
  labelOf: (item: Item) => string;
}

interface DataListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** The inside of an item's card. */
  renderCard: (item: Item) => ReactNode;
  /** Makes it a table on tablets and desktops that have room for them. */
  columns?: readonly Column<Item>[];
  onPress?: (item: Item) => void;
  /** A control at the end of each item, such as a menu. */
  renderAction?: (item: Item) => ReactNode;
  actionWidth?: number;
  /** On a card, puts the control on a line of its own. */
  actionBelow?: boolean;
  sort?: Sort;
  onSort?: (sort: Sort) => void;
  selection?: Selection<Item>;
  onEndReached?: () => void;
  loadingMore?: boolean;
  onRefresh?: () => void;
  refreshing?: boolean;
  /** Scrolls with the list, above it. */
  header?: ReactNode;
  empty?: ReactElement;
  /** Each item gets `<testID>-item`. */
  testID?: string;
}

export function DataList<Item>(props: DataListProps<Item>) {
  const { items, keyOf, renderCard, onPress, renderAction, selection, testID } = props;
  const { t } = useTranslation();
  const { tones, textScale } = useTheme();
  const actionWidth = renderAction ? (props.actionWidth ?? target.glove) : 0;
  const tableWidth = Math.min(1000, (props.columns?.length ?? 0) * 150 + actionWidth);
  const roomy = useWindowDimensions().width >= tableWidth * textScale;
  const columns = useBreakpoint() !== 'phone' && roomy ? props.columns : undefined;
  const itemID = testID && `${testID}-item`;

  const renderItem = ({ item, index }: { item: Item; index: number }) => {
    const open = onPress && (() => onPress(item));
    const checkbox = selection && <ItemCheckbox selection={selection} item={item} itemKey={keyOf(item)} />;
    const action = renderAction?.(item);
    if (columns) {
      return (
        <DataTableRow
          {...{ item, columns, checkbox, action, actionWidth }}
          last={index === items.length - 1}
          onPress={open}
          testID={itemID}
        />
      );
    }
    const Body = open ? Touchable : View;
    return (
      <Card flush style={styles.card}>
        <Row gap="none">
          {checkbox}
          <Body
            testID={itemID}
            {...(open && { onPress: open, once: true })}
            style={[styles.cardBody, !!checkbox && styles.afterCheckbox]}
          >
            {renderCard(item)}
          </Body>
          {!!action && !props.actionBelow && <View style={styles.cardAction}>{action}</View>}
        </Row>
        {!!action && props.actionBelow && <View style={styles.actionBelow}>{action}</View>}
      </Card>
    );
  };

  const allChosen = !!selection && selection.keys.size >= items.length;
  const chooseAll = selection && (
    <Checkbox
      label={t('ui.selectAll')}
      testID="select-all"
      checked={allChosen || (selection.keys.size > 0 && 'mixed')}
      onPress={() => selection.onChange(new Set(allChosen ? [] : items.map(keyOf)))}
    />
  );

  return (
    <FlatList
      testID={testID}
      data={items}
      keyExtractor={keyOf}
      renderItem={renderItem}
      initialNumToRender={14}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      onEndReached={props.onEndReached}
      onRefresh={props.onRefresh}
      refreshing={props.onRefresh && (props.refreshing ?? false)}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          {!!props.header && <Stack style={styles.header}>{props.header}</Stack>}
          {columns && items.length > 0 && (
            <DataTableHeader
              columns={columns}
              sort={props.sort}
              onSort={props.onSort}
              checkbox={chooseAll}
              actionWidth={actionWidth}
            />
          )}
        </>
      }
      ListEmptyComponent={props.empty}
      ListFooterComponent={
        props.loadingMore ? (
          <ActivityIndicator aria-label={t('ui.loading')} color={tones.primary.text} style={styles.more} />
        ) : null
      }
    />
  );
}

function ItemCheckbox<Item>({
  selection,
  item,
  itemKey,
}: {
  selection: Selection<Item>;
  item: Item;
  itemKey: string;
}) {
  const toggle = () => {
    const keys = new Set(selection.keys);
    if (!keys.delete(itemKey)) keys.add(itemKey);
    selection.onChange(keys);
  };
  return (
    <Checkbox
      label={selection.labelOf(item)}
      checked={selection.keys.has(itemKey)}
      onPress={toggle}
      testID="select-item"
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xl },
  header: { marginBottom: space.md },
  card: { marginBottom: space.sm },
  cardBody: { flex: 1, gap: space.xs, padding: space.lg },
  afterCheckbox: { paddingStart: space.xs },
  cardAction: { paddingEnd: space.sm },
  actionBelow: { paddingHorizontal: space.lg, paddingBottom: space.md },
  more: { padding: space.lg },
});

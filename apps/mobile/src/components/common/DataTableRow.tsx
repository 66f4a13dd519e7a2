import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, radius, space, target } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Column<Item, Key extends string = string> {
  key: Key;
  title: string;
  /** Plain text, or an element such as a badge. Not a control: use the list's `renderAction` for that. */
  render: (item: Item) => ReactNode;
  /** Its share of the width; 1 by default. */
  flex?: number;
  sortable?: boolean;
}

export interface Sort<Key extends string = string> {
  key: Key;
  descending: boolean;
}

interface HeaderProps<Item> {
  columns: readonly Column<Item>[];
  sort?: Sort;
  onSort?: (sort: Sort) => void;
  checkbox?: ReactNode;
  actionWidth: number;
}

export function DataTableHeader<Item>({ columns, sort, onSort, checkbox, actionWidth }: HeaderProps<Item>) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="none" style={[styles.line, styles.header, { paddingEnd: actionWidth }]}>
      {checkbox}
      <View style={styles.cells}>
        {columns.map(({ key, title, flex = 1, sortable }) => {
          const sorted = sort?.key === key;
          const label = (
            <Text variant="label" color={sorted ? 'primary' : 'muted'} style={styles.shrink}>
              {title}
            </Text>
          );
          if (!sortable || !onSort) {
            return (
              <View key={key} style={[styles.heading, { flex }]}>
                {label}
              </View>
            );
          }
          return (
            <Touchable
              key={key}
              feedback="fade"
              testID={`sort-${key}`}
              aria-label={t('ui.sortBy', { column: title })}
              onPress={() => onSort({ key, descending: sorted && !sort.descending })}
              style={[styles.heading, { flex }]}
            >
              {label}
              {sorted && (
                <Icon name={sort.descending ? 'arrow-down' : 'arrow-up'} size={16} color="primary" />
              )}
            </Touchable>
          );
        })}
      </View>
    </Row>
  );
}

interface RowProps<Item> extends Pick<HeaderProps<Item>, 'columns' | 'checkbox' | 'actionWidth'> {
  item: Item;
  last: boolean;
  action?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

export function DataTableRow<Item>({
  item,
  columns,
  last,
  checkbox,
  action,
  actionWidth,
  onPress,
  testID,
}: RowProps<Item>) {
  const styles = useStyles();
  const cells = columns.map(({ key, flex = 1, render }, index) => {
    const content = render(item);
    return (
      <View key={key} style={[styles.cell, { flex }]}>
        {typeof content === 'object' ? (
          content
        ) : (
          <Text numberOfLines={3} variant={index === 0 ? 'cardTitle' : 'body'}>
            {content}
          </Text>
        )}
      </View>
    );
  });
  return (
    <Row gap="none" style={[styles.line, last && styles.last]}>
      {checkbox}
      {onPress ? (
        <Touchable once testID={testID} onPress={onPress} style={[styles.cells, styles.row]}>
          {cells}
        </Touchable>
      ) : (
        <View testID={testID} style={[styles.cells, styles.row]}>
          {cells}
        </View>
      )}
      <View style={[styles.action, { width: actionWidth }]}>{action}</View>
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  line: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.divider },
  header: { borderTopStartRadius: radius.card, borderTopEndRadius: radius.card },
  last: {
    borderBottomWidth: 0,
    borderBottomStartRadius: radius.card,
    borderBottomEndRadius: radius.card,
    overflow: 'hidden',
  },
  cells: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.lg },
  row: { minHeight: target.glove, paddingVertical: space.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: target.control,
    minWidth: 0,
  },
  cell: { minWidth: 0 },
  shrink: { flexShrink: 1 },
  action: { alignItems: 'center' },
}));

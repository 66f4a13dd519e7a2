import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { makeStyles, space, target } from '../../theme';
import type { Option } from './Chip';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionListProps<Value extends string> {
  options: readonly Option<Value>[] | undefined;
  selected: readonly Value[];
  multiple?: boolean;
  onPick: (option: Option<Value>) => void;
  empty: ReactElement;
}

// By position, so that a keystroke rewrites the rows' texts rather than building new rows.
const positionKey = (_: Option, index: number) => String(index);

export function OptionList<Value extends string>({
  options,
  selected,
  multiple,
  onPick,
  empty,
}: OptionListProps<Value>) {
  return (
    <FlatList
      data={options}
      extraData={selected}
      keyExtractor={positionKey}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={12}
      windowSize={3}
      ListEmptyComponent={empty}
      renderItem={({ item }) => (
        <OptionRow
          option={item}
          multiple={multiple}
          checked={selected.includes(item.value)}
          onPress={() => onPick(item)}
        />
      )}
    />
  );
}

interface OptionRowProps {
  option: Option;
  multiple?: boolean;
  checked: boolean;
  onPress: () => void;
}

function OptionRow({
  option: { value, label, detail, icon, tone },
  multiple,
  checked,
  onPress,
}: OptionRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={checked}
      onPress={onPress}
      testID={`option-${value}`}
      style={styles.row}
    >
      {icon && <Icon name={icon} color={tone ?? 'muted'} />}
      <Stack grow gap="none">
        <Text variant="cardTitle" color={checked ? 'primary' : 'text'}>
          {label}
        </Text>
        {!!detail && (
          <Text variant="meta" color={tone ?? 'muted'}>
            {detail}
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

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: target.glove,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
}));

import {
  createContext,
  memo,
  useCallback,
  useContext,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import { makeStyles, space, target } from '../../theme';
import type { Option } from './Chip';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionListProps<Value extends string> {
  options: readonly Option<Value>[] | undefined;
  selected: readonly Value[];
  multiple?: boolean;
  onPick: (option: Option<Value>) => void;
  empty: ReactElement;
  /** It never holds more than a few screens, so a keystroke is spared the cost of a virtualised list. */
  short: boolean;
}

/** More than the tallest sheet shows. */
const ROWS_BEFORE_SCROLLING = 14;
const NONE = [] as const;

// Rows go by position and read their words from here, so that a keystroke rewrites texts and nothing else.
const Listed = createContext<readonly Option[]>(NONE);
const positionKey = (_: Option, index: number) => String(index);

export function OptionList<Value extends string>(props: OptionListProps<Value>) {
  const { options = NONE, selected, multiple, empty, short } = props;
  const [scrolled, setScrolled] = useState(false);
  const latest = useRef(props);
  useLayoutEffect(() => void (latest.current = props));
  const pickAt = useCallback((index: number) => {
    const option = latest.current.options?.[index];
    if (option) latest.current.onPick(option);
  }, []);

  const row = ({ value, icon, tone }: Option<Value>, index: number) => (
    <OptionRow key={index} {...{ index, icon, tone, multiple, pickAt }} checked={selected.includes(value)} />
  );
  return (
    <Listed value={options}>
      {short ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={100}
          onScroll={() => setScrolled(true)}
        >
          {options.slice(0, scrolled ? undefined : ROWS_BEFORE_SCROLLING).map(row)}
          {options.length === 0 && empty}
        </ScrollView>
      ) : (
        <FlatList
          data={options}
          extraData={selected}
          keyExtractor={positionKey}
          keyboardShouldPersistTaps="handled"
          initialNumToRender={12}
          windowSize={3}
          ListEmptyComponent={empty}
          renderItem={({ item, index }) => row(item, index)}
        />
      )}
    </Listed>
  );
}

interface OptionRowProps extends Pick<Option, 'icon' | 'tone'> {
  index: number;
  multiple?: boolean;
  checked: boolean;
  pickAt: (index: number) => void;
}

const OptionRow = memo(function OptionRow({ index, icon, tone, multiple, checked, pickAt }: OptionRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={multiple ? 'checkbox' : 'radio'}
      once={!multiple}
      aria-checked={checked}
      onPress={() => pickAt(index)}
      style={styles.row}
    >
      {icon && <Icon name={icon} color={tone ?? 'muted'} />}
      <View style={styles.words}>
        <Words index={index} checked={checked} />
      </View>
      {checked ? (
        <Icon name={multiple ? 'checkbox-marked' : 'check'} color="primary" />
      ) : (
        multiple && <Icon name="checkbox-blank-outline" color="muted" />
      )}
    </Touchable>
  );
});

function Words({ index, checked }: Pick<OptionRowProps, 'index' | 'checked'>) {
  const option = useContext(Listed)[index];
  if (!option) return null;
  return (
    <>
      <Text variant="cardTitle" color={checked ? 'primary' : 'text'} testID={`option-${option.value}`}>
        {option.label}
      </Text>
      {!!option.detail && (
        <Text variant="meta" color={option.tone ?? 'muted'}>
          {option.detail}
        </Text>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  words: { flex: 1, minWidth: 0 },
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

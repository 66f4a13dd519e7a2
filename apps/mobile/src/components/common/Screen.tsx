import { createContext, useContext, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, RefreshControl, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BarText, contentWidth, makeStyles, space, useBreakpoint, type ContentWidth } from '../../theme';
import { useScreenFocus } from '../../device/keyboard';
import { FormScroll } from './FormScroll';
import { Row } from './Layout';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { usePageTitle } from './usePageTitle';

/** What every screen shows under its header. The app puts the sync banner here. */
export const ScreenBanner = createContext<ReactNode>(null);

/** The tab bar keeps clear of the home bar, so a screen above it need not. */
export const AboveTabBar = createContext(false);

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** False for a body that scrolls itself, such as a list. It then has no padding. */
  scroll?: boolean;
  width?: ContentWidth;
  /** In place of the usual header. */
  header?: ReactNode;
  /** Stays under the header, such as search and filters, or progress. */
  toolbar?: ReactNode;
  /** Buttons, laid out in a row that stays above the keyboard. */
  footer?: ReactNode;
  banner?: boolean;
  onRefresh?: () => void;
  refreshing?: boolean;
  scrollRef?: Ref<ScrollView>;
  testID?: string;
}

export function Screen(props: ScreenProps) {
  const {
    children,
    scroll = true,
    width = 'form',
    toolbar,
    footer,
    banner = true,
    onRefresh,
    refreshing = false,
    scrollRef,
    testID,
    header,
    ...heading
  } = props;
  usePageTitle(heading.title);
  const root = useScreenFocus();
  const styles = useStyles();
  const wide = useBreakpoint() !== 'phone' && width === 'list';
  const insets = useSafeAreaInsets();
  const bannerContent = useContext(ScreenBanner);
  const aboveTabs = useContext(AboveTabBar);
  const bottom = aboveTabs ? 0 : insets.bottom;
  const column = [styles.column, { maxWidth: contentWidth[width] }];
  return (
    <View
      ref={root}
      testID={testID}
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <BarText>
          {header ?? <ScreenHeader {...heading} />}
          {banner && bannerContent}
        </BarText>
        {!!toolbar && <View style={[column, styles.toolbar]}>{toolbar}</View>}
        {scroll ? (
          <FormScroll
            ref={scrollRef}
            tabIndex={0}
            refreshControl={onRefresh && <RefreshControl refreshing={refreshing} onRefresh={onRefresh} />}
            contentContainerStyle={[
              column,
              styles.content,
              { paddingBottom: space.xl + (footer ? 0 : bottom) },
            ]}
          >
            {children}
          </FormScroll>
        ) : (
          <View style={[column, styles.body, !footer && { paddingBottom: bottom }]}>{children}</View>
        )}
        {!!footer && (
          <View style={[styles.footer, { paddingBottom: bottom }]}>
            <View style={[column, styles.buttons]}>
              <Row gap="md" justify="flex-end" style={wide && styles.endHalf}>
                <BarText>{footer}</BarText>
              </Row>
            </View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', alignSelf: 'center' },
  toolbar: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg },
  body: { flex: 1 },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.divider },
  buttons: { paddingHorizontal: space.lg, paddingVertical: space.md },
  // Under the second of two columns: a button as wide as both no longer looks like one.
  endHalf: { alignSelf: 'flex-end', width: '50%', minWidth: 480, paddingStart: space.sm },
}));

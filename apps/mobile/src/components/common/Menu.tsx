import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Menu as PaperMenu } from 'react-native-paper';
import { space, target } from '../../theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { useReturnFocus } from '../../device/keyboard';
import { Text, type TextColor } from './Text';
import { Touchable } from './Touchable';

export interface MenuItem extends Action {
  destructive?: boolean;
}

interface MenuProps {
  /** Falsy entries are left out, so that an item can be conditional. */
  items: readonly (MenuItem | false | null | undefined)[];
  label?: string;
  icon?: IconName;
  color?: TextColor;
  testID?: string;
}

export function Menu({ items, label, icon = 'dots-vertical', color, testID = 'menu' }: MenuProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  // Paper stops listening for Escape and Android's back button when this function changes.
  const close = useCallback(() => setOpen(false), []);
  return (
    <View>
      <IconButton
        icon={icon}
        color={color}
        label={label ?? t('ui.more')}
        onPress={() => setOpen(true)}
        testID={testID}
      />
      {/* Paper's menu is heavy, and a list may hold hundreds: it exists only while open. */}
      {open && <OpenMenu items={items} onClose={close} />}
    </View>
  );
}

// Paper moves the focus to the first item when its animation ends, undoing an arrow key pressed meanwhile.
const AT_ONCE = { animation: { scale: 0 } };

/** Anchored to an empty view over the button, so that the button stays mounted and gets the focus back. */
function OpenMenu({ items, onClose }: Pick<MenuProps, 'items'> & { onClose: () => void }) {
  const { t } = useTranslation();
  useReturnFocus();
  return (
    <View style={StyleSheet.absoluteFill}>
      <PaperMenu
        visible
        theme={AT_ONCE}
        anchor={<View style={styles.anchor} />}
        anchorPosition="bottom"
        onDismiss={onClose}
        overlayAccessibilityLabel={t('ui.close')}
        testID="open-menu"
      >
        <View role="menu">
          {items
            .filter((item) => !!item)
            .map(({ label: title, icon: name, destructive, onPress, ...rest }) => (
              <Touchable
                key={title}
                {...rest}
                once
                role="menuitem"
                onPress={() => {
                  onClose();
                  onPress();
                }}
                style={[styles.item, rest.disabled && styles.disabled]}
              >
                {name && <Icon name={name} color={destructive ? 'nok' : 'muted'} />}
                <Text color={destructive ? 'nok' : 'text'} style={styles.label}>
                  {title}
                </Text>
              </Touchable>
            ))}
        </View>
      </PaperMenu>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { width: target.min, height: target.min },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: target.control,
    minWidth: 160,
    maxWidth: 320,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.4 },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Menu as PaperMenu } from 'react-native-paper';
import { space, target } from '../../theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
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
  const anchor = (
    <IconButton
      icon={icon}
      color={color}
      label={label ?? t('ui.more')}
      onPress={() => setOpen(true)}
      testID={testID}
    />
  );
  // Paper's menu is heavy, and a list may hold hundreds: it exists only while open.
  if (!open) return anchor;
  return (
    <PaperMenu
      visible
      anchor={anchor}
      anchorPosition="bottom"
      onDismiss={() => setOpen(false)}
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
              role="menuitem"
              onPress={() => {
                setOpen(false);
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
  );
}

const styles = StyleSheet.create({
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

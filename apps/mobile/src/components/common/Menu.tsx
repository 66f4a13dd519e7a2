import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Menu as PaperMenu } from 'react-native-paper';
import { useTheme } from '../../theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import type { TextColor } from './Text';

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
  const { tones } = useTheme();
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
      {items
        .filter((item) => !!item)
        .map(({ label: title, icon: name, destructive, disabled, onPress, testID: itemID }) => (
          <PaperMenu.Item
            key={title}
            title={title}
            disabled={disabled}
            testID={itemID}
            titleStyle={destructive && !disabled && { color: tones.nok.text }}
            leadingIcon={name && (() => <Icon name={name} color={destructive ? 'nok' : 'muted'} />)}
            onPress={() => {
              setOpen(false);
              onPress();
            }}
          />
        ))}
    </PaperMenu>
  );
}

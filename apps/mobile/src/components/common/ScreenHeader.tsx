import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radius, space, target, useBreakpoint } from '../../theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { Menu, type MenuItem } from './Menu';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface HeaderAction extends Action {
  icon: IconName;
}

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** What the back button does, or false for none. By default a stacked screen goes back. */
  onBack?: (() => void) | false;
  /** Icons on a phone; icons with their labels where there is room. */
  actions?: readonly (HeaderAction | false | null | undefined)[];
  menu?: readonly (MenuItem | false | null | undefined)[];
}

export function ScreenHeader({ title, subtitle, onBack, actions = [], menu }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const phone = useBreakpoint() === 'phone';
  const navigation = useContext(NavigationContext);
  const stacked = navigation?.getState()?.type === 'stack' && navigation.canGoBack();
  const goBack = onBack ?? (stacked && navigation.goBack);
  return (
    <Row
      gap={phone ? 'none' : 'sm'}
      style={[styles.header, { paddingTop: insets.top + space.xs, minHeight: insets.top + 60 }]}
    >
      {goBack && (
        <IconButton
          icon="arrow-left"
          color="onSolid"
          label={t('ui.back')}
          onPress={goBack}
          testID="header-back"
        />
      )}
      <Stack grow gap="none" style={styles.titles}>
        <Text
          variant={phone ? 'section' : 'title'}
          color="onSolid"
          role="heading"
          aria-level={1}
          numberOfLines={2}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="meta" color="onSolidMuted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </Stack>
      {actions
        .filter((action) => !!action)
        .map((action) =>
          phone ? (
            <IconButton key={action.label} {...action} color="onSolid" />
          ) : (
            <LabelledAction key={action.label} {...action} />
          ),
        )}
      {menu?.some(Boolean) && <Menu items={menu} color="onSolid" testID="header-menu" />}
    </Row>
  );
}

function LabelledAction({ icon, label, onPress, ...rest }: HeaderAction) {
  const styles = useStyles();
  return (
    <Touchable
      {...rest}
      feedback="fade"
      onPress={() => onPress()}
      style={[styles.action, rest.disabled && styles.disabled]}
    >
      <Icon name={icon} size={20} color="onSolid" />
      <Text variant="label" color="onSolid">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: { paddingHorizontal: space.sm, paddingBottom: space.xs, backgroundColor: colors.header },
  titles: { paddingHorizontal: space.sm },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: target.min,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    backgroundColor: colors.onSolidWash,
  },
  disabled: { opacity: 0.5 },
}));

import { StyleSheet, View } from 'react-native';
import { inkOn, radius, space, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  solid?: boolean;
  testID?: string;
}

export function Badge({ label, tone = 'neutral', icon, solid, testID }: BadgeProps) {
  const colors = useTheme().tones[tone];
  const ink = solid ? inkOn(tone) : tone;
  // The outer row keeps the badge at its own width in a column, and centred in a row.
  return (
    <View style={styles.holder}>
      <View testID={testID} style={[styles.badge, { backgroundColor: solid ? colors.solid : colors.tint }]}>
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Text variant="meta" color={ink} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export const countText = (count: number) => (count > 99 ? '99+' : String(count));

export function CountBadge({ count }: { count: number }) {
  return (
    <View style={[styles.count, { backgroundColor: useTheme().tones.nok.solid }]}>
      <Text variant="meta" color="onSolid" align="center" bold maxFontSizeMultiplier={1.3}>
        {countText(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  holder: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1, fontWeight: '600' },
  count: { minWidth: 20, paddingHorizontal: 5, paddingVertical: 1, borderRadius: radius.chip },
});

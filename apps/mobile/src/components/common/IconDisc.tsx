import { View } from 'react-native';
import { useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

export function IconDisc({
  icon,
  tone = 'neutral',
  size = 40,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}) {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={tone} />
    </View>
  );
}

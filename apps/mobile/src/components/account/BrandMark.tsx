import { Image } from 'react-native';
import icon from '../../../assets/icon.png';

export function BrandMark({ size }: { size: number }) {
  return <Image aria-hidden source={icon} style={{ width: size, height: size, borderRadius: size * 0.22 }} />;
}

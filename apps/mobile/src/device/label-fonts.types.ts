import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';

export interface LabelFonts {
  families: string[];
  provider?: SkTypefaceFontProvider;
}

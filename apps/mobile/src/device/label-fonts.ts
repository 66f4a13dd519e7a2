import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';

export interface LabelFonts {
  families: string[];
  provider?: SkTypefaceFontProvider;
}

/** On a phone Skia falls back through the system's fonts, which cover every script. */
export async function loadLabelFonts(): Promise<LabelFonts> {
  return { families: ['sans-serif', 'Helvetica'] };
}

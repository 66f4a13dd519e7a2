import { Skia } from '@shopify/react-native-skia';

import type { LabelFonts } from './label-fonts.types';
import { readUri } from './temporary-file';
import { vendorUrl } from './vendor-url';

const FAMILIES = ['label-latin', 'label-arabic'];

let loaded: LabelFonts | undefined;

/** CanvasKit sees none of the system's fonts, so it gets ours. */
export async function loadLabelFonts(): Promise<LabelFonts> {
  if (loaded) return loaded;
  const provider = Skia.TypefaceFontProvider.Make();
  await Promise.all(
    FAMILIES.map(async (family) => {
      const data = Skia.Data.fromBytes(await readUri(vendorUrl(`${family}.ttf`)));
      const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
      if (!typeface) throw new Error(`The font ${family} could not be read`);
      provider.registerFont(typeface, family);
    }),
  );
  loaded = { families: FAMILIES, provider };
  return loaded;
}

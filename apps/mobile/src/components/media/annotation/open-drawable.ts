import { Skia, type SkImage } from '@shopify/react-native-skia';

import { loadLabelFonts } from '../../../device/label-fonts';
import type { LabelFonts } from '../../../device/label-fonts.types';
import type { Size } from '../geometry';

export interface Drawable {
  image: SkImage;
  size: Size;
  fonts: LabelFonts;
}

export async function openDrawable(bytes: Uint8Array): Promise<Drawable> {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  if (!image) throw new Error('The photo could not be decoded');
  return { image, size: { width: image.width(), height: image.height() }, fonts: await loadLabelFonts() };
}

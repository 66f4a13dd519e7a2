import { AlphaType, ColorType, ImageFormat, Skia } from '@shopify/react-native-skia';

// For tests that run on real Skia.

const EXIF_ORIENTATION_6 = [
  0xff, 0xe1, 0, 34, 69, 120, 105, 102, 0, 0, 77, 77, 0, 42, 0, 0, 0, 8, 0, 1, 1, 18, 0, 3, 0, 0, 0, 1, 0, 6,
  0, 0, 0, 0, 0, 0,
];

/** A grey JPEG with a blue square in its bottom left corner. `sideways` adds the tag that turns that corner to the top. */
export function samplePhoto(width: number, height: number, { sideways = false, bytes = 0 } = {}): Uint8Array {
  const surface = Skia.Surface.Make(width, height)!;
  const blue = Skia.Paint();
  blue.setColor(Skia.Color('blue'));
  surface.getCanvas().clear(Skia.Color('gray'));
  surface.getCanvas().drawRect(Skia.XYWHRect(0, height * 0.8, width * 0.2, height * 0.2), blue);
  const jpeg = surface.makeImageSnapshot().encodeToBytes(ImageFormat.JPEG, 80);
  const tag = sideways ? EXIF_ORIENTATION_6 : [];
  // Decoders stop at the end marker, so padding makes it as heavy as a real photo.
  const file = new Uint8Array(Math.max(bytes, jpeg.length + tag.length));
  file.set([0xff, 0xd8, ...tag]);
  file.set(jpeg.subarray(2), 2 + tag.length);
  return file;
}

export const decodePhoto = (bytes: Uint8Array) => Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));

/** The size of a photo, and its colour at a point given as fractions of it. */
export function inspectPhoto(bytes: Uint8Array) {
  const image = decodePhoto(bytes)!;
  const [width, height] = [image.width(), image.height()];
  const pixels = image.readPixels(0, 0, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  })!;
  const colourAt = (x: number, y: number) => {
    const start = 4 * (Math.floor(y * height) * width + Math.floor(x * width));
    const channels = [...pixels.subarray(start, start + 3)];
    const strongest = Math.max(...channels);
    if (Math.min(...channels) > 220) return 'white';
    return strongest - Math.min(...channels) < 60
      ? 'grey'
      : ['red', 'green', 'blue'][channels.indexOf(strongest)];
  };
  return { size: [width, height], colourAt };
}

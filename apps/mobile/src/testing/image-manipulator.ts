import { ImageFormat, Skia, type SkImage } from '@shopify/react-native-skia';
import { File, Paths } from 'expo-file-system';

import { decodePhoto } from './sample-photos';

// Stands in for expo-image-manipulator's native half, on Skia: like it, decoding applies the EXIF orientation.

type Size = { width: number; height: number };
let saved = 0;

const refOf = (image: SkImage) => ({
  image,
  width: image.width(),
  height: image.height(),
  release: () => undefined,
  async saveAsync({ compress }: { compress: number }) {
    const file = new File(Paths.cache, `manipulated-${saved++}.jpg`);
    file.write(image.encodeToBytes(ImageFormat.JPEG, compress * 100));
    return { uri: file.uri };
  },
});

function resized(image: SkImage, { width, height }: Size) {
  const surface = Skia.Surface.Make(width, height)!;
  surface
    .getCanvas()
    .drawImageRect(
      image,
      Skia.XYWHRect(0, 0, image.width(), image.height()),
      Skia.XYWHRect(0, 0, width, height),
      Skia.Paint(),
    );
  return surface.makeImageSnapshot();
}

function manipulate(source: string | ReturnType<typeof refOf>, size?: Size) {
  return {
    resize: (wanted: Size) => manipulate(source, wanted),
    release: () => undefined,
    async renderAsync() {
      const image = typeof source === 'string' ? decodePhoto(await new File(source).bytes()) : source.image;
      if (!image) throw new Error('Could not load the image');
      return refOf(size ? resized(image, size) : image);
    },
  };
}

export const mockManipulator = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };

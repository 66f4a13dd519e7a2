import {
  FontWeight,
  ImageFormat,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  TextDirection,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';

import type { FileContent } from '../../../device/file-content';
import type { LabelFonts } from '../../../device/label-fonts.types';
import { mediaColors } from '../../../theme/media-colors';
import { clampInto, type Size } from '../geometry';
import { lineWidthFor, svgPathOf, type LabelMark, type LineMark, type Mark } from './marks';

const JPEG_QUALITY = 88;
const STARTS_RIGHT_TO_LEFT = /^[^A-Za-z\u00C0-\u052F]*[\u0590-\u08FF]/;

/** Draws in the photo's own pixels. The screen and the saved copy both come from here. */
export function paintMarks(canvas: SkCanvas, marks: readonly Mark[], photo: Size, fonts: LabelFonts): void {
  for (const mark of marks) {
    if (mark.tool === 'label') paintLabel(canvas, mark, photo, fonts);
    else paintLine(canvas, mark, photo);
  }
}

/** A copy of the photo with the marks drawn in, at the photo's resolution rather than the screen's. */
export function flattenMarks(image: SkImage, marks: readonly Mark[], fonts: LabelFonts): FileContent {
  const photo = { width: image.width(), height: image.height() };
  const surface = Skia.Surface.Make(photo.width, photo.height);
  if (!surface) throw new Error('There is not enough memory to draw on this photo');
  try {
    const canvas = surface.getCanvas();
    // JPEG has no transparency: without this, the clear parts of a diagram would turn black.
    canvas.clear(Skia.Color(mediaColors.paper));
    canvas.drawImage(image, 0, 0);
    paintMarks(canvas, marks, photo, fonts);
    surface.flush();
    const snapshot = surface.makeImageSnapshot();
    const bytes = snapshot.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
    snapshot.dispose();
    return { bytes, mimeType: 'image/jpeg' };
  } finally {
    surface.dispose();
  }
}

function paintLine(canvas: SkCanvas, mark: LineMark, photo: Size): void {
  const path = Skia.Path.MakeFromSVGString(svgPathOf(mark, photo));
  if (!path) return;
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  const stroke = (color: string, width: number) => {
    paint.setColor(Skia.Color(color));
    paint.setStrokeWidth(width);
    canvas.drawPath(path, paint);
  };
  // The white edge keeps red readable on a red cab or an extinguisher.
  stroke(mediaColors.paper, lineWidthFor(photo) * 1.5);
  stroke(mediaColors.mark, lineWidthFor(photo));
  paint.dispose();
  path.dispose();
}

function paintLabel(canvas: SkCanvas, { at, text }: LabelMark, photo: Size, fonts: LabelFonts): void {
  const padding = lineWidthFor(photo) * 1.5;
  const style = { textDirection: STARTS_RIGHT_TO_LEFT.test(text) ? TextDirection.RTL : TextDirection.LTR };
  const builder = fonts.provider
    ? Skia.ParagraphBuilder.Make(style, fonts.provider)
    : Skia.ParagraphBuilder.Make(style);
  const paragraph = builder
    .pushStyle({
      color: Skia.Color(mediaColors.mark),
      fontFamilies: fonts.families,
      fontSize: lineWidthFor(photo) * 5.5,
      fontStyle: { weight: FontWeight.Bold },
    })
    .addText(text)
    .build();
  paragraph.layout(photo.width - 4 * padding);
  // Laid out again at its own width, or right-to-left text would sit at the far edge.
  const textWidth = Math.ceil(paragraph.getLongestLine()) + 1;
  paragraph.layout(textWidth);

  const width = textWidth + 2 * padding;
  const height = paragraph.getHeight() + padding;
  const { x, y } = clampInto(
    { x: at.x - width / 2, y: at.y - height / 2 },
    { width: photo.width - width, height: photo.height - height },
  );
  const plate = Skia.Paint();
  plate.setAntiAlias(true);
  plate.setColor(Skia.Color(mediaColors.paper));
  canvas.drawRRect(Skia.RRectXY(Skia.XYWHRect(x, y, width, height), padding, padding), plate);
  paragraph.paint(canvas, x + padding, y + padding / 2);
  plate.dispose();
  paragraph.dispose();
}

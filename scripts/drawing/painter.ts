import loadCanvasKit, { type Canvas, type CanvasKit, type Image } from 'canvaskit-wasm';

import type { Point } from './geometry';
import type { Shape } from './shapes';

/** What to show: `centre` lands in the middle of the image, at `scale` pixels to the unit. */
export type View = { width: number; height: number; centre: Point; scale: number };
export type Picture = { view: View; background?: string; shapes: readonly Shape[] };

function paintShape(kit: CanvasKit, canvas: Canvas, shape: Shape) {
  const paint = new kit.Paint();
  paint.setAntiAlias(true);
  paint.setColor(kit.parseColorString(shape.colour));
  paint.setStyle(kit.PaintStyle.Stroke);
  paint.setStrokeWidth(shape.width);
  paint.setStrokeCap(kit.StrokeCap.Round);
  paint.setStrokeJoin(kit.StrokeJoin.Round);
  if (shape.kind === 'ring') {
    canvas.drawCircle(...shape.centre, shape.radius, paint);
  } else {
    const isFilled = shape.kind === 'polygon';
    const path = new kit.PathBuilder().addPolygon(shape.points.flat(), isFilled).detachAndDelete();
    canvas.drawPath(path, paint);
    paint.setStyle(kit.PaintStyle.Fill);
    if (isFilled) canvas.drawPath(path, paint);
    path.delete();
  }
  paint.delete();
}

function render(kit: CanvasKit, picture: Picture, read: (image: Image) => unknown) {
  const { view, background = 'transparent', shapes } = picture;
  const surface = kit.MakeSurface(view.width, view.height);
  if (!surface) throw new Error(`Skia could not make a ${view.width} by ${view.height} image.`);
  const canvas = surface.getCanvas();
  canvas.clear(kit.parseColorString(background, { transparent: kit.TRANSPARENT }));
  canvas.translate(view.width / 2, view.height / 2);
  canvas.scale(view.scale, -view.scale);
  canvas.translate(-view.centre[0], -view.centre[1]);
  for (const shape of shapes) paintShape(kit, canvas, shape);

  const image = surface.makeImageSnapshot();
  const bytes = read(image);
  image.delete();
  surface.dispose();
  if (!(bytes instanceof Uint8Array)) throw new Error('Skia could not read the image back.');
  return bytes;
}

export async function loadPainter() {
  const kit = await loadCanvasKit();
  const rgba = {
    colorType: kit.ColorType.RGBA_8888,
    alphaType: kit.AlphaType.Premul,
    colorSpace: kit.ColorSpace.SRGB,
  };
  return {
    png: (picture: Picture) => render(kit, picture, (image) => image.encodeToBytes()),
    rgba: (picture: Picture) =>
      render(kit, picture, (image) =>
        image.readPixels(0, 0, { ...rgba, width: image.width(), height: image.height() }),
      ),
  };
}

// Draws the app icon and the splash image: a velocity couplet, in radar gates, on navy.
import { writeFileSync } from 'node:fs';

import initializeCanvasKit, { type Canvas, type CanvasKit } from 'canvaskit-wasm';

const IMAGE_SIZE = 1024;
const BACKGROUND_COLORS = ['#143059', '#08142B'];
// From the centre outward: inbound and outbound velocity, strongest at the core.
const RINGS = [
  { radius: 0.0875, width: 0.175, inbound: '#5FE3F5', outbound: '#FFB27A' },
  { radius: 0.255, width: 0.105, inbound: '#2BF06B', outbound: '#F5303A' },
  { radius: 0.378, width: 0.085, inbound: '#12A547', outbound: '#B01C2B' },
];
const ROTATION_DEG = 35;
const SHEAR_OFFSET = 0.045;
const GAP = 0.015;

function drawCouplet(kit: CanvasKit, canvas: Canvas, scale: number): void {
  const paint = new kit.Paint();
  paint.setAntiAlias(true);
  paint.setStyle(kit.PaintStyle.Stroke);
  canvas.translate(IMAGE_SIZE / 2, IMAGE_SIZE / 2);
  canvas.scale(IMAGE_SIZE * scale, IMAGE_SIZE * scale);
  canvas.rotate(ROTATION_DEG, 0, 0);
  for (const side of ['outbound', 'inbound'] as const) {
    for (const ring of RINGS) {
      paint.setColor(kit.parseColorString(ring[side]));
      paint.setStrokeWidth(ring.width);
      const oval = kit.XYWHRect(
        GAP - ring.radius,
        -SHEAR_OFFSET - ring.radius,
        2 * ring.radius,
        2 * ring.radius,
      );
      canvas.drawArc(oval, -90, 180, false, paint);
    }
    canvas.rotate(180, 0, 0);
  }
}

function writeImage(kit: CanvasKit, path: string, scale: number, hasBackground: boolean): void {
  const surface = kit.MakeSurface(IMAGE_SIZE, IMAGE_SIZE)!;
  if (hasBackground) {
    const paint = new kit.Paint();
    const colors = BACKGROUND_COLORS.map((color) => kit.parseColorString(color));
    paint.setShader(kit.Shader.MakeLinearGradient([0, 0], [0, IMAGE_SIZE], colors, null, kit.TileMode.Clamp));
    surface.getCanvas().drawPaint(paint);
  }
  drawCouplet(kit, surface.getCanvas(), scale);
  writeFileSync(path, surface.makeImageSnapshot().encodeToBytes()!);
}

void initializeCanvasKit().then((kit) => {
  writeImage(kit, 'assets/icon.png', 0.82, true);
  writeImage(kit, 'assets/adaptive-icon.png', 0.56, false);
  writeImage(kit, 'assets/splash.png', 0.7, false);
});

// Draws the car's map buttons, and the icons, splash image and TV banners: a velocity couplet on navy.
import { readFileSync, writeFileSync } from 'node:fs';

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
const FONT_PATH = 'node_modules/@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf';
const TV_IMAGE_SIZES = {
  banner: [640, 360],
  icon: [1280, 768],
  'icon-small': [400, 240],
  'icon-small-2x': [800, 480],
  'top-shelf': [1920, 720],
  'top-shelf-2x': [3840, 1440],
  'top-shelf-wide': [2320, 720],
  'top-shelf-wide-2x': [4640, 1440],
} as const;
const CAR_BUTTON_SIZE = 44;
const CAR_BUTTON_SCALES = [1, 2, 3];
const CAR_BUTTON_PATHS = {
  'zoom-in': 'M13 22H31M22 13V31',
  'zoom-out': 'M13 22H31',
  locate: 'M30.5 13.5L12.5 20.5L21 23L23.5 31.5Z',
  pan: 'M11 22H33M22 11V33M14 19L11 22L14 25M30 19L33 22L30 25M19 14L22 11L25 14M19 30L22 33L25 30',
};

function drawCouplet(kit: CanvasKit, canvas: Canvas, centerX: number, centerY: number, size: number): void {
  const paint = new kit.Paint();
  paint.setAntiAlias(true);
  paint.setStyle(kit.PaintStyle.Stroke);
  canvas.translate(centerX, centerY);
  canvas.scale(size, size);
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

function writeImage(
  kit: CanvasKit,
  path: string,
  width: number,
  height: number,
  draw: (canvas: Canvas) => void,
): void {
  const surface = kit.MakeSurface(width, height)!;
  draw(surface.getCanvas());
  writeFileSync(path, surface.makeImageSnapshot().encodeToBytes()!);
}

function writeIcon(kit: CanvasKit, path: string, scale: number, hasBackground: boolean): void {
  writeImage(kit, path, IMAGE_SIZE, IMAGE_SIZE, (canvas) => {
    if (hasBackground) drawBackground(kit, canvas, IMAGE_SIZE);
    drawCouplet(kit, canvas, IMAGE_SIZE / 2, IMAGE_SIZE / 2, IMAGE_SIZE * scale);
  });
}

function drawBackground(kit: CanvasKit, canvas: Canvas, height: number): void {
  const paint = new kit.Paint();
  const colors = BACKGROUND_COLORS.map((color) => kit.parseColorString(color));
  paint.setShader(kit.Shader.MakeLinearGradient([0, 0], [0, height], colors, null, kit.TileMode.Clamp));
  canvas.drawPaint(paint);
}

function drawBanner(kit: CanvasKit, canvas: Canvas, width: number, height: number): void {
  drawBackground(kit, canvas, height);
  const typeface = kit.Typeface.MakeTypefaceFromData(new Uint8Array(readFileSync(FONT_PATH)).buffer);
  const paint = new kit.Paint();
  paint.setColor(kit.WHITE);
  canvas.drawText(
    'Couplet',
    width / 2 - 0.14 * height,
    0.57 * height,
    paint,
    new kit.Font(typeface, 0.21 * height),
  );
  drawCouplet(kit, canvas, width / 2 - 0.42 * height, height / 2, 0.48 * height);
}

/** The disc keeps the symbol legible, because CarPlay draws a map button's image without a background. */
function drawCarButton(kit: CanvasKit, canvas: Canvas, svgPath: string, scale: number): void {
  canvas.scale(scale, scale);
  const paint = new kit.Paint();
  paint.setAntiAlias(true);
  paint.setColor(kit.parseColorString('#1B3354'));
  canvas.drawCircle(CAR_BUTTON_SIZE / 2, CAR_BUTTON_SIZE / 2, CAR_BUTTON_SIZE / 2, paint);
  paint.setColor(kit.WHITE);
  paint.setStyle(kit.PaintStyle.Stroke);
  paint.setStrokeWidth(2.5);
  paint.setStrokeCap(kit.StrokeCap.Round);
  paint.setStrokeJoin(kit.StrokeJoin.Round);
  canvas.drawPath(kit.Path.MakeFromSVGString(svgPath)!, paint);
}

void initializeCanvasKit().then((kit) => {
  writeIcon(kit, 'assets/icon.png', 0.82, true);
  writeIcon(kit, 'assets/adaptive-icon.png', 0.56, false);
  writeIcon(kit, 'assets/splash.png', 0.7, false);
  for (const [name, [width, height]] of Object.entries(TV_IMAGE_SIZES)) {
    writeImage(kit, `assets/tv/${name}.png`, width, height, (canvas) =>
      drawBanner(kit, canvas, width, height),
    );
  }
  for (const [name, svgPath] of Object.entries(CAR_BUTTON_PATHS)) {
    for (const scale of CAR_BUTTON_SCALES) {
      const path = `assets/car/${name}${scale === 1 ? '' : `@${scale}x`}.png`;
      const size = CAR_BUTTON_SIZE * scale;
      writeImage(kit, path, size, size, (canvas) => drawCarButton(kit, canvas, svgPath, scale));
    }
  }
});

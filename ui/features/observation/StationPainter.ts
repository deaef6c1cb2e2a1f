import { type SkCanvas, Skia, type SkPaint } from '@shopify/react-native-skia';

import type { SkyCover } from '@/core/features/metarText';
import type { Size } from '@/core/geo/mercator';
import { createWindBarb } from '@/core/geo/windBarb';
import { convertToDisplay, formatNumber, QUANTITIES, type UnitSystem } from '@/core/units';
import type { Schemas } from '@/services/api/types';
import type { Typefaces } from '@/services/typefaces';
import type { StationProduct } from '@/state/features/options';

import { createFillPaint, createStrokePaint, drawLabel, measureLabelWidth } from '../../map/drawing';
import { CASING_COLOR, drawPolygon } from '../mapDrawing';

type Observation = Schemas['Observation'];

export const STATION_COLORS = {
  dark: {
    symbol: '#F2F6FB',
    casing: CASING_COLOR,
    temperature: '#FFB0A0',
    dewpoint: '#8CF0B4',
    gust: '#FFE07A',
  },
  light: {
    symbol: '#12233F',
    casing: '#FFFFFF',
    temperature: '#B3261E',
    dewpoint: '#136B38',
    gust: '#7A4E00',
  },
};

export type StationColors = typeof STATION_COLORS.dark;

/** The largest extent of a plot, centred on its station, in points. */
export const PLOT_SIZES: Record<StationProduct, Size> = {
  plot: { width: 72, height: 64 },
  wind: { width: 72, height: 64 },
  temperature: { width: 34, height: 24 },
  dewpoint: { width: 34, height: 24 },
};

const CIRCLE_RADIUS = 5;
const STAFF_LENGTH = 24;
export const COVER_FRACTIONS = { CLR: 0, FEW: 0.25, SCT: 0.5, BKN: 0.75, OVC: 1, OVX: 0 } satisfies Record<
  SkyCover,
  number
>;

const CIRCLE_BOUNDS = {
  x: -CIRCLE_RADIUS,
  y: -CIRCLE_RADIUS,
  width: 2 * CIRCLE_RADIUS,
  height: 2 * CIRCLE_RADIUS,
};
const TEXT_OFFSET = { x: 8, y: 9 };

/** Draws the standard station model around the canvas origin. */
export class StationPainter {
  private readonly paints;
  private readonly font;

  constructor(typefaces: Typefaces, colors: StationColors) {
    this.font = Skia.Font(typefaces.bold, 12.5);
    this.paints = {
      line: createStrokePaint(colors.symbol, 1.4),
      fill: createFillPaint(colors.symbol),
      casing: createStrokePaint(colors.casing, 3.6),
      background: createFillPaint(colors.casing),
      temperature: createFillPaint(colors.temperature),
      dewpoint: createFillPaint(colors.dewpoint),
      gust: createFillPaint(colors.gust),
    };
  }

  draw(canvas: SkCanvas, report: Observation, product: StationProduct, units: UnitSystem): void {
    const formatTemperature = (valueC: number | null) =>
      valueC === null ? '' : formatNumber(convertToDisplay(valueC, QUANTITIES.temperature[units]));
    const texts = {
      temperature: formatTemperature(report.temperatureC),
      dewpoint: formatTemperature(report.dewpointC),
    };
    if (product === 'temperature' || product === 'dewpoint') {
      if (texts[product]) this.drawText(canvas, `${texts[product]}°`, this.paints[product], 0, 0);
      return;
    }
    this.drawWind(canvas, report);
    this.drawSkyCover(canvas, report.skyCover);
    if (product === 'plot') {
      this.drawText(canvas, texts.temperature, this.paints.temperature, -1, -1);
      this.drawText(canvas, texts.dewpoint, this.paints.dewpoint, -1, 1);
    }
    if (report.windGustMps === null) return;
    const gust = formatNumber(convertToDisplay(report.windGustMps, QUANTITIES.speed[units]));
    // The gust takes the right-hand corner that the staff does not cross.
    const isStaffBelow = Math.abs((report.windDirectionDeg ?? 0) - 180) < 90;
    this.drawText(canvas, `G${gust}`, this.paints.gust, 1, isStaffBelow ? -1 : 1);
  }

  dispose(): void {
    [this.font, ...Object.values(this.paints)].forEach((resource) => resource.dispose());
  }

  /** `column` and `row` are -1, 0 or 1: the side of the station that the text is on. */
  private drawText(canvas: SkCanvas, text: string, fill: SkPaint, column: number, row: number): void {
    if (!text) return;
    const x = column * (TEXT_OFFSET.x + measureLabelWidth(text, this.font) / 2);
    drawLabel(
      canvas,
      text,
      { x, y: row * TEXT_OFFSET.y },
      { font: this.font, fill, halo: this.paints.casing },
    );
  }

  private drawWind(canvas: SkCanvas, { windSpeedMps, windDirectionDeg }: Observation): void {
    if (windSpeedMps === null) return;
    const { casing, line, fill } = this.paints;
    const { lines, pennants } = createWindBarb(windSpeedMps, windDirectionDeg ?? 0, STAFF_LENGTH);
    const isCalm = lines.length === 0;
    // A variable wind has no direction to draw.
    if (!isCalm && windDirectionDeg === null) return;
    for (const paint of [casing, line]) {
      if (isCalm) canvas.drawCircle(0, 0, CIRCLE_RADIUS + 3, paint);
      for (const [from, to] of lines) canvas.drawLine(from.x, from.y, to.x, to.y, paint);
      for (const pennant of pennants) drawPolygon(canvas, pennant, [paint, fill]);
    }
  }

  private drawSkyCover(canvas: SkCanvas, cover: SkyCover | null): void {
    const { background, line, fill } = this.paints;
    if (cover === null) {
      // An open circle would claim a clear sky.
      canvas.drawCircle(0, 0, 3.4, background);
      canvas.drawCircle(0, 0, 2, fill);
      return;
    }
    canvas.drawCircle(0, 0, CIRCLE_RADIUS + 1.8, background);
    canvas.drawCircle(0, 0, CIRCLE_RADIUS, line);
    canvas.drawArc(CIRCLE_BOUNDS, -90, 360 * COVER_FRACTIONS[cover], true, fill);
    if (cover !== 'OVX') return;
    const reach = CIRCLE_RADIUS * Math.SQRT1_2;
    for (const side of [-1, 1]) canvas.drawLine(-reach, side * reach, reach, -side * reach, line);
  }
}

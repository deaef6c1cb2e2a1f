import { type SkCanvas, type SkFont, Skia, type SkTypeface } from '@shopify/react-native-skia';

import type { PlacedLabel } from '@/core/basemap/placement';
import type { MapLabel } from '@/core/basemap/tile';
import type { Size } from '@/core/geo/mercator';
import type { Typefaces } from '@/services/typefaces';

import {
  createFillPaint,
  createStrokePaint,
  drawLabel,
  type LabelStyle,
  measureLabelWidth,
} from '../map/drawing';
import type { MapColors } from './mapColors';
import { getShieldSize, ShieldPainter } from './ShieldPainter';

const HALO_WIDTH_PT = 3;

type TextRank = 'city' | 'largeTown' | 'town' | 'region';

export function createMapFont(typeface: SkTypeface, size: number): SkFont {
  const font = Skia.Font(typeface, size);
  // Whole-point glyph advances would space the letters unevenly on a dense screen.
  font.setLinearMetrics(true);
  return font;
}

/** A town counts as large relative to its neighbours, so the thresholds fall as the zoom rises. */
function getTextRank({ kind, population }: MapLabel, zoom: number): TextRank {
  if (kind === 'region') return 'region';
  const largeTownPopulation = 15_000 * 2.2 ** Math.max(0, 9 - zoom);
  if (zoom >= 5.5 && population >= 12 * largeTownPopulation) return 'city';
  return population >= largeTownPopulation ? 'largeTown' : 'town';
}

function getLabelText({ kind, name }: MapLabel): string {
  return kind === 'region' ? name.toUpperCase() : name;
}

/** Measures and draws the labels of one map style. */
export class LabelPainter {
  private readonly textStyles: Record<TextRank, LabelStyle>;
  private readonly shields: ShieldPainter;

  constructor({ regular, semibold, bold }: Typefaces, colors: MapColors) {
    const halo = createStrokePaint(colors.halo, HALO_WIDTH_PT);
    const createStyle = (typeface: SkTypeface, size: number, color: string) => ({
      font: createMapFont(typeface, size),
      fill: createFillPaint(color),
      halo,
    });
    this.textStyles = {
      city: createStyle(bold, 14, colors.city),
      largeTown: createStyle(semibold, 12.5, colors.city),
      town: createStyle(regular, 11.5, colors.town),
      region: createStyle(bold, 10.5, colors.region),
    };
    this.shields = new ShieldPainter(createMapFont(bold, 9.5), colors);
  }

  measureLabel(label: MapLabel, zoom: number): Size {
    if (label.kind !== 'town' && label.kind !== 'region') return getShieldSize(label.name);
    const { font } = this.textStyles[getTextRank(label, zoom)];
    return { width: measureLabelWidth(getLabelText(label), font), height: font.getSize() };
  }

  drawLabel(canvas: SkCanvas, { label, center }: PlacedLabel, zoom: number): void {
    if (label.kind === 'town' || label.kind === 'region') {
      drawLabel(canvas, getLabelText(label), center, this.textStyles[getTextRank(label, zoom)]);
    } else {
      this.shields.drawShield(canvas, label.kind, label.name, center);
    }
  }
}

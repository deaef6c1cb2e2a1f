import { ClipOp, type SkCanvas, Skia } from '@shopify/react-native-skia';

import type { Point } from '@/core/geo/mercator';
import { formatColor, getScaleColor } from '@/core/palettes/colorScale';
import { getLegendTicks } from '@/core/palettes/legendTicks';
import type { Typefaces } from '@/services/typefaces';
import type { ShareCaption } from '@/state/share';
import { type Colors, SPACING } from '@/theme/tokens';

import { createMapFont } from '../basemap/LabelPainter';
import { createFillPaint, createStrokePaint, measureLabelWidth } from '../map/drawing';

export const HEADER_HEIGHT = 58;
const MARGIN = SPACING.md + 2;
const LINE_HEIGHT = 15;
const BAR_HEIGHT = 8;
const SWATCH_SIZE = 9;
const CATEGORY_WIDTH = 108;

interface TextStyle {
  weight: keyof Typefaces;
  size: number;
  color: keyof Colors;
  /** The fraction of the text's width that lies left of its anchor. */
  alignment?: number;
  /** Wider text is drawn in a smaller size. */
  maxWidth?: number;
}

const SMALL_TEXT: TextStyle = { weight: 'regular', size: 10.5, color: 'textSecondary' };

/** Draws the bands above and below the map of a shared image. */
export class CaptionPainter {
  private readonly innerWidth: number;

  constructor(
    private readonly caption: ShareCaption,
    private readonly mapCredits: readonly string[],
    private readonly width: number,
    private readonly typefaces: Typefaces,
    private readonly colors: Colors,
  ) {
    this.innerWidth = width - 2 * MARGIN;
  }

  get footerHeight(): number {
    const { notice, gridCaptions } = this.caption;
    const lineCount = 1 + Number(notice !== null) + gridCaptions.length + this.mapCredits.length;
    return 2 * SPACING.md + this.legendHeight + lineCount * LINE_HEIGHT;
  }

  drawHeader(canvas: SkCanvas): void {
    const { siteId, siteName, product, time, date, isArchive } = this.caption;
    const right = this.width - MARGIN;
    const timeWidth = this.drawText(
      canvas,
      time,
      { x: right, y: 26 },
      { weight: 'bold', size: 16, color: 'text', alignment: 1 },
    );
    const dateWidth = this.drawText(
      canvas,
      isArchive ? `Archive · ${date}` : date,
      { x: right, y: 44 },
      {
        weight: isArchive ? 'bold' : 'regular',
        size: 12.5,
        color: isArchive ? 'caution' : 'textSecondary',
        alignment: 1,
      },
    );
    const getFreeWidth = (usedWidth: number) => this.innerWidth - usedWidth - SPACING.md;
    this.drawText(
      canvas,
      `${siteId} ${siteName}`,
      { x: MARGIN, y: 26 },
      { weight: 'bold', size: 16, color: 'text', maxWidth: getFreeWidth(timeWidth) },
    );
    this.drawText(
      canvas,
      product,
      { x: MARGIN, y: 44 },
      { ...SMALL_TEXT, size: 12.5, maxWidth: getFreeWidth(dateWidth) },
    );
  }

  /** The origin is the footer's top left corner. */
  drawFooter(canvas: SkCanvas): void {
    const { palette, notice, gridCaptions, credit } = this.caption;
    if (palette.categories) this.drawCategories(canvas);
    else this.drawColorScale(canvas);
    let y = SPACING.md + this.legendHeight + LINE_HEIGHT;
    const lineStyle = { ...SMALL_TEXT, maxWidth: this.innerWidth };
    if (notice) {
      this.drawText(canvas, notice, { x: MARGIN, y }, { ...lineStyle, weight: 'bold', color: 'caution' });
      y += LINE_HEIGHT;
    }
    for (const gridCaption of gridCaptions) {
      this.drawText(canvas, gridCaption, { x: MARGIN, y }, { ...lineStyle, weight: 'bold', color: 'text' });
      y += LINE_HEIGHT;
    }
    for (const mapCredit of this.mapCredits) {
      this.drawText(canvas, mapCredit, { x: MARGIN, y }, lineStyle);
      y += LINE_HEIGHT;
    }
    this.drawText(
      canvas,
      `Radar: ${credit}`,
      { x: MARGIN, y },
      { ...lineStyle, maxWidth: 0.75 * this.innerWidth },
    );
    this.drawText(
      canvas,
      'Couplet',
      { x: this.width - MARGIN, y },
      { weight: 'bold', size: 12.5, color: 'accent', alignment: 1 },
    );
  }

  private get columnCount(): number {
    return Math.max(1, Math.floor(this.innerWidth / CATEGORY_WIDTH));
  }

  private get legendHeight(): number {
    const { categories } = this.caption.palette;
    const rowCount = categories ? Math.ceil(categories.length / this.columnCount) : 1;
    return rowCount * LINE_HEIGHT + (categories ? SPACING.xs : BAR_HEIGHT + SPACING.sm);
  }

  private drawCategories(canvas: SkCanvas): void {
    const columnWidth = this.innerWidth / this.columnCount;
    this.caption.palette.categories?.forEach(({ name, rgba }, index) => {
      const x = MARGIN + (index % this.columnCount) * columnWidth;
      const y = SPACING.md + Math.floor(index / this.columnCount) * LINE_HEIGHT;
      const swatch = { rect: { x, y, width: SWATCH_SIZE, height: SWATCH_SIZE }, rx: 3, ry: 3 };
      for (const paint of [createStrokePaint(this.colors.track, 1.5), createFillPaint(rgba)]) {
        canvas.drawRRect(swatch, paint);
        paint.dispose();
      }
      const textOffset = SWATCH_SIZE + SPACING.xs;
      this.drawText(
        canvas,
        name,
        { x: x + textOffset, y: y + SWATCH_SIZE - 1 },
        { ...SMALL_TEXT, maxWidth: columnWidth - textOffset - SPACING.xs },
      );
    });
  }

  private drawColorScale(canvas: SkCanvas): void {
    const { palette, unit } = this.caption;
    const [min, max] = palette.legendRange;
    const rect = { x: MARGIN, y: SPACING.md, width: this.innerWidth, height: BAR_HEIGHT };
    const paint = Skia.Paint();
    paint.setAntiAlias(false);
    canvas.save();
    canvas.clipRRect({ rect, rx: BAR_HEIGHT / 2, ry: BAR_HEIGHT / 2 }, ClipOp.Intersect, true);
    for (let offset = 0; offset < rect.width; offset++) {
      const value = min + ((max - min) * offset) / rect.width;
      paint.setColor(Skia.Color(formatColor(getScaleColor(palette.stops, value))));
      canvas.drawRect({ ...rect, x: rect.x + offset, width: 1 }, paint);
    }
    canvas.restore();
    paint.dispose();
    const y = rect.y + BAR_HEIGHT + LINE_HEIGHT - 1;
    this.drawText(canvas, unit.symbol, { x: MARGIN, y }, SMALL_TEXT);
    for (const { label, fraction } of getLegendTicks(min, max, unit)) {
      const alignment = fraction > 0.96 ? 1 : 0.5;
      this.drawText(canvas, label, { x: rect.x + fraction * rect.width, y }, { ...SMALL_TEXT, alignment });
    }
  }

  /** `anchor` is on the baseline. Returns the width of the drawn text. */
  private drawText(canvas: SkCanvas, text: string, anchor: Point, style: TextStyle): number {
    const { weight, size, color, alignment = 0, maxWidth = Infinity } = style;
    // Intl separates a time from AM or PM with a narrow no-break space, which Figtree lacks.
    const drawnText = text.replaceAll(/\s/g, ' ');
    const font = createMapFont(this.typefaces[weight], size);
    font.setSize(size * Math.min(1, maxWidth / measureLabelWidth(drawnText, font)));
    const width = measureLabelWidth(drawnText, font);
    const paint = createFillPaint(this.colors[color]);
    canvas.drawText(drawnText, anchor.x - alignment * width, anchor.y, paint, font);
    [paint, font].forEach((resource) => resource.dispose());
    return width;
  }
}

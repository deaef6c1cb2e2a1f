import type { SkImage } from '@shopify/react-native-skia';

import { createColorLookup } from '@/core/palettes/colorScale';
import type { RadarPalette } from '@/core/radar/palettes';
import { type DecodedScan, RANGE_FOLDED_CODE, type ScanGeometry } from '@/core/radar/scan';
import { createRowLookup, createWedgeRows, getStartAzimuthDeg, getWedges } from '@/core/radar/wedges';

import { createCodeImage, createLookupImage } from '../map/codeImages';

const NO_DATA_COLOR = '#00000000';

/** The textures of one sweep. It keeps no JavaScript copy of the gates. */
export class RadarFrame {
  readonly geometry: ScanGeometry;
  readonly startAzimuthDeg: number;
  readonly rowCount: number;
  readonly byteCount: number;
  readonly codeImage: SkImage;
  readonly rowLookupImage: SkImage;
  private readonly valueTable: Float32Array;
  private paletteEntry: { palette: RadarPalette; image: SkImage } | null = null;

  constructor(scan: DecodedScan) {
    const { codes, azimuthsDeg, valueTable, ...geometry } = scan;
    const wedges = getWedges(scan);
    const [rows, rowLookup] = [createWedgeRows(scan, wedges), createRowLookup(wedges)];
    this.geometry = geometry;
    this.valueTable = valueTable;
    this.startAzimuthDeg = getStartAzimuthDeg(wedges);
    this.rowCount = wedges.length;
    this.byteCount = rows.length + rowLookup.length;
    this.codeImage = createCodeImage(rows, scan.gateCount, wedges.length);
    this.rowLookupImage = createCodeImage(rowLookup, rowLookup.length / 2, 2);
  }

  /** Each sweep has its own value table, and so its own colour for each code. */
  getPaletteImage(palette: RadarPalette): SkImage {
    if (this.paletteEntry?.palette !== palette) {
      const reservedColors = [NO_DATA_COLOR, palette.rangeFoldedColor];
      const image = createLookupImage(createColorLookup(palette.stops, this.valueTable, reservedColors));
      this.paletteEntry?.image.dispose();
      this.paletteEntry = { palette, image };
    }
    return this.paletteEntry.image;
  }

  /** The first code whose value is at least `minValue`; one past the last code when there is none. */
  findMinCode(minValue: number): number {
    const minCode = this.valueTable.findIndex((value, code) => code > RANGE_FOLDED_CODE && value >= minValue);
    return minCode === -1 ? this.valueTable.length : minCode;
  }

  dispose(): void {
    for (const image of [this.codeImage, this.rowLookupImage, this.paletteEntry?.image]) image?.dispose();
  }
}

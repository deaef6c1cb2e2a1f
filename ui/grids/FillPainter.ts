import { type SkCanvas, Skia, type SkImage, type SkRuntimeEffect } from '@shopify/react-native-skia';
import { LRUCache } from 'lru-cache';

import { getWorldSize, type Viewport } from '@/core/geo/mercator';
import type { TileAddress } from '@/core/geo/tiles';
import {
  getNeighborhood,
  getTilePath,
  padCodes,
  PADDED_TILE_SIZE,
  TILE_SIZE,
  type TilePatch,
} from '@/core/grids/tiles';
import { type ColorStop, createColorLookup } from '@/core/palettes/colorScale';
import type { TileCache } from '@/state/grids/TileCache';

import { createCodeImage, createLookupImage, createNearestShader } from '../map/codeImages';
import { GRID_SHADER_SOURCE, HATCH_PERIOD_PT } from './gridShader';

/** 36 MiB, which holds the longest loop. */
const MAX_IMAGE_COUNT = 144;

export interface FillDrawing {
  template: string;
  patches: readonly TilePatch[];
  stops: readonly ColorStop[];
  valueTable: readonly (number | null)[];
  isInterpolated: boolean;
  opacity: number;
}

/** Draws value tiles through a palette. */
export class FillPainter {
  private effect: SkRuntimeEffect | null = null;
  private palette: (Pick<FillDrawing, 'stops' | 'valueTable'> & { image: SkImage }) | null = null;
  private readonly images = new LRUCache<string, { image: SkImage; neighborMask: string }>({
    max: MAX_IMAGE_COUNT,
    dispose: ({ image }) => image.dispose(),
  });

  constructor(private readonly tiles: Pick<TileCache, 'getCodes'>) {}

  draw(canvas: SkCanvas, viewport: Viewport, drawing: FillDrawing): void {
    const effect = (this.effect ??= Skia.RuntimeEffect.Make(GRID_SHADER_SOURCE));
    if (!effect) throw new Error('GRID_SHADER_SOURCE does not compile');
    // The phase fixes the hatching to the world, so that it does not jump after a pan.
    const hatchPhase = ((viewport.x + viewport.y) * getWorldSize(viewport.zoom)) % HATCH_PERIOD_PT;
    const paletteShader = createNearestShader(this.getPaletteImage(drawing));
    const paint = Skia.Paint();
    // Antialiased edges would show as lines between the tiles.
    paint.setAntiAlias(false);
    paint.setAlphaf(drawing.opacity);
    for (const { source, clip } of drawing.patches) {
      const image = this.getCodeImage(drawing.template, source);
      if (!image) continue;
      const { x, y, width } = source.rect;
      const codeShader = createNearestShader(image);
      const uniforms = [x, y, TILE_SIZE / width, hatchPhase, Number(drawing.isInterpolated)];
      const shader = effect.makeShaderWithChildren(uniforms, [codeShader, paletteShader]);
      paint.setShader(shader);
      canvas.drawRect(clip, paint);
      shader.dispose();
      codeShader.dispose();
    }
    paint.dispose();
    paletteShader.dispose();
  }

  /** Frees the images. The painter stays usable. */
  clear(): void {
    this.images.clear();
    this.palette?.image.dispose();
    this.palette = null;
  }

  dispose(): void {
    this.clear();
    this.effect?.dispose();
  }

  private getPaletteImage({ stops, valueTable }: FillDrawing): SkImage {
    if (this.palette?.stops !== stops || this.palette.valueTable !== valueTable) {
      this.palette?.image.dispose();
      this.palette = {
        stops,
        valueTable,
        image: createLookupImage(createColorLookup(stops, valueTable, [])),
      };
    }
    return this.palette.image;
  }

  /** The image is built again when a neighbour has arrived, because its border comes from there. */
  private getCodeImage(template: string, tile: TileAddress): SkImage | undefined {
    const codes = this.tiles.getCodes(template, tile);
    if (!codes) return undefined;
    const neighborhood = getNeighborhood(tile).map((neighbor) => this.tiles.getCodes(template, neighbor));
    const neighborMask = neighborhood.map((neighbor) => (neighbor ? 1 : 0)).join('');
    const path = getTilePath(template, tile);
    const cached = this.images.get(path);
    if (cached?.neighborMask === neighborMask) return cached.image;
    const image = createCodeImage(padCodes(codes, neighborhood), PADDED_TILE_SIZE, PADDED_TILE_SIZE);
    this.images.set(path, { image, neighborMask });
    return image;
  }
}

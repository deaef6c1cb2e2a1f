import type { GridKind } from '@/core/grids/kinds';
import type { ProductId } from '@/core/grids/products';
import type { Schemas } from '@/services/api/types';

import { api } from '../api';

export type GridFrame = Schemas['GridFrame'] & { timeMs: number };
export type GridLayer = Omit<Schemas['GridLayer'], 'frames'> & { frames: GridFrame[] };

export interface GridRequest {
  kind: GridKind;
  product: ProductId;
  bbox: string;
  model?: Schemas['ForecastModel']['id'];
  run?: string;
  time?: string;
  since?: string;
}

export const gridApi = api.injectEndpoints({
  endpoints: (build) => ({
    gridLayer: build.query<GridLayer, GridRequest>({
      query: ({ kind, ...params }) => ({ url: `/layer/${kind}`, params, requiresTier: true }),
      transformResponse: (layer: Schemas['GridLayer']) => ({
        ...layer,
        frames: layer.frames.map((frame) => ({ ...frame, timeMs: Date.parse(frame.validTime) })),
      }),
    }),
    gridChoices: build.query<Schemas['GridOptions'], GridKind>({
      query: (kind) => ({ url: `/layer/${kind}/options`, requiresTier: true }),
      keepUnusedDataFor: Infinity,
    }),
  }),
});

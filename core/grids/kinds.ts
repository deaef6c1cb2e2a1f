export const GRID_KINDS = ['satellite', 'mosaic', 'analysis', 'model', 'contour'] as const;

export type GridKind = (typeof GRID_KINDS)[number];

/** The kinds that can be drawn as a fill or as isolines, and that have wind barbs. */
export type FieldKind = 'analysis' | 'model';

export function isGridKind(value: unknown): value is GridKind {
  return GRID_KINDS.some((kind) => kind === value);
}

export function isFieldKind(kind: GridKind): kind is FieldKind {
  return kind === 'analysis' || kind === 'model';
}

export function createByKind<Value>(createValue: (kind: GridKind) => Value): Record<GridKind, Value> {
  return Object.fromEntries(GRID_KINDS.map((kind) => [kind, createValue(kind)])) as Record<GridKind, Value>;
}

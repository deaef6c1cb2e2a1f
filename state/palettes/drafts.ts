import { getBuiltInPalettes } from '@/core/palettes/builtInPalettes';
import { createDraft, createTable, MAX_NAME_LENGTH, type PaletteDraft } from '@/core/palettes/customPalette';
import { getTarget, type TargetId } from '@/core/palettes/targets';

import { selectUnits } from '../settings';
import type { RootState } from '../store';
import { selectCustomPalettes } from './selectors';

const COPY_SUFFIX = ' copy';

export interface DraftSource {
  targetId: TargetId;
  /** A custom palette or, for a copy, also a built-in one. */
  paletteId: string | undefined;
  isCopy: boolean;
}

const createCopyName = (name: string) => name.slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;

/** What the editor starts from, or null when the palette does not exist. Each call creates a copy anew. */
export function createInitialDraft(state: RootState, source: DraftSource): PaletteDraft | null {
  const { targetId, paletteId, isCopy } = source;
  const custom = selectCustomPalettes(state).find(({ id }) => id === paletteId);
  if (!isCopy) return custom ?? null;
  if (custom) return { name: createCopyName(custom.name), targetId, unit: custom.unit, table: custom.table };
  const builtIn = getBuiltInPalettes(getTarget(targetId).defaultPalette).find(({ id }) => id === paletteId);
  if (!builtIn) return null;
  const table = createTable(builtIn.palette, targetId, selectUnits(state));
  return createDraft(createCopyName(builtIn.name), table, targetId);
}

import {
  createDraft,
  type CustomPalette,
  MAX_PALETTE_COUNT,
  type PaletteDraft,
} from '@/core/palettes/customPalette';
import { guessTarget } from '@/core/palettes/fileProducts';
import { formatPaletteFile } from '@/core/palettes/formatPaletteFile';
import { MAX_FILE_BYTE_COUNT } from '@/core/palettes/paletteTable';
import { createRejection, type PaletteRejection, parsePaletteFile } from '@/core/palettes/parsePaletteFile';
import type { TargetId } from '@/core/palettes/targets';
import type { PickedDocument } from '@/services/documents';

import type { AppThunk, RootState } from '../store';
import { selectCustomPalettes } from './selectors';
import { choosePalette, putPalette } from './slice';

export type ImportOutcome =
  | { kind: 'imported'; palette: CustomPalette }
  | { kind: 'rejected'; rejection: PaletteRejection; document: PickedDocument }
  | { kind: 'unreadable' }
  | { kind: 'full' };

export const selectHasRoomForPalette = (state: RootState): boolean =>
  selectCustomPalettes(state).length < MAX_PALETTE_COUNT;

/** Stores the draft and makes it the palette of its product. */
export function savePalette(draft: PaletteDraft): AppThunk<CustomPalette> {
  return (dispatch, _, { createUuid, getTime }) => {
    const palette = { ...draft, id: draft.id ?? createUuid(), updatedAt: new Date(getTime()).toISOString() };
    dispatch(putPalette(palette));
    dispatch(choosePalette({ targetId: palette.targetId, paletteId: palette.id }));
    return palette;
  };
}

/** Any outcome but `imported` leaves the state unchanged. */
export function importPalette(
  document: PickedDocument,
  viewedId: TargetId,
  options: { sortStops: boolean },
): AppThunk<Promise<ImportOutcome>> {
  return async (dispatch, getState) => {
    if (!selectHasRoomForPalette(getState())) return { kind: 'full' };
    if (document.byteCount > MAX_FILE_BYTE_COUNT) {
      return { kind: 'rejected', rejection: createRejection('tooLarge'), document };
    }
    const bytes = await document.readBytes().catch(() => null);
    if (!bytes) return { kind: 'unreadable' };
    const result = parsePaletteFile(new TextDecoder().decode(bytes), options);
    if (!result.ok) return { kind: 'rejected', rejection: result, document };
    const { ok, ...table } = result;
    const name = document.name.replace(/\.\w+$/, '').trim() || 'Imported palette';
    const draft = createDraft(name, table, guessTarget(table, viewedId));
    return { kind: 'imported', palette: dispatch(savePalette(draft)) };
  };
}

/** Resolves to null when the user cancels the picker. */
export function pickPaletteFile(viewedId: TargetId): AppThunk<Promise<ImportOutcome | null>> {
  return (dispatch, _, { documents }) =>
    documents.pickDocument().then(
      (document) => document && dispatch(importPalette(document, viewedId, { sortStops: false })),
      (): ImportOutcome => ({ kind: 'unreadable' }),
    );
}

/** Needs no tier. Resolves to false when the share sheet cannot open. */
export function exportPalette({ name, table }: PaletteDraft): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { documents }) =>
    documents
      .shareDocument({
        name: `${name.replace(/[\\/:*?"<>|%#\p{Cc}]|^\./gu, '_').trim() || 'Palette'}.pal`,
        // With text/plain, Android's file pickers would append .txt.
        mimeType: 'application/octet-stream',
        content: formatPaletteFile(table, name),
      })
      .then(
        () => true,
        () => false,
      );
}

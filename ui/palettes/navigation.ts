import { router } from 'expo-router';

import type { TargetId } from '@/core/palettes/targets';

/** `id` edits a custom palette. `copy` starts a new one from a built-in or custom palette. */
export function openEditor(product: TargetId, source: { id: string } | { copy: string }): void {
  router.push({ pathname: '/palettes/edit', params: { product, ...source } });
}

/** Leaves the editor for the palette list of `product`. */
export function returnToPalettes(product: TargetId): void {
  router.dismissTo({ pathname: '/palettes', params: { product } });
}

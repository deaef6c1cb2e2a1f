import type { App } from './App';

export const expandChips = (app: App) => app.pressButton(/^Show the legends/);
export const collapseChips = (app: App) => app.pressButton(/^Hide the legends/);

/** Runs `waitForLayers`, which reads the layers' chips. Three or more start collapsed, and are left so. */
export async function readChips(app: App, layerCount: number, waitForLayers: () => Promise<void>) {
  const startsCollapsed = layerCount > 2;
  if (startsCollapsed) await expandChips(app);
  await waitForLayers();
  if (startsCollapsed) await collapseChips(app);
}

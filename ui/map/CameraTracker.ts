import { getWorldSize, type Viewport } from '@/core/geo/mercator';

import { OVERSCAN_PT } from './mapLayer';

const SETTLE_DELAY_MS = 120;
const MAX_PAN_DRIFT_PT = 0.7 * OVERSCAN_PT;
const MAX_ZOOM_DRIFT = 0.5;

function hasDrifted(drawn: Viewport, current: Viewport): boolean {
  const panPt =
    Math.max(Math.abs(current.x - drawn.x), Math.abs(current.y - drawn.y)) * getWorldSize(drawn.zoom);
  const isResized = current.width !== drawn.width || current.height !== drawn.height;
  return isResized || panPt > MAX_PAN_DRIFT_PT || Math.abs(current.zoom - drawn.zoom) > MAX_ZOOM_DRIFT;
}

/** Decides when to draw again: once the camera has settled, and before a gesture runs out of picture. */
export class CameraTracker {
  private drawnViewport: Viewport | null = null;
  private settleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly draw: (viewport: Viewport) => void,
    private readonly onSettle: (viewport: Viewport) => void,
  ) {}

  update(viewport: Viewport): void {
    if (!this.drawnViewport || hasDrifted(this.drawnViewport, viewport)) this.drawViewport(viewport);
    clearTimeout(this.settleTimer);
    this.settleTimer = setTimeout(() => {
      if (viewport !== this.drawnViewport) this.drawViewport(viewport);
      this.onSettle(viewport);
    }, SETTLE_DELAY_MS);
  }

  dispose(): void {
    clearTimeout(this.settleTimer);
  }

  private drawViewport(viewport: Viewport): void {
    this.drawnViewport = viewport;
    this.draw(viewport);
  }
}

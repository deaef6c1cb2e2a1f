// The payload of widgets and the watch. targets/_shared/Snapshot.swift declares the same fields.

/** The `locationId` of a surface that follows the device. */
export const CURRENT_LOCATION_ID = 'current';

/** A warning, or the reason why none is shown. */
export interface WidgetStatus {
  title: string;
  /** Fits a circular complication. */
  shortTitle: string;
  detail: string;
  /** The name of an SF Symbol. */
  symbol: string;
  /** #RRGGBB, for the symbol on a dark background. */
  color: string;
  /** True for a warning that covers the location. */
  isUrgent: boolean;
}

/** What a surface shows from `startMs` until the next entry starts. */
export interface WidgetEntry {
  startMs: number;
  /** The site and the scan time. */
  scanText: string;
  /** The scan time alone. */
  shortScanText: string;
  /** The status and the scan time on one line. */
  inlineText: string;
  /** True when the scan is missing or more than 15 minutes old. */
  isStale: boolean;
  status: WidgetStatus;
  /** Nearest first. The first one is `status`. */
  warnings: WidgetStatus[];
  /** Why `warnings` may be incomplete, or null. */
  notice: string | null;
  /** Into `WidgetSnapshot.overlays`. */
  overlayIndex: number;
}

export interface WidgetFrame {
  /** A base64 image of the map, square and centred on the location, at `IMAGE_SCALE` pixels per point. */
  image: string;
  timeText: string;
}

export const IMAGE_SCALE = 2;

export interface WidgetSnapshot {
  /** The id that the surface asked for, also when that location no longer exists. */
  locationId: string;
  title: string;
  /** Opens the map at the location. */
  url: string;
  /** Oldest first. Without radar data, the only frame is the base map. */
  frames: WidgetFrame[];
  /** Transparent base64 PNGs with the marker and the warning outlines, which expire independently of a frame. */
  overlays: string[];
  /** Ascending by `startMs`. */
  entries: WidgetEntry[];
}

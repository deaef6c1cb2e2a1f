// The payload of widgets and the watch. targets/_shared/Snapshot.swift declares the same fields.

/** The `locationId` of a surface that follows the device. */
export const CURRENT_LOCATION_ID = 'current';

/** Names of SF Symbols. */
export type WidgetSymbol =
  | 'tornado'
  | 'wind'
  | 'cloud.bolt.fill'
  | 'drop.fill'
  | 'snowflake'
  | 'sailboat.fill'
  | 'hurricane'
  | 'water.waves'
  | 'exclamationmark.triangle.fill'
  | 'checkmark.circle'
  | 'questionmark.circle';

/** A warning, or the reason why none is shown. */
export interface WidgetStatus {
  title: string;
  /** Fits a circular complication. */
  shortTitle: string;
  detail: string;
  symbol: WidgetSymbol;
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

export interface WidgetPayload {
  snapshots: WidgetSnapshot[];
  /** The saved locations that a widget's configuration offers. */
  locations: { id: string; name: string }[];
}

export interface WidgetFormat {
  /** Width and height of the images. */
  sizePt: number;
  zoom: number;
  frameCount: number;
}

export const HOME_SCREEN_FORMAT: WidgetFormat = { sizePt: 364, zoom: 7.5, frameCount: 1 };
export const WATCH_FORMAT: WidgetFormat = { sizePt: 200, zoom: 7.2, frameCount: 4 };

export interface GeoJsonFeature {
  id: string;
  properties: { time: string };
}

export type Timed<Feature> = Feature & { timeMs: number };

/** Returns the features from `earliestMs` on, oldest first. An added feature replaces one with the same id. */
export function mergeFeatures<Feature extends GeoJsonFeature>(
  previous: readonly Timed<Feature>[],
  added: readonly Feature[],
  earliestMs: number,
): Timed<Feature>[] {
  const byId = new Map(previous.map((feature) => [feature.id, feature]));
  for (const feature of added)
    byId.set(feature.id, { ...feature, timeMs: Date.parse(feature.properties.time) });
  return [...byId.values()]
    .filter((feature) => feature.timeMs >= earliestMs)
    .sort((first, second) => first.timeMs - second.timeMs);
}

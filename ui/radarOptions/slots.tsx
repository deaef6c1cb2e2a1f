export function RadarDataSection() {
  return null;
}

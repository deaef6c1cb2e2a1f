export function PaneToolRow() {
  return null;
}

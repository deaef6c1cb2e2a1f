export function TextLayerRows() {
  return null;
}

export function TextStatusChips() {
  return null;
}

export function ShareToolRow() {
  return null;
}

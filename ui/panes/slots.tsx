export function MultiPaneToolRow() {
  return null;
}

export function ShareToolRow() {
  return null;
}

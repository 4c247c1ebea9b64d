export function ImportHealthScreen() {
  return null;
}

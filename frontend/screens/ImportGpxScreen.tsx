export function ImportGpxScreen() {
  return null;
}

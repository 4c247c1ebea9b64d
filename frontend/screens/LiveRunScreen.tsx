export function LiveRunScreen() {
  return null;
}

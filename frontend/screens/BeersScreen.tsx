export function BeersScreen() {
  return null;
}

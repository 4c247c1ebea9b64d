export function RunSummaryScreen() {
  return null;
}

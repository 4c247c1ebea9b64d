export function RunSetupScreen() {
  return null;
}

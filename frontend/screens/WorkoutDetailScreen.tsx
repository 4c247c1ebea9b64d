export function WorkoutDetailScreen() {
  return null;
}

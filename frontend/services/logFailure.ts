/** Returns a rejection handler for work whose failure must not interrupt the caller. */
export function logFailure(operation: string): (error: unknown) => void {
  return (error) => console.warn(`${operation} failed`, error);
}

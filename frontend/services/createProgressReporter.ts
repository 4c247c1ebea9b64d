const REPORT_INTERVAL_MS = 50;

/**
 * For long work on the JavaScript thread. Awaiting the returned function passes the fraction on and
 * lets the screen update, but only once per interval, since each timer costs up to a frame.
 */
export function createProgressReporter(onProgress: (fraction: number) => void) {
  let reportedAtMs = performance.now();
  return async (fraction: number): Promise<void> => {
    if (performance.now() - reportedAtMs < REPORT_INTERVAL_MS) return;
    onProgress(fraction);
    await new Promise((resolve) => setTimeout(resolve, 0));
    reportedAtMs = performance.now();
  };
}

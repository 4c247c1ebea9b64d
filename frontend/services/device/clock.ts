export interface Clock {
  /** Wall-clock time. It jumps in either direction when the user or the network sets it. */
  getNowMs(): number;
  /** Time since boot, sleep included. Setting the wall clock does not change it. */
  getUptimeMs(): number;
}

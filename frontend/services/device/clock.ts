export interface Clock {
  /** Wall-clock time. It can move backwards when the user or the network sets it. */
  getNowMs(): number;
}

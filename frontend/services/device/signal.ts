/** A boolean state of the phone that can be read and observed. */
export interface Signal {
  getValue(): boolean;
  /** Calls `listener` on each change. Returns the function that unsubscribes. */
  subscribe(listener: (value: boolean) => void): () => void;
}

export interface PushMessage {
  title: string;
  body: string;
}

export interface PushService {
  /** Resolves to the device token, or null when push is refused or unavailable. */
  register(): Promise<string | null>;
  /** Returns the function that unsubscribes. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}

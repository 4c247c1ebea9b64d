/** A push service that emits scripted messages on demand. */
import type { PushMessage, PushService } from '../../services/device/push';

const SCRIPTED_MESSAGES: PushMessage[] = [
  { title: 'A friend joined Hopmile', body: 'Your invite was accepted.' },
  { title: 'Your week in review', body: 'See how far you ran in Progress.' },
];

export interface PushStandIn extends PushService {
  /** While refused, `register` resolves to null and no message is delivered. */
  setRefused(isRefused: boolean): void;
  /** Delivers `message`, or else the next scripted one. */
  emitMessage(message?: PushMessage): void;
}

export function createPushStandIn(): PushStandIn {
  const listeners = new Set<(message: PushMessage) => void>();
  let isRefused = false;
  let scriptIndex = 0;

  return {
    register: async () => (isRefused ? null : 'stand-in-push-token'),
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setRefused(value) {
      isRefused = value;
    },
    emitMessage(message = SCRIPTED_MESSAGES[scriptIndex++ % SCRIPTED_MESSAGES.length]) {
      if (message && !isRefused) listeners.forEach((listener) => listener(message));
    },
  };
}

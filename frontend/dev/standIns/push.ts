/** A push service that emits scripted messages on demand. */
import { createEmitter } from '../../services/createEmitter';
import type { PushMessage, PushService } from '../../services/device/push';

const SCRIPTED_MESSAGES: PushMessage[] = [
  { title: 'A friend joined Hopmile', body: 'Your invite was accepted.' },
  { title: 'Your week in review', body: 'See how far you ran in Progress.' },
];

export function createPushStandIn() {
  const emitter = createEmitter<PushMessage>();
  let isRefused = false;
  let scriptIndex = 0;

  const service: PushService = {
    register: async () => (isRefused ? null : 'stand-in-push-token'),
    onMessage: emitter.subscribe,
  };

  const controls = {
    /** While refused, `register` resolves to null and no message is delivered. */
    setRefused(value: boolean) {
      isRefused = value;
    },
    /** Delivers `message`, or else the next scripted one. */
    emit(message = SCRIPTED_MESSAGES[scriptIndex++ % SCRIPTED_MESSAGES.length]) {
      if (message && !isRefused) emitter.emit(message);
    },
  };

  return { service, controls };
}

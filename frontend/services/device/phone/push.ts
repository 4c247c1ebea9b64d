import type { PushService } from '../push';

/** The app has no push vendor, so the phone registers nothing and receives nothing. */
export const phonePush: PushService = {
  register: async () => null,
  onMessage: () => () => undefined,
};

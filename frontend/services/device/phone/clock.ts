import { requireNativeModule } from 'expo';

import type { Clock } from '../clock';

/** From modules/uptime. `performance.now()` stops while an Android phone sleeps. */
const uptimeModule = requireNativeModule<Pick<Clock, 'getUptimeMs'>>('Uptime');

export const phoneClock: Clock = {
  getNowMs: () => Date.now(),
  getUptimeMs: () => uptimeModule.getUptimeMs(),
};

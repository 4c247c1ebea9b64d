// Metro resolves './health' to health.ios.ts or health.android.ts, so each bundle holds one store.
import type { HealthService } from '../health';

export const phoneHealth: HealthService;

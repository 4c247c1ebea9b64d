/** Stand-ins for every device service, shared by the preview and the tests. */
import type { DeviceServices } from '../../services/device';
import { createSignal } from '../../services/device/signal';
import { createClockStandIn } from './clock';
import { DateTimePicker } from './DateTimePicker';
import { createFilePickerStandIn } from './filePicker';
import { createHealthStandIn } from './health';
import { createLocationStandIn } from './location';
import { createMapStandIn } from './map';
import { createNetworkStandIn } from './network';
import { createMemoryStorage, type StateStorage } from './persistentState';
import { createPushStandIn } from './push';
import { createSecureStorageStandIn } from './secureStorage';
import { createSharingStandIn } from './sharing';
import { createSpeechStandIn } from './speech';

interface StandInOptions extends Pick<DeviceServices, 'database' | 'fetch'> {
  apiUrl?: string;
  /** Reusing it, with the same `database`, simulates a relaunch on the same phone. */
  storage?: StateStorage;
}

export type StandInServices = ReturnType<typeof createStandInServices>;
export type StandInControls = StandInServices['controls'];

export function createStandInServices({
  database,
  fetch,
  apiUrl = 'http://localhost',
  storage = createMemoryStorage(),
}: StandInOptions) {
  const clock = createClockStandIn(storage);
  const network = createNetworkStandIn(storage);
  const foreground = createSignal(true);
  const health = createHealthStandIn({ storage, clock });
  const push = createPushStandIn();
  const standIns = {
    clock,
    secureStorage: createSecureStorageStandIn(storage),
    location: createLocationStandIn(storage, clock, foreground),
    map: createMapStandIn(),
    sharing: createSharingStandIn(),
    filePicker: createFilePickerStandIn(),
    speech: createSpeechStandIn(),
  };

  async function fetchWhenOnline(request: Request): Promise<Response> {
    if (!network.getValue()) throw new TypeError('Network request failed');
    return fetch(request);
  }

  const device: DeviceServices = {
    ...standIns,
    apiUrl,
    fetch: fetchWhenOnline,
    isOnline: network,
    isForeground: foreground,
    database,
    health: health.service,
    push: push.service,
    DateTimePicker,
  };
  const controls = {
    ...standIns,
    network,
    foreground,
    health: health.controls,
    push: push.controls,
  };
  return { device, controls };
}

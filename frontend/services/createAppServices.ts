/** Composes the app's services outside React, so that they also run in a background launch. */

import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';

import type { ApiClient } from './api/client';
import type { DeviceServices } from './device';
import type { Signal } from './device/signal';
import { createSession, type Session } from './session/session';

export interface AppServices {
  device: DeviceServices;
  api: ApiClient;
  session: Session;
  queryClient: QueryClient;
}

export function createAppServices(device: DeviceServices): AppServices {
  const queryClient = createQueryClient(device);
  const session = createSession(device, queryClient);
  void session.restore();

  device.location.setFixHandler(async (fixes) => {
    const account = await session.restore();
    if (account) await account.recorder.addFixes(fixes);
    else if (session.getState().status === 'signedOut') await device.location.stopTracking();
  });

  return { device, api: session.api, session, queryClient };
}

/** Most queries read SQLite: they work offline and stay fresh until a write invalidates them. */
function createQueryClient(device: DeviceServices): QueryClient {
  focusManager.setEventListener((setFocused) => followSignal(device.isForeground, setFocused));
  onlineManager.setEventListener((setOnline) => followSignal(device.isOnline, setOnline));
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
}

function followSignal(signal: Signal, listener: (value: boolean) => void): () => void {
  listener(signal.getValue());
  return signal.subscribe(listener);
}

import { useEffect } from 'react';

import { showInfoToast } from '../components/toast';
import { useServices } from '../contexts/ServicesContext';

/** Registers for push and shows each message as a toast. Mounted once, at the root. */
export function usePushToasts(): void {
  const { push } = useServices().device;

  useEffect(() => {
    push.register().catch((error: unknown) => console.warn('Push registration failed', error));
    return push.onMessage(({ title, body }) => showInfoToast(title, body));
  }, [push]);
}

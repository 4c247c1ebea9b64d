import { useEffect } from 'react';

import { showInfoToast } from '../components/toast';
import { useServices } from '../contexts/ServicesContext';
import { logFailure } from '../services/logFailure';

/** Registers for push and shows each message as a toast. Mounted once, at the root. */
export function usePushToasts(): void {
  const { push } = useServices().device;

  useEffect(() => {
    push.register().catch(logFailure('Push registration'));
    return push.onMessage(({ title, body }) => showInfoToast(title, body));
  }, [push]);
}

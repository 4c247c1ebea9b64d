import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { showInfoToast } from '../components/toast';
import { useServices } from '../contexts/ServicesContext';
import { formatCount } from '../domain/format';
import type { SessionState } from '../services/session/session';

export function useSessionState(): SessionState {
  const { session } = useServices();
  return useSyncExternalStore(session.subscribe, session.getState);
}

export function useRequestCode() {
  const { session } = useServices();
  return useMutation({ mutationFn: (email: string) => session.requestCode(email) });
}

export function useVerifyCode() {
  const { session } = useServices();
  return useMutation({
    mutationFn: ({ email, code }: { email: string; code: string }) =>
      session.verifyCode(email, code),
    onSuccess({ keptRecordCount }) {
      if (keptRecordCount === null) return;
      showInfoToast(
        'Your earlier account was deleted',
        keptRecordCount === 0
          ? 'This is a new one.'
          : `We kept ${formatCount(keptRecordCount, 'item')} that had not synced yet.`,
      );
    },
  });
}

export function useSignOut() {
  const { session } = useServices();
  return useMutation({ mutationFn: () => session.signOut() });
}

export function useDeleteAccount() {
  const { session } = useServices();
  return useMutation({ mutationFn: () => session.deleteAccount() });
}

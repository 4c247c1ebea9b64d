import { useMutation } from '@tanstack/react-query';

import { showErrorToast } from '../components/toast';
import { useServices } from '../contexts/ServicesContext';

/** Opens the system share sheet with a message. A failure is shown as a toast. */
export function useShareText() {
  const { sharing } = useServices().device;
  return useMutation({
    mutationFn: (message: string) => sharing.shareText(message),
    onError: () => showErrorToast('We couldn’t open the share sheet. Try again.'),
  });
}

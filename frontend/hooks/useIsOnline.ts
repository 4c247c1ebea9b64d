import { useServices } from '../contexts/ServicesContext';
import { useSignal } from './useSignal';

export function useIsOnline(): boolean {
  return useSignal(useServices().device.isOnline);
}

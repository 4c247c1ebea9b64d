import { useIsFocused } from '@react-navigation/native';

import { useServices } from '../contexts/ServicesContext';
import { useSignal } from './useSignal';

/** True while the calling screen is on top and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isForeground = useSignal(useServices().device.isForeground);
  return useIsFocused() && isForeground;
}

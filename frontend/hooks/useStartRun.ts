import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAccount } from '../contexts/AccountContext';

/** Returns a function that opens the active run, or Run setup when there is none. */
export function useStartRun(): (routeId?: string) => void {
  const navigation = useNavigation();
  const { recorder } = useAccount();
  return useCallback(
    (routeId) => {
      const { status } = recorder.getState();
      if (status === 'idle') navigation.navigate('RunSetup', { routeId });
      else navigation.navigate(status === 'finished' ? 'RunSummary' : 'LiveRun');
    },
    [navigation, recorder],
  );
}

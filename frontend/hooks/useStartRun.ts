import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { showInfoToast } from '../components/toast';
import { useAccount } from '../contexts/AccountContext';

/** Returns a function that opens the active run, or Run setup when there is none. */
export function useStartRun(): (routeId?: string) => void {
  const navigation = useNavigation();
  const { recorder } = useAccount();
  return useCallback(
    (routeId) => {
      const { status } = recorder.getState();
      if (status === 'idle') return navigation.navigate('RunSetup', { routeId });
      if (routeId)
        showInfoToast('You already have a run', 'Save or discard it to start this route.');
      navigation.navigate(status === 'finished' ? 'RunSummary' : 'LiveRun');
    },
    [navigation, recorder],
  );
}

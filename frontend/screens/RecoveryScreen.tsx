import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';

/** Replaces a screen that threw while rendering. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  useEffect(() => SplashScreen.hide(), []);

  return (
    <Screen>
      <ErrorState
        title="Hopmile tripped up"
        message="Your workouts are safe, and a run in progress is still being recorded."
        onRetry={() => resetErrorBoundary()}
      />
    </Screen>
  );
}

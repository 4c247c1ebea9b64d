import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';
import { AccountContext } from '../contexts/AccountContext';
import { ProfileContext } from '../contexts/ProfileContext';
import { useServices } from '../contexts/ServicesContext';
import { useInviteLinks } from '../hooks/useInviteLinks';
import { usePushToasts } from '../hooks/usePushToasts';
import { useSessionState } from '../hooks/useSession';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { WelcomeBackScreen } from '../screens/WelcomeBackScreen';
import { AppStack } from './AppStack';

/** Chooses between sign-in, onboarding and the signed-in screens. */
export function RootNavigator() {
  const { session } = useServices();
  const state = useSessionState();
  // True from Sign-in until this phone has had the chance to ask for its permissions.
  const [isNewSignIn, setIsNewSignIn] = useState(false);
  useInviteLinks();
  usePushToasts();

  const isLoading = state.status === 'loading';
  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (state.status === 'loading') return null;

  if (state.status === 'error') {
    return (
      <Screen>
        <ErrorState
          title="Hopmile can’t open your workouts"
          message="Nothing has been lost. Check that your phone has free storage, then try again."
          onRetry={() => void session.restore()}
        />
      </Screen>
    );
  }

  if (state.status === 'signedOut') {
    if (!isNewSignIn) setIsNewSignIn(true);
    return <SignInScreen />;
  }

  const { account, profile } = state;
  const isExpired = state.status === 'expired';
  if (!profile && isNewSignIn) setIsNewSignIn(false);

  return (
    <AccountContext key={account.userId} value={account}>
      {/* The screens stay mounted under an expired session's Sign-in, so typed text survives. */}
      <View aria-hidden={isExpired} style={isExpired ? styles.hidden : styles.visible}>
        {profile ? (
          <ProfileContext value={profile}>
            {isNewSignIn ? (
              <WelcomeBackScreen onDone={() => setIsNewSignIn(false)} />
            ) : (
              <AppStack />
            )}
          </ProfileContext>
        ) : (
          <OnboardingScreen />
        )}
      </View>
      {isExpired && (
        <SignInScreen expiredEmail={account.email} onPostpone={() => session.postponeSignIn()} />
      )}
    </AccountContext>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});

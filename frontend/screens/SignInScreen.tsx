import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { darkTheme, spacing, ThemeOverride } from '../theme';
import { Brand } from './signIn/Brand';
import { CodeForm } from './signIn/CodeForm';
import { EmailForm } from './signIn/EmailForm';

interface SignInScreenProps {
  /** The address of the account whose session has expired. */
  expiredEmail?: string;
  onPostpone?: () => void;
}

export function SignInScreen({ expiredEmail, onPostpone }: SignInScreenProps) {
  const insets = useSafeAreaInsets();
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(sentEmail: string) {
    setEmail(sentEmail);
    setIsCodeSent(true);
  }

  return (
    <ThemeOverride theme={darkTheme}>
      <StatusBar style="light" />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.screen}
      >
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.sm }]}
        >
          <Brand />
          <View style={styles.form}>
            {expiredEmail && !isCodeSent && (
              <Notice icon="key-outline">
                Sign in again to keep syncing. Your workouts are safe on this phone.
              </Notice>
            )}
            {isCodeSent ? (
              <CodeForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
            ) : (
              <EmailForm initialEmail={email} onCodeSent={handleCodeSent} />
            )}
            {onPostpone && (
              <Button label="Not now" variant="text" size="small" onPress={onPostpone} />
            )}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </ThemeOverride>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkTheme.colors.background },
  content: { flexGrow: 1 },
  form: { gap: spacing.sm, paddingHorizontal: spacing.md },
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { hideToast, showErrorToast, showSuccessToast } from '../../components/toast';
import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '../../domain/signIn';
import { useRequestCode, useVerifyCode } from '../../hooks/useSession';
import { fonts, spacing } from '../../theme';
import { getSignInErrorMessage } from './getSignInErrorMessage';

interface CodeFormProps {
  email: string;
  onChangeEmail: () => void;
}

function showSignInError(error: Error) {
  showErrorToast(getSignInErrorMessage(error));
}

export function CodeForm({ email, onChangeEmail }: CodeFormProps) {
  const requestCode = useRequestCode();
  const verifyCode = useVerifyCode();
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);

  function submitCode(submittedCode: string) {
    hideToast();
    if (submittedCode.length < SIGN_IN_CODE_LENGTH) setIsIncomplete(true);
    else verifyCode.mutate({ email, code: submittedCode }, { onError: showSignInError });
  }

  function handleChangeText(text: string) {
    const newCode = extractSignInCode(text);
    setCode(newCode);
    setIsIncomplete(false);
    if (newCode !== code && newCode.length === SIGN_IN_CODE_LENGTH) submitCode(newCode);
  }

  function handleResend() {
    requestCode.mutate(email, {
      onSuccess: () => {
        setCode('');
        showSuccessToast('A new code is on its way.');
      },
      onError: showSignInError,
    });
  }

  return (
    <>
      <Text color="textMuted" align="center">
        Enter the code we sent to{'\n'}
        <Text variant="bodyStrong">{email}</Text>
      </Text>
      <TextField
        label="6-digit code"
        value={code}
        onChangeText={handleChangeText}
        onSubmitEditing={() => submitCode(code)}
        error={isIncomplete ? 'Enter all 6 digits.' : undefined}
        placeholder="000000"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <Button label="Continue" isLoading={verifyCode.isPending} onPress={() => submitCode(code)} />
      <View style={styles.links}>
        <Button
          label="Send a new code"
          variant="text"
          size="small"
          isLoading={requestCode.isPending}
          onPress={handleResend}
        />
        <Button label="Change email" variant="text" size="small" onPress={onChangeEmail} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.number, fontSize: 28, letterSpacing: 10, textAlign: 'center' },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});

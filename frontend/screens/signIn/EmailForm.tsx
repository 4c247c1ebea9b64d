import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/toast';
import { emailFormSchema } from '../../domain/signIn';
import { useRequestCode } from '../../hooks/useSession';
import { ApiError } from '../../services/api/apiError';
import { getSignInErrorMessage } from './getSignInErrorMessage';

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps) {
  const requestCode = useRequestCode();
  const { control, handleSubmit } = useForm({
    defaultValues: { email: initialEmail },
    resolver: standardSchemaResolver(emailFormSchema),
  });

  const handleSignIn = handleSubmit(({ email }) =>
    requestCode.mutate(email, {
      onSuccess: () => onCodeSent(email),
      onError: (error) => {
        showErrorToast(getSignInErrorMessage(error));
        // The limit on new codes must not lock out someone who already holds one.
        if (error instanceof ApiError && error.status === 429) onCodeSent(email);
      },
    }),
  );

  return (
    <>
      <FormField
        control={control}
        name="email"
        label="Email"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => void handleSignIn()}
      />
      <Button
        label="Sign in"
        isLoading={requestCode.isPending}
        onPress={() => void handleSignIn()}
      />
      <Text variant="caption" color="textMuted" align="center">
        We’ll email you a 6-digit code. No password.
      </Text>
    </>
  );
}

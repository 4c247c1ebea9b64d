import { useMutation } from '@tanstack/react-query';

import { useAccount } from '../contexts/AccountContext';
import { getRecorderErrorMessage } from '../services/recording/errors';
import type { Recorder } from '../services/recording/recorder';

/** Runs recorder commands. `errorMessage` describes the last failure until the next command. */
export function useRunCommand(onError?: (errorMessage: string) => void) {
  const { recorder } = useAccount();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (command: (recorder: Recorder) => Promise<void>) => command(recorder),
    onError: (commandError) => onError?.(getRecorderErrorMessage(commandError)),
  });
  return {
    runCommand: mutate,
    isPending,
    errorMessage: error ? getRecorderErrorMessage(error) : null,
  };
}

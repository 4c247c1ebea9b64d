import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { showInfoToast } from '../../components/toast';
import { useAccount } from '../../contexts/AccountContext';
import { createFullHistoryParams } from '../../navigation/destinations';
import type { RootScreenProps } from '../../navigation/types';
import { getRecorderErrorMessage } from '../../services/recording/errors';
import type { SaveChanges } from '../../services/recording/recorder';

type SummaryCommand =
  | { name: 'save'; changes: SaveChanges }
  | { name: 'trim'; endedAtMs: number | null }
  | { name: 'discard' | 'resume' };

export type SummaryCommands = ReturnType<typeof useSummaryCommands>;

/** Runs one command at a time on the finished run, then leaves the screen if the run is gone. */
export function useSummaryCommands() {
  const { recorder } = useAccount();
  const navigation = useNavigation<RootScreenProps<'RunSummary'>['navigation']>();

  const mutation = useMutation({
    mutationFn: async (command: SummaryCommand) => {
      switch (command.name) {
        case 'save':
          await recorder.save(command.changes);
          return navigation.popTo('Tabs', createFullHistoryParams());
        case 'discard':
          await recorder.discard();
          return navigation.popTo('Tabs');
        case 'resume':
          await recorder.resume();
          return navigation.replace('LiveRun');
        case 'trim':
          return recorder.trim(command.endedAtMs);
      }
    },
  });

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (recorder.getState().status === 'finished') {
          showInfoToast('Your run isn’t saved yet', 'It’s waiting for you on Home.');
        }
      }),
    [navigation, recorder],
  );

  return {
    pendingName: mutation.isPending ? mutation.variables.name : null,
    errorMessage: mutation.isError ? getRecorderErrorMessage(mutation.error) : null,
    runCommand(command: SummaryCommand) {
      if (!mutation.isPending) {
        mutation.mutate(command);
      }
    },
  };
}

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import type { SaveChanges } from '../../services/recording/recorder';
import { spacing } from '../../theme';
import type { SummaryCommands } from './useSummaryCommands';

interface SummaryFooterProps {
  commands: SummaryCommands;
  /** Saved with the run. */
  changes: SaveChanges;
  /** False leaves only Discard. */
  canSave: boolean;
}

export function SummaryFooter({ commands, changes, canSave }: SummaryFooterProps) {
  const { pendingName, errorMessage, runCommand } = commands;
  const [isConfirming, setIsConfirming] = useState(false);

  const handleDiscard = () => {
    setIsConfirming(false);
    runCommand({ name: 'discard' });
  };

  return (
    <>
      {errorMessage && (
        <View style={styles.error}>
          <Notice icon="alert-circle" tone="error">
            {`${errorMessage} Your run is still here.`}
          </Notice>
        </View>
      )}
      {canSave && (
        <Button
          label="Save"
          isLoading={pendingName === 'save'}
          onPress={() => runCommand({ name: 'save', changes })}
        />
      )}
      <View style={styles.row}>
        {canSave && (
          <Button
            label="Resume"
            variant="text"
            size="small"
            isLoading={pendingName === 'resume'}
            onPress={() => runCommand({ name: 'resume' })}
            style={styles.button}
          />
        )}
        <Button
          label="Discard"
          variant={canSave ? 'dangerText' : 'secondary'}
          size={canSave ? 'small' : 'regular'}
          isLoading={pendingName === 'discard'}
          onPress={() => setIsConfirming(true)}
          style={styles.button}
        />
      </View>
      <ConfirmSheet
        isVisible={isConfirming}
        title="Discard this run?"
        message="Its path and figures will be gone for good."
        confirmLabel="Discard run"
        isDestructive
        onConfirm={handleDiscard}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  error: { marginBottom: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});

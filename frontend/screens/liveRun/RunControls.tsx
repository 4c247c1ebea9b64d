import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { MeasuringProgress } from '../../components/MeasuringProgress';
import { showErrorToast } from '../../components/toast';
import type { PauseReason } from '../../domain/recording';
import { useRecorderProgress } from '../../hooks/useFinishedRun';
import { useRunCommand } from '../../hooks/useRunCommand';
import { spacing } from '../../theme';
import { HoldToFinishButton } from './HoldToFinishButton';

export function RunControls({ pauseReason }: { pauseReason: PauseReason | null }) {
  // A toast, because RunNotices already shows a lasting cause such as a full disk.
  const { runCommand } = useRunCommand(showErrorToast);
  const progress = useRecorderProgress();
  // An auto-pause ends by itself, so the button offers to make it a manual one.
  const isPaused = pauseReason !== null && pauseReason !== 'auto';
  const pauseLabel = pauseReason === 'auto' ? 'Stay paused' : 'Pause';

  return (
    <>
      {progress !== null && <MeasuringProgress value={progress} />}
      <View style={styles.buttons}>
        <View style={styles.pauseButton}>
          <Button
            label={isPaused ? 'Resume' : pauseLabel}
            icon={isPaused ? 'play' : 'pause'}
            variant={isPaused ? 'primary' : 'secondary'}
            size="large"
            disabled={progress !== null}
            onPress={() =>
              runCommand((recorder) => (isPaused ? recorder.resume() : recorder.pause()))
            }
            style={styles.fullHeight}
          />
        </View>
        <View style={styles.finishButton}>
          <HoldToFinishButton
            isPrimary={!isPaused}
            onFinish={() => runCommand((recorder) => recorder.finish())}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  pauseButton: { flex: 1 },
  // Large text wraps one label; both buttons then take its height.
  fullHeight: { flexGrow: 1 },
  finishButton: { flex: 1, minWidth: 152 },
});

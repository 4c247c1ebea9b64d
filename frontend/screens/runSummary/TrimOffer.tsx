import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { formatClockTime } from '../../domain/calendar';
import { useRecorderProgress, type FinishedRun } from '../../hooks/useFinishedRun';
import { spacing } from '../../theme';
import type { SummaryCommands } from './useSummaryCommands';

interface TrimOfferProps {
  run: FinishedRun;
  commands: SummaryCommands;
}

/** Offers to cut a forgotten finish from the run, and afterwards to undo that. */
export function TrimOffer({ run, commands }: TrimOfferProps) {
  const { workout, forgottenFinishMs, isTrimmed } = run;
  const progress = useRecorderProgress();
  const trimRun = (endedAtMs: number | null) => commands.runCommand({ name: 'trim', endedAtMs });

  if (progress !== null) {
    return (
      <Card variant="soft" style={styles.card}>
        <Text variant="bodyStrong">Measuring your run again…</Text>
        <ProgressBar value={progress} label="Measuring your run" />
      </Card>
    );
  }
  if (isTrimmed) {
    return (
      <Notice icon="cut-outline" actionLabel="Undo" onAction={() => trimRun(null)}>
        {`Finished at ${formatClockTime(workout.endedAtMs, workout.utcOffsetMin)}, where you stopped.`}
      </Notice>
    );
  }
  if (forgottenFinishMs === null) {
    return null;
  }

  const finishTime = formatClockTime(forgottenFinishMs, workout.utcOffsetMin);
  return (
    <Card variant="soft" style={styles.card}>
      <View>
        <Text variant="heading">Finish where you stopped, at {finishTime}?</Text>
        <Text variant="caption">It looks like you were standing or driving after that.</Text>
      </View>
      <Button
        label={`Finish at ${finishTime}`}
        icon="cut-outline"
        size="small"
        isLoading={commands.pendingName === 'trim'}
        onPress={() => trimRun(forgottenFinishMs)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});

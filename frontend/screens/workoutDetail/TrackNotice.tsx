import { StyleSheet, View } from 'react-native';

import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import type { TrackState } from '../../hooks/useTrack';
import { radii, spacing } from '../../theme';

const NOTICES = {
  offline: {
    icon: 'cloud-offline-outline',
    children: 'You’re offline. Splits and charts will download when you’re back online.',
  },
  incomplete: {
    icon: 'hourglass-outline',
    children: 'Splits and charts will appear once the phone that recorded this run has synced.',
  },
  error: {
    icon: 'alert-circle',
    tone: 'error',
    children: 'We couldn’t load the splits and charts for this run.',
  },
} as const;

/** Takes the position of the splits and charts until the whole track is on the phone. */
export function TrackNotice({ track }: { track: TrackState }) {
  if (track.status === 'complete') {
    return null;
  }
  if (track.status !== 'loading') {
    return <Notice {...NOTICES[track.status]} actionLabel="Try again" onAction={track.retry} />;
  }
  return (
    <View style={styles.loading}>
      <SectionHeader title="Splits" detail="Loading…" />
      <ProgressBar value={track.progress} label="Loading splits and charts" />
      <Skeleton height={120} radius={radii.md} />
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { gap: spacing.xs },
});

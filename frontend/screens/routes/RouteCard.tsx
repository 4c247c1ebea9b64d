import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { BeerGlass } from '../../components/BeerGlass';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { PathThumbnail } from '../../components/PathThumbnail';
import { SyncMark } from '../../components/SyncMark';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useProfile } from '../../contexts/ProfileContext';
import { formatDistance } from '../../domain/format';
import type { StoredRoute } from '../../domain/models';
import { useRetrySync } from '../../hooks/useSync';
import { radii, spacing, useTheme } from '../../theme';
import { useRunEstimates } from '../../hooks/useRunEstimates';

const THUMBNAIL_SIZE = 88;

interface RouteCardProps {
  route: StoredRoute;
  onRun: () => void;
  onMore: () => void;
}

export function RouteCard({ route, onRun, onMore }: RouteCardProps) {
  const { colors } = useTheme();
  const { units } = useProfile();
  const { describeBeersFor } = useRunEstimates();
  const retrySync = useRetrySync();
  const polylines = useMemo(() => [route.polyline], [route.polyline]);

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <PathThumbnail polylines={polylines} size={THUMBNAIL_SIZE} />
        <View style={styles.texts}>
          <Text variant="heading">{route.name}</Text>
          <Text variant="number">{formatDistance(route.distanceM, units)}</Text>
          <View style={styles.worth}>
            <BeerGlass fill={1} height={16} />
            <Text variant="label" color="accentText" style={styles.texts}>
              {`Worth ${describeBeersFor(route.distanceM)}`}
            </Text>
          </View>
          <SyncMark status={route.syncStatus} />
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          label="Run this route"
          accessibilityLabel={`Run this route: ${route.name}`}
          icon="play"
          size="small"
          onPress={onRun}
          style={styles.runButton}
        />
        <Touchable
          aria-label={`More for ${route.name}`}
          onPress={onMore}
          style={[styles.moreButton, { backgroundColor: colors.surfaceMuted }]}
        >
          <Icon name="ellipsis-horizontal" />
        </Touchable>
      </View>
      {route.syncStatus === 'failed' && (
        <Button
          label="Retry"
          icon="refresh"
          variant="secondary"
          size="small"
          onPress={() => retrySync.mutate(route.id)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginTop: spacing.xs, marginBottom: spacing.xxs },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  worth: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  actions: { flexDirection: 'row', gap: spacing.xs },
  runButton: { flex: 1 },
  moreButton: { width: 52, alignItems: 'center', justifyContent: 'center', borderRadius: radii.sm },
});

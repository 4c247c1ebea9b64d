import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TrackPoint, Workout } from '../../domain/models';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { SaveRouteSheet } from '../SaveRouteSheet';

interface ReportActionsProps {
  workout: Workout;
  /** The whole track. Without one, no route can be saved. */
  points: TrackPoint[];
}

export function ReportActions({ workout, points }: ReportActionsProps) {
  const navigation = useNavigation();
  const [isNamingRoute, setIsNamingRoute] = useState(false);

  return (
    <View style={styles.row}>
      {workout.pointCount > 0 && (
        <Button
          label="Save route"
          icon="map-outline"
          variant="secondary"
          disabled={points.length === 0}
          onPress={() => setIsNamingRoute(true)}
          style={styles.button}
        />
      )}
      <Button
        label="Share"
        icon="share-outline"
        variant="secondary"
        onPress={() => navigation.navigate('Share', { workoutId: workout.id })}
        style={styles.button}
      />
      <SaveRouteSheet
        isVisible={isNamingRoute}
        path={points}
        distanceM={workout.distanceM ?? 0}
        onClose={() => setIsNamingRoute(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { TrackPoint, Workout } from '../../domain/models';
import { Button } from '../Button';
import { FieldRow } from '../FieldRow';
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
    <>
      <FieldRow>
        {workout.pointCount > 0 && (
          <Button
            label="Save route"
            icon="map-outline"
            variant="secondary"
            disabled={points.length === 0}
            onPress={() => setIsNamingRoute(true)}
          />
        )}
        <Button
          label="Share"
          icon="share-outline"
          variant="secondary"
          onPress={() => navigation.navigate('Share', { workoutId: workout.id })}
        />
      </FieldRow>
      <SaveRouteSheet
        isVisible={isNamingRoute}
        path={points}
        distanceM={workout.distanceM ?? 0}
        onClose={() => setIsNamingRoute(false)}
      />
    </>
  );
}

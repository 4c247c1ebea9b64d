/** The card's preview, its privacy switch and the two ways to share it. */
import { useRef, useState, type ReactNode } from 'react';
import type { View } from 'react-native';

import { Button } from '../../components/Button';
import { FieldRow } from '../../components/FieldRow';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { useProfile } from '../../contexts/ProfileContext';
import type { TrackPoint, Workout } from '../../domain/models';
import { formatShareText } from '../../domain/shareText';
import { useMapPath } from '../../hooks/useMapPath';
import { useCardMap, useShareCard } from '../../hooks/useShareCard';
import { useShareText } from '../../hooks/useShareText';
import { ShareCard } from './ShareCard';

interface ShareContentProps {
  header: ReactNode;
  workout: Workout;
  /** While this is empty, the card is drawn from the workout's preview polylines. */
  points: TrackPoint[];
  cardWidth: number;
}

function getPrivacyHint(shouldHideEnds: boolean, hasVisiblePath: boolean): string {
  if (!shouldHideEnds) return 'Anyone can see where you set off';
  return hasVisiblePath
    ? 'Keeps your front door off the map'
    : 'This run stayed close to them, so the whole map is hidden';
}

export function ShareContent({ header, workout, points, cardWidth }: ShareContentProps) {
  const { units } = useProfile();
  const [shouldHideEnds, setShouldHideEnds] = useState(true);
  const cardRef = useRef<View>(null);
  const path = useMapPath(points, workout.previewPolylines);
  const { pathData, snapshot, isLoading } = useCardMap(path, shouldHideEnds);
  const shareCard = useShareCard(cardRef, workout);
  const shareText = useShareText();

  return (
    <Screen
      header={header}
      footer={
        <FieldRow>
          <Button
            label="Share as text"
            variant="secondary"
            onPress={() => shareText.mutate(formatShareText(workout, units))}
          />
          <Button
            label="Share card"
            icon="share-outline"
            isLoading={isLoading || shareCard.isPending}
            onPress={() => shareCard.mutate()}
          />
        </FieldRow>
      }
    >
      <ShareCard
        ref={cardRef}
        workout={workout}
        units={units}
        pathData={pathData}
        snapshot={snapshot}
        width={cardWidth}
      />
      {path.length > 0 && (
        <ListGroup>
          <SwitchRow
            title="Hide start and finish"
            subtitle={getPrivacyHint(shouldHideEnds, pathData !== null)}
            value={shouldHideEnds}
            onValueChange={setShouldHideEnds}
          />
        </ListGroup>
      )}
    </Screen>
  );
}

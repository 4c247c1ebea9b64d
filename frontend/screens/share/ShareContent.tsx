/** The card's preview, its privacy switch and the two ways to share it. */
import { useRef, useState, type ReactNode } from 'react';
import type { View } from 'react-native';

import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { useProfile } from '../../contexts/ProfileContext';
import type { Workout } from '../../domain/models';
import { formatShareText } from '../../domain/shareText';
import { useCardMap, useShareCard } from '../../hooks/useShareCard';
import { useShareText } from '../../hooks/useShareText';
import { ShareCard } from './ShareCard';

interface ShareContentProps {
  header: ReactNode;
  workout: Workout;
  cardWidth: number;
}

export function ShareContent({ header, workout, cardWidth }: ShareContentProps) {
  const { units } = useProfile();
  const [shouldHideEnds, setShouldHideEnds] = useState(true);
  const cardRef = useRef<View>(null);
  const { pathData, snapshot, isLoading } = useCardMap(workout, shouldHideEnds);
  const shareCard = useShareCard(cardRef, workout);
  const shareText = useShareText();
  const hasTrack = workout.previewPolylines.length > 0;

  return (
    <Screen
      header={header}
      footer={
        <>
          <Button
            label="Share card"
            icon="share-outline"
            isLoading={isLoading || shareCard.isPending}
            onPress={() => shareCard.mutate()}
          />
          <Button
            label="Share as text"
            variant="text"
            size="small"
            onPress={() => shareText.mutate(formatShareText(workout, units))}
          />
        </>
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
      {hasTrack && (
        <ListGroup>
          <SwitchRow
            title="Hide start and finish"
            subtitle={
              shouldHideEnds
                ? 'Keeps your front door off the map'
                : 'Anyone can see where you started and finished'
            }
            value={shouldHideEnds}
            onValueChange={setShouldHideEnds}
          />
        </ListGroup>
      )}
      {hasTrack && !pathData && (
        <Notice icon="eye-off-outline">
          This run stayed close to its start and finish, so the whole map is hidden.
        </Notice>
      )}
    </Screen>
  );
}

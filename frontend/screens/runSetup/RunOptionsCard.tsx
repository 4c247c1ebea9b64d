import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useProfile } from '../../contexts/ProfileContext';
import { formatGoal, type RunGoal } from '../../domain/recordingGoal';
import { useSavedRoute } from '../../hooks/useRoutes';
import { useRunEstimates } from '../../hooks/useRunEstimates';
import { spacing } from '../../theme';
import { GoalSheet } from './GoalSheet';
import { OPTION_PICTURE_SIZE, OptionRow } from './OptionRow';
import { RouteRow } from './RouteRow';
import { RouteSheet } from './RouteSheet';

const CHEVRON = <Icon name="chevron-forward" size={18} color="textMuted" />;
const CHANGE_LABEL = (
  <Text variant="label" color="accentText">
    Change
  </Text>
);

interface RunOptionsCardProps {
  routeId: string | null;
  goal: RunGoal | null;
  onRouteChange: (routeId: string | null) => void;
  onGoalChange: (goal: RunGoal | null) => void;
}

export function RunOptionsCard({
  routeId,
  goal,
  onRouteChange,
  onGoalChange,
}: RunOptionsCardProps) {
  const { units } = useProfile();
  const { describeGoal } = useRunEstimates();
  const { data: route } = useSavedRoute(routeId);
  const [openSheet, setOpenSheet] = useState<'route' | 'goal' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Card variant="outlined" style={styles.card}>
      {route ? (
        <RouteRow route={route} trailing={CHANGE_LABEL} onPress={() => setOpenSheet('route')} />
      ) : (
        <OptionRow
          picture={<IconTile icon="map-outline" size={OPTION_PICTURE_SIZE} />}
          title="Choose a route"
          subtitle="Follow one you’ve saved"
          trailing={CHEVRON}
          onPress={() => setOpenSheet('route')}
        />
      )}
      <Divider />
      <OptionRow
        picture={<IconTile icon="flag-outline" size={OPTION_PICTURE_SIZE} />}
        title={goal ? `Goal: ${formatGoal(goal, units)}` : 'Set a goal'}
        subtitle={goal ? describeGoal(goal) : 'In beers or distance'}
        trailing={goal ? CHANGE_LABEL : CHEVRON}
        onPress={() => setOpenSheet('goal')}
      />
      <RouteSheet
        isVisible={openSheet === 'route'}
        routeId={routeId}
        onChange={onRouteChange}
        onClose={closeSheet}
      />
      <GoalSheet
        isVisible={openSheet === 'goal'}
        hasGoal={goal !== null}
        onChange={onGoalChange}
        onClose={closeSheet}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xxs, paddingLeft: spacing.sm },
});

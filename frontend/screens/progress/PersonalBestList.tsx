import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useProfile } from '../../contexts/ProfileContext';
import {
  EFFORT_DISTANCES_M,
  PERSONAL_BEST_FIELDS,
  type PersonalBest,
  type PersonalBestField,
} from '../../domain/bestEfforts';
import { formatRelativeDate, getLocalDate } from '../../domain/calendar';
import { formatPace } from '../../domain/format';
import { formatBestValue, PERSONAL_BEST_LABELS } from '../../domain/formatPersonalBest';
import { useCalendar } from '../../hooks/useCalendar';
import { spacing } from '../../theme';

export function PersonalBestList({ bests }: { bests: PersonalBest[] }) {
  const navigation = useNavigation();
  const { units } = useProfile();
  const { today } = useCalendar();

  const formatSubtitle = ({ field, value, startedAtMs, utcOffsetMin }: PersonalBest) => {
    const date = formatRelativeDate(getLocalDate(startedAtMs, utcOffsetMin), today);
    return field === 'distanceM'
      ? date
      : `${date} · ${formatPace(EFFORT_DISTANCES_M[field], value, units)} /${units}`;
  };

  const renderRow = (field: PersonalBestField) => {
    const best = bests.find((candidate) => candidate.field === field);
    const title = PERSONAL_BEST_LABELS[field];
    if (!best) {
      return <ListRow key={field} icon="trophy-outline" title={title} subtitle="Still to run" />;
    }
    return (
      <ListRow
        key={field}
        icon="trophy"
        title={title}
        subtitle={formatSubtitle(best)}
        onPress={() => navigation.navigate('WorkoutDetail', { workoutId: best.workoutId })}
        trailing={
          <View style={styles.value}>
            <Text variant="numberSmall">{formatBestValue(best, units)}</Text>
            <Icon name="chevron-forward" size={18} color="textMuted" />
          </View>
        }
      />
    );
  };

  return <ListGroup title="Personal bests">{PERSONAL_BEST_FIELDS.map(renderRow)}</ListGroup>;
}

const styles = StyleSheet.create({
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});

import { StyleSheet, View } from 'react-native';

import { BadgedText } from '../../components/BadgedText';
import { DetailLine } from '../../components/DetailLine';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useProfile } from '../../contexts/ProfileContext';
import { formatStartTime } from '../../domain/calendar';
import {
  formatDistance,
  formatInteger,
  formatMinutes,
  formatWorkoutTitle,
} from '../../domain/format';
import type { HealthImportItem } from '../../domain/healthImport';
import { useCalendar } from '../../hooks/useCalendar';
import { spacing } from '../../theme';

interface HealthImportRowProps {
  item: HealthImportItem;
  /** Absent for a workout that is already stored. */
  selection?: { isSelected: boolean; onToggle: () => void };
}

export function HealthImportRow({ item: { action, workout }, selection }: HealthImportRowProps) {
  const { units } = useProfile();
  const { today } = useCalendar();
  const estimatePrefix = workout.caloriesSource === 'computed' ? 'about ' : '';
  const totals = [
    ...(workout.distanceM ? [formatDistance(workout.distanceM, units)] : []),
    formatMinutes(workout.durationSec),
    `${estimatePrefix}${formatInteger(workout.calories)} kcal`,
  ];

  const content = (
    <>
      <IconTile icon={workout.type} size={44} />
      <BadgedText beers={workout.beersEarned}>
        <Text variant="bodyStrong">{formatWorkoutTitle(workout)}</Text>
        <Text variant="caption" color="textMuted">
          {formatStartTime(workout, today)}
        </Text>
        <DetailLine details={totals} />
        {action === 'updateCalories' && (
          <Text variant="label" color="accentText">
            Updates your entry
          </Text>
        )}
      </BadgedText>
    </>
  );

  if (!selection) return <View style={styles.row}>{content}</View>;
  const { isSelected, onToggle } = selection;
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onToggle} style={styles.row}>
      {content}
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isSelected ? 'accentText' : 'textMuted'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { BarChart } from '../../components/charts/BarChart';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useProfile } from '../../contexts/ProfileContext';
import type { LocalDate } from '../../domain/calendar';
import { formatCount, formatDistance, formatInteger } from '../../domain/format';
import type { DistanceUnit } from '../../domain/models';
import type { BucketTotals, ProgressPeriod, SummedBucket } from '../../domain/progress';
import { spacing } from '../../theme';
import { MeasurePicker } from './MeasurePicker';
import { createMeasures, type MeasureName } from './measures';

interface TotalsChartProps {
  period: ProgressPeriod;
  /** Oldest first. While a page loads, these are the previous page's. */
  buckets: SummedBucket[];
  firstWorkoutDate: LocalDate;
  selectedOffset: number;
  onSelect: (offset: number) => void;
}

export function TotalsChart({
  period,
  buckets,
  firstWorkoutDate,
  selectedOffset,
  onSelect,
}: TotalsChartProps) {
  const { units } = useProfile();
  const [measureName, setMeasureName] = useState<MeasureName>('beers');
  const measures = createMeasures(units);
  const measure = measures[measureName];
  const oldestOffset = buckets[0]?.offset ?? 0;
  const selectedIndex = Math.min(buckets.length - 1, Math.max(0, oldestOffset - selectedOffset));
  const bucket = buckets[selectedIndex];
  if (!bucket) {
    return null;
  }

  return (
    <View style={styles.section}>
      <Card variant="highlight" style={styles.card}>
        <View>
          <View style={styles.titleRow}>
            <Text variant="bodyStrong" style={styles.title}>
              {bucket.title}
            </Text>
            <StepButton
              icon="chevron-back"
              label={`Previous ${period}`}
              disabled={bucket.firstDate <= firstWorkoutDate}
              onPress={() => onSelect(selectedOffset + 1)}
            />
            <StepButton
              icon="chevron-forward"
              label={`Next ${period}`}
              disabled={selectedOffset === 0}
              onPress={() => onSelect(selectedOffset - 1)}
            />
          </View>
          <Text variant="numberLarge" color="accentText">
            {measure.formatTotal(bucket)}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatCaption(bucket, measureName, units)}
          </Text>
        </View>
        <BarChart
          label={`${measure.chartTitle} by ${period}`}
          bars={buckets.map((item) => ({ ...item, value: measure.getValue(item) }))}
          formatTick={measure.formatTick}
          selectedIndex={selectedIndex}
          selectionText={`${bucket.title}: ${measure.formatTotal(bucket)}`}
          onSelect={(index) => onSelect(oldestOffset - index)}
        />
      </Card>
      <MeasurePicker
        measures={measures}
        totals={bucket}
        value={measureName}
        onChange={setMeasureName}
      />
    </View>
  );
}

interface StepButtonProps {
  icon: 'chevron-back' | 'chevron-forward';
  label: string;
  disabled: boolean;
  onPress: () => void;
}

function StepButton({ icon, label, disabled, onPress }: StepButtonProps) {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.stepButton}>
      <Icon name={icon} size={22} color={disabled ? 'track' : 'text'} />
    </Touchable>
  );
}

/** Distance on a bike adds up quickly, so the distance chart says how much of it was run. */
function formatCaption(totals: BucketTotals, measureName: MeasureName, units: DistanceUnit) {
  if (totals.workoutCount === 0) {
    return 'No workouts';
  }
  const detail =
    measureName === 'distance' && totals.runDistanceM < totals.distanceM
      ? `${formatDistance(totals.runDistanceM, units)} of running`
      : `${formatInteger(totals.calories)} kcal`;
  return `${formatCount(totals.workoutCount, 'workout')} · ${detail}`;
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { gap: spacing.sm, paddingTop: spacing.xxs },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
    marginBottom: -spacing.xs,
  },
  title: { flex: 1 },
  stepButton: { alignItems: 'center', justifyContent: 'center' },
});

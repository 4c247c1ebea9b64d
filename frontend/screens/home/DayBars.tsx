import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import {
  addLocalDays,
  DAYS_PER_WEEK,
  formatLocalDate,
  type LocalDate,
} from '../../domain/calendar';
import type { DayTotal } from '../../services/database/workouts';
import { spacing, useTheme } from '../../theme';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 28;

interface DayBarsProps {
  weekStart: LocalDate;
  today: LocalDate;
  days: DayTotal[];
}

/** One bar a day, in proportion to its calories. */
export function DayBars({ weekStart, today, days }: DayBarsProps) {
  const { colors } = useTheme();
  const maxCalories = Math.max(1, ...days.map((day) => day.calories));
  const dates = Array.from({ length: DAYS_PER_WEEK }, (_, index) => addLocalDays(weekStart, index));

  return (
    <View aria-hidden style={styles.bars}>
      {dates.map((date) => {
        const day = days.find(({ localDate }) => localDate === date);
        const height = Math.max(
          MIN_BAR_HEIGHT,
          (MAX_BAR_HEIGHT * (day?.calories ?? 0)) / maxCalories,
        );
        return (
          <View key={date} style={styles.day}>
            <View style={styles.barArea}>
              <View
                style={[
                  styles.bar,
                  { height, backgroundColor: day ? colors.primary : colors.track },
                ]}
              />
            </View>
            <Text
              variant={date === today ? 'label' : 'caption'}
              color={date === today ? 'text' : 'textMuted'}
              align="center"
            >
              {formatLocalDate(date, 'EEEEE')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', gap: 6, paddingTop: spacing.sm },
  day: { flex: 1, gap: spacing.xxs },
  barArea: { height: MAX_BAR_HEIGHT, justifyContent: 'flex-end' },
  bar: { borderRadius: 5 },
});

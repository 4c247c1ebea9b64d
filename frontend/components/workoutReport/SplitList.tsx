import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatDistance, formatPace } from '../../domain/format';
import type { DistanceUnit } from '../../domain/models';
import type { Split } from '../../domain/splits';
import { radii, spacing, useTheme } from '../../theme';
import { Button } from '../Button';
import { SectionHeader } from '../SectionHeader';
import { Text } from '../Text';

const COLLAPSED_ROW_COUNT = 12;
/** Speeds within a run differ by a few percent; a power of their ratio makes that visible. */
const BAR_CONTRAST_EXPONENT = 3;
const MIN_BAR_FRACTION = 0.08;
const NAME_WIDTH = 52;
const PACE_WIDTH = 40;

interface SplitListProps {
  splits: Split[];
  units: DistanceUnit;
}

export function SplitList({ splits, units }: SplitListProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleSplits = isExpanded ? splits : splits.slice(0, COLLAPSED_ROW_COUNT);
  const fastestSplit = splits.find((split) => split.isFastest);
  const maxSpeedMps = Math.max(...splits.map(calculateSpeedMps));

  const formatName = (split: Split) =>
    split.isPartial ? formatDistance(split.distanceM, units) : `${units} ${split.number}`;

  const renderSplit = (split: Split) => {
    const pace = formatPace(split.distanceM, split.durationSec, units);
    const barFraction = (calculateSpeedMps(split) / maxSpeedMps) ** BAR_CONTRAST_EXPONENT;
    return (
      <View
        key={split.number}
        accessible
        role="group"
        aria-label={`${formatName(split)}: ${pace} per ${units}${split.isFastest ? ', fastest' : ''}`}
        style={styles.row}
      >
        <Text variant="caption" color="textMuted" style={{ minWidth: NAME_WIDTH * fontScale }}>
          {formatName(split)}
        </Text>
        <View style={styles.barTrack}>
          <View
            style={[
              styles.bar,
              {
                width: `${Math.max(MIN_BAR_FRACTION, barFraction) * 100}%`,
                backgroundColor: colors.primary,
              },
              !split.isFastest && styles.slowerBar,
            ]}
          />
        </View>
        <Text
          variant="numberSmall"
          color={split.isFastest ? 'accentText' : 'text'}
          align="right"
          style={{ minWidth: PACE_WIDTH * fontScale }}
        >
          {pace}
        </Text>
      </View>
    );
  };

  return (
    <View style={styles.section}>
      <SectionHeader
        title="Splits"
        detail={fastestSplit && `Fastest: ${formatName(fastestSplit)}`}
      />
      <View>{visibleSplits.map(renderSplit)}</View>
      {visibleSplits.length < splits.length && (
        <Button
          label={`Show all ${splits.length} splits`}
          variant="text"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

function calculateSpeedMps({ distanceM, durationSec }: Split): number {
  return distanceM / durationSec;
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: 2 },
  barTrack: { flex: 1 },
  bar: { height: 12, borderRadius: radii.pill },
  slowerBar: { opacity: 0.4 },
});

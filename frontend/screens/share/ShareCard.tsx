/** The picture that is shared. It is dark in both themes, and 4:5 at any width. */
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { BeerGlassRow } from '../../components/BeerGlassRow';
import { formatLocalDate, getLocalDate } from '../../domain/calendar';
import {
  formatBeers,
  formatDistanceValue,
  formatDuration,
  formatInteger,
  formatWorkoutTitle,
} from '../../domain/format';
import type { DistanceUnit, Workout } from '../../domain/models';
import { formatShareText } from '../../domain/shareText';
import type { MapSnapshot } from '../../services/device/map';
import { CARD_MAP_SIZE } from '../../services/share/cardMap';
import { darkColors, darkTheme, radii, ThemeOverride, useTheme } from '../../theme';
import { CardArtwork } from './CardArtwork';
import { CardText } from './CardText';

const ASPECT_RATIO = 4 / 5;
const MAX_GLASS_COUNT = 5;

interface ShareCardProps {
  /** Receives the view to capture, which has square corners. */
  ref: Ref<View>;
  workout: Workout;
  units: DistanceUnit;
  pathData: string | null;
  snapshot: MapSnapshot | null;
  width: number;
}

function listFigures({ distanceM, durationSec, calories }: Workout, units: DistanceUnit) {
  return [
    ...(distanceM ? [{ value: formatDistanceValue(distanceM, units), label: units }] : []),
    { value: formatDuration(durationSec), label: 'Time' },
    { value: formatInteger(calories), label: 'kcal' },
  ];
}

export function ShareCard({ ref, workout, units, pathData, snapshot, width }: ShareCardProps) {
  const { colors } = useTheme();
  const scale = width / CARD_MAP_SIZE.width;
  const inset = 20 * scale;
  const date = getLocalDate(workout.startedAtMs, workout.utcOffsetMin);
  const figures = listFigures(workout, units);
  const figureLength = figures.reduce((length, { value }) => length + value.length, 0);
  const figureSize = (figureLength > 14 ? 22 : 28) * scale;
  const glassCount = workout.beersEarned > MAX_GLASS_COUNT ? 1 : workout.beersEarned;

  return (
    <View
      accessible
      role="img"
      aria-label={`Share card. ${formatShareText(workout, units)}`}
      style={[styles.frame, { outlineColor: colors.border }]}
    >
      {/* Android can only capture a view that is not flattened into its parent. */}
      <View
        ref={ref}
        collapsable={false}
        style={[styles.card, { width, height: width / ASPECT_RATIO }]}
      >
        <ThemeOverride theme={darkTheme}>
          <CardArtwork type={workout.type} pathData={pathData} snapshot={snapshot} scale={scale} />

          <View style={[styles.row, styles.title, { padding: inset, paddingTop: 16 * scale }]}>
            <CardText variant="button" fontSize={16 * scale}>
              {formatWorkoutTitle(workout)}
            </CardText>
            <CardText variant="label" color="textMuted" fontSize={13 * scale}>
              {formatLocalDate(date, 'd MMM yyyy')}
            </CardText>
          </View>

          <View style={[styles.details, { paddingHorizontal: inset }]}>
            <View style={styles.row}>
              <CardText variant="numberLarge" color="accentText" fontSize={44 * scale}>
                {formatBeers(workout.beersEarned)}
              </CardText>
              <BeerGlassRow beers={glassCount} height={(glassCount > 4 ? 38 : 48) * scale} />
            </View>
            <View style={[styles.row, styles.figures]}>
              {figures.map(({ value, label }) => (
                <View key={label}>
                  <CardText variant="number" fontSize={figureSize}>
                    {value}
                  </CardText>
                  <CardText color="textMuted" fontSize={13 * scale}>
                    {label}
                  </CardText>
                </View>
              ))}
              <CardText variant="number" fontSize={22 * scale}>
                Hopmile
              </CardText>
            </View>
          </View>
        </ThemeOverride>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    borderRadius: radii.xl,
    overflow: 'hidden',
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  card: { backgroundColor: darkColors.background },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  title: { position: 'absolute', top: 0, left: 0, right: 0 },
  details: { flex: 1, justifyContent: 'space-evenly' },
  figures: { alignItems: 'flex-end' },
});

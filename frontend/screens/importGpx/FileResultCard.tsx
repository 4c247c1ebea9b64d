import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon, type IconName } from '../../components/Icon';
import { SaveRouteSheet } from '../../components/SaveRouteSheet';
import { Text } from '../../components/Text';
import { WorkoutRow } from '../../components/WorkoutRow';
import { useProfile } from '../../contexts/ProfileContext';
import { formatDistance, formatDuration } from '../../domain/format';
import type { GpxRoute } from '../../domain/gpx/importGpx';
import type { Workout } from '../../domain/models';
import { useCalendar } from '../../hooks/useCalendar';
import type { GpxFileResult, RunConfirmation } from '../../hooks/useImportGpx';
import { ROUTE_NAME_MAX_LENGTH } from '../../hooks/useRouteNameForm';
import { spacing, type ColorName } from '../../theme';

const STATUSES = {
  imported: { icon: 'checkmark-circle', color: 'success', label: 'Imported' },
  duplicate: { icon: 'copy-outline', color: 'textMuted', label: 'Already in your history' },
  possibleWalk: { icon: 'help-circle-outline', color: 'accentText', label: 'Was this a run?' },
  route: { icon: 'map-outline', color: 'accentText', label: 'A route, not a run' },
  savedRoute: { icon: 'checkmark-circle', color: 'success', label: 'Saved to your routes' },
  refused: { icon: 'alert-circle', color: 'danger', label: 'Not imported' },
} satisfies Record<string, { icon: IconName; color: ColorName; label: string }>;

interface StatusCardProps {
  status: keyof typeof STATUSES;
  fileName: string;
  children: ReactNode;
}

function StatusCard({ status, fileName, children }: StatusCardProps) {
  const { icon, color, label } = STATUSES[status];
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon name={icon} size={24} color={color} />
        <View style={styles.headerTexts}>
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="caption" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

function WorkoutLink({ workout }: { workout: Workout }) {
  const navigation = useNavigation();
  const { units } = useProfile();
  const { today } = useCalendar();
  return (
    <View style={styles.workout}>
      <Divider />
      <WorkoutRow
        // A result is not updated, so it leaves the sync mark to History.
        workout={{ ...workout, syncStatus: 'synced' }}
        units={units}
        today={today}
        onPress={() => navigation.navigate('WorkoutDetail', { workoutId: workout.id })}
      />
    </View>
  );
}

function RouteOfferCard({ fileName, route }: { fileName: string; route: GpxRoute }) {
  const { units } = useProfile();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [savedName, setSavedName] = useState<string | null>(null);
  const distanceText = formatDistance(route.distanceM, units);
  const nameCharacters = Array.from(route.name ?? fileName.replace(/\.gpx$/i, ''));

  return (
    <StatusCard status={savedName === null ? 'route' : 'savedRoute'} fileName={fileName}>
      {savedName === null ? (
        <>
          <Text>{`This file has no timestamps, but you can save its ${distanceText} path and follow it on a run.`}</Text>
          <Button
            label="Save as route"
            variant="secondary"
            size="small"
            onPress={() => setIsSheetVisible(true)}
          />
        </>
      ) : (
        <Text>{`${savedName} · ${distanceText}`}</Text>
      )}
      <SaveRouteSheet
        isVisible={isSheetVisible}
        path={route.path}
        distanceM={route.distanceM}
        defaultName={nameCharacters.slice(0, ROUTE_NAME_MAX_LENGTH).join('')}
        onClose={() => setIsSheetVisible(false)}
        onSaved={({ name }) => setSavedName(name)}
      />
    </StatusCard>
  );
}

interface WalkQuestionCardProps {
  fileName: string;
  workout: Workout;
  onConfirm: () => void;
}

function WalkQuestionCard({ fileName, workout, onConfirm }: WalkQuestionCardProps) {
  const { units } = useProfile();
  const effortText = `${formatDistance(workout.distanceM ?? 0, units)} in ${formatDuration(workout.durationSec)}`;
  return (
    <StatusCard status="possibleWalk" fileName={fileName}>
      <Text>{`${effortText} is walking pace, and the file doesn’t name a sport, so we left it out.`}</Text>
      <Button label="Import as a run" variant="secondary" size="small" onPress={onConfirm} />
    </StatusCard>
  );
}

interface FileResultCardProps {
  result: GpxFileResult;
  onConfirmRun: (confirmation: RunConfirmation) => void;
}

/** Memoised, because the screen renders at every progress report. */
export const FileResultCard = memo(function FileResultCard({
  result,
  onConfirmRun,
}: FileResultCardProps) {
  const { id, fileName, outcome } = result;
  if (outcome.kind === 'route') return <RouteOfferCard fileName={fileName} route={outcome} />;
  if (outcome.kind === 'possibleWalk') {
    const { run } = outcome;
    return (
      <WalkQuestionCard
        fileName={fileName}
        workout={run.workout}
        onConfirm={() => onConfirmRun({ resultId: id, run })}
      />
    );
  }
  return (
    <StatusCard status={outcome.kind} fileName={fileName}>
      {outcome.kind === 'refused' ? (
        <Text>{outcome.message}</Text>
      ) : (
        <WorkoutLink workout={outcome.workout} />
      )}
    </StatusCard>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headerTexts: { flex: 1 },
  // The row has padding of its own.
  workout: { marginBottom: -spacing.sm },
});

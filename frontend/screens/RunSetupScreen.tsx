/** Waits for GPS, and takes an optional route and goal, before a run starts. */

import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { ForegroundOnlyNotice } from '../components/ForegroundOnlyNotice';
import { GpsPill } from '../components/GpsPill';
import { IconButton } from '../components/IconButton';
import { MapPanelLayout } from '../components/MapPanelLayout';
import { Notice } from '../components/Notice';
import { Skeleton } from '../components/Skeleton';
import { Text } from '../components/Text';
import { useProfile } from '../contexts/ProfileContext';
import { formatElevation } from '../domain/format';
import type { RunGoal } from '../domain/recordingGoal';
import { getGpsSignal, isSignalUsable } from '../domain/recordingSignal';
import { useIsForegroundOnly } from '../hooks/useIsForegroundOnly';
import { useLocationPermission } from '../hooks/useLocationPermission';
import { useRunClockValue } from '../hooks/useRunClockValue';
import { useRunCommand } from '../hooks/useRunCommand';
import { useRunStatus } from '../hooks/useRunStatus';
import { useWatchedFix } from '../hooks/useWatchedFix';
import type { RootScreenProps } from '../navigation/types';
import { spacing } from '../theme';
import { LocationPrompt } from './runSetup/LocationPrompt';
import { RunOptionsCard } from './runSetup/RunOptionsCard';
import { SetupMap } from './runSetup/SetupMap';

export function RunSetupScreen(props: RootScreenProps<'RunSetup'>) {
  const { permission } = useLocationPermission();
  if (permission === undefined || permission === 'whileUsing' || permission === 'always') {
    return <RunSetup {...props} hasPermission={permission !== undefined} />;
  }
  return (
    <LocationPrompt
      permission={permission}
      onClose={props.navigation.goBack}
      onAddWorkout={() => props.navigation.replace('AddWorkout')}
    />
  );
}

type RunSetupProps = RootScreenProps<'RunSetup'> & { hasPermission: boolean };

function RunSetup({ navigation, route, hasPermission }: RunSetupProps) {
  const { units } = useProfile();
  const isForegroundOnly = useIsForegroundOnly();
  const [routeId, setRouteId] = useState(route.params?.routeId ?? null);
  const [goal, setGoal] = useState<RunGoal | null>(null);
  const fix = useWatchedFix(hasPermission);
  const signal = useRunClockValue((recorder) => getGpsSignal(fix, recorder.getNowMs()));
  const { runCommand, isPending, errorMessage } = useRunCommand();

  const accuracyM = signal === 'searching' ? 0 : (fix?.accuracyM ?? 0);
  // Without a positive accuracy, the coordinates are invalid.
  const position = (fix?.accuracyM ?? 0) > 0 ? fix : null;
  const isReady = isSignalUsable(signal);

  // The status decides, not the command's result: the second of two quick taps fails.
  const hasStarted = useRunStatus() !== 'idle';
  useEffect(() => {
    if (hasStarted) navigation.replace('LiveRun');
  }, [hasStarted, navigation]);

  function handleStart() {
    runCommand(async (recorder) => {
      await recorder.start({ routeId, goal });
      // Gives Live run a position at once. A fix from before the start adds no distance.
      if (fix) await recorder.addFixes([fix]);
    });
  }

  return (
    <MapPanelLayout
      panelHeightRatio={0.76}
      renderMap={(padding) => <SetupMap padding={padding} routeId={routeId} position={position} />}
      topLeft={<IconButton icon="close" label="Close" onPress={navigation.goBack} />}
      footer={
        <>
          {errorMessage && (
            <Notice icon="alert-circle-outline" tone="error">
              {errorMessage}
            </Notice>
          )}
          <View style={styles.actions}>
            <Button
              label="Start"
              icon="play"
              size="large"
              disabled={!isReady}
              isLoading={isReady && isPending}
              onPress={handleStart}
              style={styles.action}
            />
            {hasPermission && !isReady && (
              <Button
                label="Start anyway"
                variant="text"
                size="large"
                isLoading={isPending}
                onPress={handleStart}
                style={styles.action}
              />
            )}
          </View>
        </>
      }
    >
      <View style={styles.header}>
        <Text variant="title">{isReady ? 'Ready to run' : 'Almost ready'}</Text>
        <GpsPill
          signal={signal}
          label={accuracyM > 0 ? `GPS ±${formatElevation(accuracyM, units)}` : undefined}
        />
      </View>
      {!isReady && (
        <Text variant="caption" color="textMuted">
          Waiting for a good GPS signal, which is quickest under open sky. If you start now,
          distance counts from when it arrives.
        </Text>
      )}
      <RunOptionsCard
        routeId={routeId}
        goal={goal}
        onRouteChange={setRouteId}
        onGoalChange={setGoal}
      />
      {!hasPermission && <Skeleton height={60} />}
      {hasPermission && isForegroundOnly && <ForegroundOnlyNotice />}
      {hasPermission && !isForegroundOnly && (
        <Notice icon="battery-half-outline">
          GPS keeps running with the screen locked, which can drain your battery heavily.
        </Notice>
      )}
    </MapPanelLayout>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});

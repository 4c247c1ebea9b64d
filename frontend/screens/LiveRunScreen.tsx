/** The run in progress. Leaving this screen never stops or discards it. */

import { useEffect, useState } from 'react';

import { GpsPill } from '../components/GpsPill';
import { IconButton } from '../components/IconButton';
import { MapPanelLayout } from '../components/MapPanelLayout';
import { Pill } from '../components/Pill';
import { getGpsSignal } from '../domain/recordingSignal';
import { useRecorderState } from '../hooks/useRecorderState';
import { useRunClockValue } from '../hooks/useRunClockValue';
import { useRunStatus } from '../hooks/useRunStatus';
import { useWatchedFix } from '../hooks/useWatchedFix';
import type { RootScreenProps } from '../navigation/types';
import { BeerProgress } from './liveRun/BeerProgress';
import { LiveMap } from './liveRun/LiveMap';
import { LiveMetrics } from './liveRun/LiveMetrics';
import { RunControls } from './liveRun/RunControls';
import { RunNotices } from './liveRun/RunNotices';

export function LiveRunScreen({ navigation }: RootScreenProps<'LiveRun'>) {
  const status = useRunStatus();
  const pauseReason = useRecorderState((state) => state.liveRun?.pauseReason ?? null);
  const [cameraResetCount, setCameraResetCount] = useState(0);
  // The recorder turns GPS off during a pause. Watching keeps the dot moving and the signal warm.
  const watchedFix = useWatchedFix(pauseReason !== null && pauseReason !== 'auto');
  const signal = useRunClockValue((recorder) =>
    getGpsSignal(recorder.getState().liveRun?.lastFix ?? null, recorder.getNowMs()),
  );

  useEffect(() => {
    if (status === 'finished') navigation.replace('RunSummary');
  }, [status, navigation]);

  return (
    <MapPanelLayout
      panelHeightRatio={0.76}
      renderMap={(padding) => (
        <LiveMap padding={padding} cameraResetCount={cameraResetCount} watchedFix={watchedFix} />
      )}
      topLeft={
        <>
          <IconButton icon="chevron-down" label="Minimise run" onPress={navigation.goBack} />
          {pauseReason ? (
            <Pill
              label={pauseReason === 'auto' ? 'Auto-paused' : 'Paused'}
              icon="pause"
              variant="floating"
            />
          ) : (
            <GpsPill signal={signal} variant="floating" />
          )}
        </>
      }
      topRight={
        <IconButton
          icon="locate"
          label="Recentre map"
          onPress={() => setCameraResetCount((count) => count + 1)}
        />
      }
      footer={<RunControls pauseReason={pauseReason} />}
    >
      <RunNotices pauseReason={pauseReason} signal={signal} />
      <LiveMetrics />
      <BeerProgress />
    </MapPanelLayout>
  );
}

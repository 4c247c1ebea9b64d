import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useAccount } from '../contexts/AccountContext';
import type { TrackPoint, Workout } from '../domain/models';
import { hasStatus } from '../services/api/apiError';
import { queryKeys } from '../services/queryKeys';
import { loadTrack, type LoadedTrack } from '../services/sync/loadTrack';

/** `incomplete`: the phone that recorded the run has not uploaded all of its points yet. */
type TrackStatus = 'loading' | 'complete' | 'incomplete' | 'offline' | 'error';

export interface TrackState {
  status: TrackStatus;
  points: TrackPoint[];
  /** From 0 to 1 while loading. */
  progress: number;
  retry(): void;
}

const NO_POINTS: TrackPoint[] = [];

/** A workout's points, downloaded when this phone does not have them. */
export function useTrack(
  workout: Pick<Workout, 'id' | 'pointCount'> | null | undefined,
): TrackState {
  const account = useAccount();
  const [progress, setProgress] = useState(0);
  const query = useQuery({
    queryKey: [...queryKeys.tracks, workout?.id],
    queryFn: workout ? () => loadTrack(account, workout, setProgress) : skipToken,
    staleTime: ({ state }) => (state.data?.isComplete ? Infinity : 0),
    refetchOnReconnect: true,
    // A track holds up to 100,000 points: do not compare it, and free it with its last screen.
    structuralSharing: false,
    gcTime: 0,
  });

  return {
    status: getTrackStatus(query),
    points: query.data?.points ?? NO_POINTS,
    progress,
    retry: () => void query.refetch(),
  };
}

function getTrackStatus({ data, error }: UseQueryResult<LoadedTrack>): TrackStatus {
  if (data) return data.isComplete ? 'complete' : 'incomplete';
  if (!error) return 'loading';
  return hasStatus(error, null) ? 'offline' : 'error';
}

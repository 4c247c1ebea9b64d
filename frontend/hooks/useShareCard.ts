import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo, type RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { showErrorToast } from '../components/toast';
import { useServices } from '../contexts/ServicesContext';
import { getLocalDate } from '../domain/calendar';
import type { Coordinate, Workout } from '../domain/models';
import { createCardMap, takeCardSnapshot } from '../services/share/cardMap';

export function useCardMap(path: Coordinate[][], shouldHideEnds: boolean) {
  const { map } = useServices().device;
  const cardMap = useMemo(() => createCardMap(path, shouldHideEnds), [path, shouldHideEnds]);
  const snapshot = useQuery({
    queryKey: ['mapSnapshot', cardMap?.snapshotRequest],
    queryFn: cardMap ? () => takeCardSnapshot(map, cardMap.snapshotRequest) : skipToken,
    refetchOnWindowFocus: false,
  });
  return {
    pathData: cardMap?.pathData ?? null,
    snapshot: snapshot.data ?? null,
    isLoading: snapshot.isLoading,
  };
}

/** Captures the card as a PNG and opens the system share sheet. A failure is shown as a toast. */
export function useShareCard(cardRef: RefObject<View | null>, workout: Workout) {
  const { sharing } = useServices().device;
  return useMutation({
    mutationFn: async () => {
      // No width or height: iOS reads them as points and Android as pixels. Without them, both
      // capture at the screen's own resolution.
      const base64 = await captureRef(cardRef, { format: 'png', result: 'base64' });
      await sharing.shareFile({
        fileName: `hopmile-${getLocalDate(workout.startedAtMs, workout.utcOffsetMin)}.png`,
        mimeType: 'image/png',
        content: Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)),
      });
    },
    onError: () => showErrorToast('We couldn’t share the card. Try again.'),
  });
}

/** Voice cues and haptics. They come from the recorder, so they need no mounted screen. */

import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { calculateBeersEarned } from '../../domain/beers';
import type { Profile } from '../../domain/models';
import { calculateElapsedSec, type ActiveRun } from '../../domain/recording';
import {
  countWholeUnits,
  formatDistanceCue,
  GOAL_CUE,
  PAUSE_CUE,
  RESUME_CUE,
} from '../../domain/recordingCues';
import { calculateGoalProgress } from '../../domain/recordingGoal';
import type { TrackTotals } from '../../domain/trackTotals';
import type { SpeechService } from '../device/speech';
import { logFailure } from '../logFailure';

type Totals = Pick<TrackTotals, 'distanceM' | 'calories'>;

/** Cues are never awaited. Milestones within `initialTotals` count as announced. */
export function createRunAnnouncer(speech: SpeechService, initialTotals: Totals) {
  // Calories can fall a little while the open window changes band, so the maximum is kept.
  let announcedTotals = initialTotals;

  function speakCue(text: string, profile: Profile) {
    if (profile.voiceCues) speech.speak(text).catch(logFailure('Voice cue'));
  }

  function announcePhaseChange(previousRun: ActiveRun, run: ActiveRun, profile: Profile) {
    if (run.phase.status === previousRun.phase.status) return;
    speakCue(run.phase.status === 'recording' ? RESUME_CUE : PAUSE_CUE, profile);
  }

  function announceMilestones(run: ActiveRun, totals: Totals, nowMs: number, profile: Profile) {
    const { goal, snapshot } = run;
    const unit = profile.units;
    const hasRisen = (measure: (value: Totals) => number) =>
      measure(totals) > measure(announcedTotals);
    const countBeers = ({ calories }: Totals) =>
      calculateBeersEarned(calories, snapshot.beerKcalSnapshot);
    const isGoalReached =
      goal !== null &&
      hasRisen((value) => Math.floor(calculateGoalProgress(goal, value, snapshot)));

    if (hasRisen(({ distanceM }) => countWholeUnits(distanceM, unit))) {
      const { distanceM } = totals;
      const elapsedSec = calculateElapsedSec(run, nowMs);
      const beersEarned = countBeers(totals);
      speakCue(formatDistanceCue({ distanceM, elapsedSec, beersEarned, unit }), profile);
    }
    if (isGoalReached) speakCue(GOAL_CUE, profile);
    if (isGoalReached || hasRisen(countBeers)) {
      notificationAsync(NotificationFeedbackType.Success).catch(logFailure('Haptic cue'));
    }
    announcedTotals = {
      distanceM: totals.distanceM,
      calories: Math.max(totals.calories, announcedTotals.calories),
    };
  }

  return { announcePhaseChange, announceMilestones };
}

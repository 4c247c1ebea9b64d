import { PersonalBestCard } from '../../components/workoutReport/PersonalBestCard';
import { useProfile } from '../../contexts/ProfileContext';
import { findNewPersonalBests } from '../../domain/bestEfforts';
import { formatImprovement } from '../../domain/formatPersonalBest';
import type { Workout } from '../../domain/models';
import { usePersonalBests } from '../../hooks/useProgress';
import { useSyncState } from '../../hooks/useSync';

export function NewPersonalBests({ workout }: { workout: Workout }) {
  const { units } = useProfile();
  const { data: bests } = usePersonalBests();
  // During a restore, the run that holds the real best may not have arrived yet.
  const { isRestoring } = useSyncState();
  const newBests = bests && !isRestoring ? findNewPersonalBests(workout, bests) : [];

  return (
    <PersonalBestCard
      title="New personal best"
      bests={newBests.map((best) => ({ ...best, detail: formatImprovement(best, units) }))}
    />
  );
}

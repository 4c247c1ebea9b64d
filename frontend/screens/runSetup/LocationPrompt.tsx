import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLocationPermission } from '../../hooks/useLocationPermission';
import type { LocationPermission } from '../../services/device/location';

type BlockingPermission = Exclude<LocationPermission, 'whileUsing' | 'always'>;

const PROMPTS: Record<BlockingPermission, { title: string; message: string }> = {
  undetermined: {
    title: 'Let Hopmile follow your run',
    message: 'Your location draws the path and measures distance, calories and beers.',
  },
  denied: {
    title: 'Location access is off',
    message: 'Hopmile needs your location to record a run. Allow it in your phone’s settings.',
  },
  approximate: {
    title: 'Precise location is off',
    message:
      'An approximate position can’t measure a run. Turn on precise location for Hopmile in your phone’s settings.',
  },
  disabled: {
    title: 'Location is switched off',
    message: 'Turn on location for your phone in its settings, then come back to start your run.',
  },
};

interface LocationPromptProps {
  permission: BlockingPermission;
  onClose: () => void;
  onAddWorkout: () => void;
}

/** Takes the place of Run setup while the phone does not share a precise location. */
export function LocationPrompt({ permission, onClose, onAddWorkout }: LocationPromptProps) {
  const { requestForeground, openSettings } = useLocationPermission();
  const canRequest = permission === 'undetermined';

  return (
    <Screen
      header={<ScreenHeader title="Start run" onClose={onClose} />}
      footer={
        <>
          <Button
            label={canRequest ? 'Allow location' : 'Open settings'}
            onPress={() => void (canRequest ? requestForeground() : openSettings())}
          />
          <Button label="Add a workout instead" variant="text" onPress={onAddWorkout} />
        </>
      }
    >
      <EmptyState icon="location-outline" {...PROMPTS[permission]} />
    </Screen>
  );
}

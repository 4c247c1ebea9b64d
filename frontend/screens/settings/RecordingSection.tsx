import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useProfile } from '../../contexts/ProfileContext';
import type { Profile } from '../../domain/models';
import { useLocationPermission } from '../../hooks/useLocationPermission';
import type { LocationPermission } from '../../services/device/location';

const PERMISSION_TEXTS: Record<LocationPermission, string> = {
  undetermined: 'Not asked yet',
  denied: 'Not allowed. Runs can’t be recorded.',
  disabled: 'Switched off on this phone',
  approximate: 'Approximate only. Runs need your precise location.',
  whileUsing: 'While using the app. Runs pause when you leave it.',
  always: 'Always allowed',
};

export function RecordingSection({ onChange }: { onChange: (changes: Partial<Profile>) => void }) {
  const profile = useProfile();
  const { permission, requestForeground, openSettings } = useLocationPermission();

  return (
    <ListGroup title="During a run">
      <SwitchRow
        icon="battery-half"
        title="Background tracking"
        subtitle={
          profile.backgroundTracking
            ? 'GPS keeps running with the screen locked, which can drain your battery heavily.'
            : 'Runs pause when you lock the screen or leave the app. Background GPS can drain your battery heavily.'
        }
        value={profile.backgroundTracking}
        onValueChange={(backgroundTracking) => onChange({ backgroundTracking })}
      />
      <SwitchRow
        icon="volume-high"
        title="Voice cues"
        subtitle={`Distance, time, pace and beers at each ${profile.units === 'km' ? 'kilometre' : 'mile'}`}
        value={profile.voiceCues}
        onValueChange={(voiceCues) => onChange({ voiceCues })}
      />
      <SwitchRow
        icon="pause"
        title="Auto-pause"
        subtitle="Stops the clock while you stand still"
        value={profile.autoPause}
        onValueChange={(autoPause) => onChange({ autoPause })}
      />
      <ListRow
        icon="navigate"
        title="Location access"
        subtitle={permission && PERMISSION_TEXTS[permission]}
        onPress={() => void (permission === 'undetermined' ? requestForeground() : openSettings())}
      />
    </ListGroup>
  );
}

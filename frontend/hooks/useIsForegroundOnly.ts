import { useProfile } from '../contexts/ProfileContext';
import { allowsBackgroundRecording } from '../services/recording/tracking';
import { useLocationPermission } from './useLocationPermission';

/** True when a run pauses as soon as the app leaves the foreground. */
export function useIsForegroundOnly(): boolean {
  const profile = useProfile();
  const { permission } = useLocationPermission();
  return permission !== undefined && !allowsBackgroundRecording(permission, profile);
}

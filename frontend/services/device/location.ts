import type { Coordinate, LocationFix } from '../../domain/models';

/** `undetermined`: the system will prompt. `disabled`: location is off for the whole phone. */
export type LocationPermission =
  'undetermined' | 'denied' | 'disabled' | 'approximate' | 'whileUsing' | 'always';

export type FixHandler = (fixes: LocationFix[]) => Promise<void>;

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestForegroundPermission(): Promise<LocationPermission>;
  requestBackgroundPermission(): Promise<LocationPermission>;
  openSettings(): Promise<void>;
  /** A low-power position, good to about 100 m. Rejects when none is available. */
  getCurrentPosition(): Promise<Coordinate>;
  /** Precise foreground updates. Resolves to the function that stops them. */
  watchPosition(listener: (fix: LocationFix) => void): Promise<() => void>;
  /** Sets the receiver of tracked fixes. It is called even when no screen is mounted. */
  setFixHandler(handler: FixHandler): void;
  /** Starts updates that continue with the screen locked. Rejects when the system refuses. */
  startTracking(): Promise<void>;
  /** Does nothing when tracking is not running. */
  stopTracking(): Promise<void>;
}

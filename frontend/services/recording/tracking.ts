/** Starts and stops the location updates that a run needs. */

import type { Profile } from '../../domain/models';
import type { LocationPermission, LocationService } from '../device/location';
import { logFailure } from '../logFailure';
import { RecorderError } from './errors';

function allowsRecording(permission: LocationPermission | undefined): boolean {
  return permission === 'whileUsing' || permission === 'always';
}

export function allowsBackgroundRecording(
  permission: LocationPermission | undefined,
  profile: Profile,
): boolean {
  return profile.backgroundTracking && permission === 'always';
}

export async function startTracking(location: LocationService): Promise<void> {
  let permission: LocationPermission;
  try {
    permission = await location.getPermission();
    if (allowsRecording(permission)) return await location.startTracking();
  } catch (cause) {
    throw new RecorderError('trackingRefused', 'location updates did not start', { cause });
  }
  throw new RecorderError('permissionMissing', `location permission is ${permission}`);
}

/** A failure must not block a pause or a finish, and the next launch stops the updates again. */
export function stopTracking(location: LocationService): Promise<void> {
  return location.stopTracking().catch(logFailure('Stopping location updates'));
}

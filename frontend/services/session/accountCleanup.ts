import { clearVenueCache } from '../beers/venueCache';
import { deleteUserDatabase } from '../database/database';
import type { DeviceServices } from '../device';
import { clearKnownUserId, type Identity } from './identity';

/** Removes everything that this phone keeps for an account. Its database must be closed. */
export async function deleteAccountData(
  device: DeviceServices,
  { userId, email }: Identity,
): Promise<void> {
  await clearVenueCache(userId);
  await deleteUserDatabase(device.database, userId);
  await clearKnownUserId(email);
}

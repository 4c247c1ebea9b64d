import type { SecureStorageService } from '../../services/device/secureStorage';
import { createPersistentState, type StateStorage } from './persistentState';

interface SecureStorageStandIn extends SecureStorageService {
  /** While locked, reads reject, as the iOS keychain's do before the first unlock. */
  setLocked(isLocked: boolean): void;
}

export function createSecureStorageStandIn(storage: StateStorage): SecureStorageStandIn {
  const lock = createPersistentState(storage, 'keychainLock', { isLocked: false });
  const items = createPersistentState<Record<string, string | null>>(storage, 'keychain', {});
  return {
    async getItem(key) {
      if (lock.get().isLocked) throw new Error(`cannot read ${key} while the keychain is locked`);
      return items.get()[key] ?? null;
    },
    setItem: async (key, value) => items.update({ [key]: value }),
    deleteItem: async (key) => items.update({ [key]: null }),
    setLocked: (isLocked) => lock.update({ isLocked }),
  };
}

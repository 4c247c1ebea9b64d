import type { SecureStorageService } from '../device/secureStorage';

const TOKEN_KEY = 'session.token';

interface StoredToken {
  userId: string;
  token: string;
}

interface TokenStore {
  /** Null when the token belongs to another user. Rejects while the keychain is locked. */
  getToken(userId: string): Promise<string | null>;
  saveToken(userId: string, token: string): Promise<void>;
  clearToken(): Promise<void>;
}

/** The token is stored with its user, so that one account's outbox never travels as another's. */
export function createTokenStore(secureStorage: SecureStorageService): TokenStore {
  return {
    async getToken(userId) {
      const json = await secureStorage.getItem(TOKEN_KEY);
      const stored = json === null ? null : (JSON.parse(json) as StoredToken);
      return stored?.userId === userId ? stored.token : null;
    },
    saveToken: (userId, token) =>
      secureStorage.setItem(TOKEN_KEY, JSON.stringify({ userId, token } satisfies StoredToken)),
    clearToken: () => secureStorage.deleteItem(TOKEN_KEY),
  };
}

export interface SecureStorageService {
  /** Rejects while the keychain is locked, which is not the same as a missing value. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

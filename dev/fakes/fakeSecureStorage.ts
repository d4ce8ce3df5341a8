import type { SecureStorage } from "../../app/types/deviceServices";

export interface FakeSecureStorage extends SecureStorage {
  items: Map<string, string>;
  /** Every call rejects, as the iOS keychain does while the phone is locked. */
  isUnavailable: boolean;
}

export function createFakeSecureStorage(): FakeSecureStorage {
  function getItems(): Map<string, string> {
    if (storage.isUnavailable) throw new Error("Secure storage is unavailable");
    return storage.items;
  }

  const storage: FakeSecureStorage = {
    items: new Map(),
    isUnavailable: false,
    getItem: async (key) => getItems().get(key) ?? null,

    async setItem(key, value) {
      getItems().set(key, value);
    },

    async removeItem(key) {
      getItems().delete(key);
    },
  };
  return storage;
}

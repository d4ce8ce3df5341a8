import type { CryptoProvider } from "../../app/types/deviceServices";

/** Real hashing through the Web Crypto API of Node and browsers. */
export const webCryptoProvider: CryptoProvider = {
  createUuid: () => crypto.randomUUID(),
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  computeSha256: async (bytes) => new Uint8Array(await crypto.subtle.digest("SHA-256", bytes)),
};

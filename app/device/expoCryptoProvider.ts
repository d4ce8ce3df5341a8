import * as Crypto from "expo-crypto";

import type { CryptoProvider } from "../types/deviceServices";

export const expoCryptoProvider: CryptoProvider = {
  createUuid: () => Crypto.randomUUID(),
  // Crypto.getRandomBytes can fall back to Math.random in development; getRandomValues cannot.
  getRandomBytes: (byteCount) => Crypto.getRandomValues(new Uint8Array(byteCount)),
  computeSha256: async (bytes) =>
    new Uint8Array(await Crypto.digest(Crypto.CryptoDigestAlgorithm.SHA256, bytes)),
};

import { z } from "zod";
import type { CryptoProvider, SecureStorage } from "../../types/deviceServices";
import { instantSchema } from "../../types/time";
import { computeSha256Hex } from "../../utils/computeSha256Hex";
import { toHex } from "../../utils/toHex";

const PIN_KEY = "guide-pin";
const SALT_BYTE_COUNT = 16;

const pinRecordSchema = z.object({
  guidePinHash: z.string(),
  pinSalt: z.string(),
  failedPinCount: z.int(),
  lockUntil: instantSchema.nullable(),
});
export type PinRecord = z.infer<typeof pinRecordSchema>;

export function createPinSalt(cryptoProvider: CryptoProvider): string {
  return toHex(cryptoProvider.getRandomBytes(SALT_BYTE_COUNT));
}

export function hashPin(cryptoProvider: CryptoProvider, pin: string, pinSalt: string): Promise<string> {
  return computeSha256Hex(cryptoProvider, `${pinSalt}:${pin}`);
}

/** Returns null if no record is stored. Rejects if secure storage fails or the record is invalid. */
export async function readPinRecord(secureStorage: SecureStorage): Promise<PinRecord | null> {
  const json = await secureStorage.getItem(PIN_KEY);
  return json === null ? null : pinRecordSchema.parse(JSON.parse(json));
}

export function writePinRecord(secureStorage: SecureStorage, pinRecord: PinRecord): Promise<void> {
  return secureStorage.setItem(PIN_KEY, JSON.stringify(pinRecord));
}

export function removePinRecord(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.removeItem(PIN_KEY);
}

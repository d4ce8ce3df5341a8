import type { CryptoProvider } from "../types/deviceServices";
import { toHex } from "./toHex";

/** A string is hashed as UTF-8. */
export async function computeSha256Hex(
  cryptoProvider: CryptoProvider,
  content: string | Uint8Array<ArrayBuffer>,
): Promise<string> {
  const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
  return toHex(await cryptoProvider.computeSha256(bytes));
}

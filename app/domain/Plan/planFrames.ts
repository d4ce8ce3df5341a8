import { str as computeCrc32 } from "crc-32";
import { deflateSync, inflateSync, strFromU8, strToU8 } from "fflate";
import { base32 } from "rfc4648";
import type { SyncPayload } from "../../types/sync";
import { calendarDateSchema, type CalendarDate } from "../../types/time";
import { ImportRefusedError } from "../Sync/importRefusal";
import { parseImportData, parseSyncPayload } from "../Sync/validatePayload";

export interface DayPlan {
  date: CalendarDate;
  payload: SyncPayload;
}

/** The content of one QR code. */
export interface PlanFrame {
  date: CalendarDate;
  /** The CRC-32 of `date` and the `data` of all frames. It also identifies the plan. */
  checksum: string;
  /** Starts at 1. */
  number: number;
  count: number;
  data: string;
}

const FRAME_PREFIX = "ICEBLINK:";
const FRAME_PATTERN = /^([\d-]{10}):([\dA-F]{8}):(\d{1,2})\/(\d{1,2}):([A-Z2-7]+)$/;
/** With its header, a frame fits the 600 alphanumeric characters of a 77-module code at error correction level M. */
const MAX_FRAME_DATA_LENGTH = 560;
const MAX_FRAME_COUNT = 40;
const MAX_PAYLOAD_BYTES = 256 * 1024;

function computeChecksum(date: CalendarDate, data: string): string {
  return (computeCrc32(date + data) >>> 0).toString(16).toUpperCase().padStart(8, "0");
}

/** Returns the text of each QR code, or null if the plan exceeds MAX_FRAME_COUNT or MAX_PAYLOAD_BYTES. */
export function encodePlan({ date, payload }: DayPlan): string[] | null {
  const bytes = strToU8(JSON.stringify(payload));
  const data = base32.stringify(deflateSync(bytes, { level: 9 }), { pad: false });
  const count = Math.ceil(data.length / MAX_FRAME_DATA_LENGTH);
  if (count > MAX_FRAME_COUNT || bytes.length > MAX_PAYLOAD_BYTES) return null;

  const header = `${FRAME_PREFIX}${date}:${computeChecksum(date, data)}`;
  const length = Math.ceil(data.length / count);
  return Array.from(
    { length: count },
    (_, index) => `${header}:${index + 1}/${count}:${data.slice(index * length, (index + 1) * length)}`,
  );
}

/** Returns null for another app's code. Throws ImportRefusedError for a malformed Iceblink code. */
export function parseFrame(text: string): PlanFrame | null {
  if (!text.startsWith(FRAME_PREFIX)) return null;
  const [, date, checksum, numberText, countText, data] =
    FRAME_PATTERN.exec(text.slice(FRAME_PREFIX.length)) ?? [];
  const number = Number(numberText);
  const count = Number(countText);
  if (!date || !checksum || !data)
    throw new ImportRefusedError("damaged", "text does not match FRAME_PATTERN");
  if (number < 1 || number > count || count > MAX_FRAME_COUNT)
    throw new ImportRefusedError("damaged", `number is ${number} and count is ${count}`);
  return { date, checksum, number, count, data };
}

/** The output buffer bounds the memory. Longer JSON is truncated, and then fails to parse. */
function inflateJson(data: string): unknown {
  try {
    const bytes = inflateSync(base32.parse(data, { loose: true }), {
      out: new Uint8Array(MAX_PAYLOAD_BYTES),
    });
    return JSON.parse(strFromU8(bytes));
  } catch (error) {
    throw new ImportRefusedError("damaged", String(error));
  }
}

/** Validates all the `frames` of one plan, in any order. Throws ImportRefusedError. */
export function decodePlan(frames: readonly PlanFrame[]): DayPlan {
  const orderedFrames = [...frames].sort((first, second) => first.number - second.number);
  const data = orderedFrames.map((frame) => frame.data).join("");
  const date = parseImportData(calendarDateSchema, frames[0]?.date, "damaged");
  if (computeChecksum(date, data) !== frames[0]?.checksum)
    throw new ImportRefusedError("damaged", "checksum does not match the frames' data");
  const payload = parseSyncPayload(inflateJson(data));
  if (payload.kind !== "guide") throw new ImportRefusedError("invalidRecords", `kind is ${payload.kind}`);
  return { date, payload };
}

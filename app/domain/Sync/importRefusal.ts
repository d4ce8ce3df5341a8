import {
  MAX_IMPORT_FILE_BYTES,
  MAX_RECORD_COUNT,
  MAX_UNPACKED_BYTES,
  MAX_UNPACKED_ENTRY_BYTES,
} from "../../constants/syncLimits";
import { formatByteCount, formatNumber } from "../../utils/formatText";

export const REFUSAL_TITLE = "This file can't be read";

const REFUSAL_EXPLANATIONS = {
  notZip: "It isn't a zip file. Choose the .zip that Iceblink made.",
  foreignFormat: "It isn't an Iceblink sync file or journey export.",
  damaged: "It is incomplete or damaged. Ask for it to be sent again.",
  newerVersion: "It was made by a newer version of Iceblink. Update the app, then try again.",
  invalidRecords: "Some of its records aren't valid. Ask for it to be exported again.",
  fileTooLarge: `It is larger than the limit of ${formatByteCount(MAX_IMPORT_FILE_BYTES)}.`,
  unpackedTooLarge: `It unpacks to more than the limit of ${formatByteCount(MAX_UNPACKED_BYTES)}.`,
  entryTooLarge: `It holds an item larger than the limit of ${formatByteCount(MAX_UNPACKED_ENTRY_BYTES)}.`,
  tooManyRecords: `It holds more than the limit of ${formatNumber(MAX_RECORD_COUNT)} records.`,
};

export type RefusalReason = keyof typeof REFUSAL_EXPLANATIONS;

/** Validation rejected an import before its first write. */
export class ImportRefusedError extends Error {
  readonly reason: RefusalReason;
  /** The cause in the user's words, shown below REFUSAL_TITLE. */
  readonly explanation: string;

  constructor(reason: RefusalReason, detail: string) {
    super(`Import refused with reason ${reason}: ${detail}`);
    this.reason = reason;
    this.explanation = REFUSAL_EXPLANATIONS[reason];
  }
}

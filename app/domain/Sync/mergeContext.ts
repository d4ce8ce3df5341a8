import type { ImportOptions, SyncPayload } from "../../types/sync";
import type { Voyage } from "../../types/voyage";

/** The user's answers, and the state of the importing device before the import. */
export interface MergeContext extends ImportOptions {
  /** The voyage with `voyageId`; undefined if the import creates it. */
  storedVoyage: Voyage | undefined;
  deviceId: string;
  hasPin: boolean;
  isUnlocked: boolean;
}

export function isJourneyRestore({ kind }: SyncPayload, { isOwnJourney }: ImportOptions): boolean {
  return kind === "journey" && isOwnJourney;
}

/** A traveller's file and someone else's journey contribute only their sightings. */
export function isSightingsOnly({ kind }: SyncPayload, { isOwnJourney }: ImportOptions): boolean {
  return kind === "traveller" || (kind === "journey" && !isOwnJourney);
}

export function isGuideModeLocked({
  hasPin,
  isUnlocked,
}: Pick<MergeContext, "hasPin" | "isUnlocked">): boolean {
  return hasPin && !isUnlocked;
}

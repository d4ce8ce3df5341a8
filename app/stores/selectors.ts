import { BUNDLED_SITES } from "../content/bundledSites";
import { applySiteEdits } from "../domain/Sites/applySiteEdits";
import type { LandingSite } from "../types/landingSite";
import type { PositionFix } from "../types/position";
import type { Sighting } from "../types/sighting";
import type { Voyage } from "../types/voyage";
import type { Stores } from "./createStores";
import type { VoyageRecords } from "./Voyage/createVoyageRecords";

/** Throws if no voyage is active. */
export function getActiveVoyage({ voyages }: Stores): Voyage {
  const { activeVoyage } = voyages.getState();
  if (!activeVoyage) throw new Error("activeVoyage is null");
  return activeVoyage;
}

export function getActiveRecords({ voyages }: Stores): VoyageRecords {
  return voyages.getState().activeRecords;
}

export function getLandingSites({ siteEdits }: Stores): LandingSite[] {
  return applySiteEdits(BUNDLED_SITES, siteEdits.getState().records);
}

/** The latest fix since launch, else the last point of the track. */
export function getLastKnownFix(stores: Stores): PositionFix | undefined {
  return stores.position.getState().latestFix ?? getActiveRecords(stores).track.getState().points.at(-1);
}

export function getGuideName({ settings }: Stores): string | undefined {
  return settings.getState().guideName || undefined;
}

/** The authorship fields of a sighting that is logged now on this device. */
export function getSightingAuthor(stores: Stores): Pick<Sighting, "loggedBy" | "guideName" | "origin"> {
  if (!stores.guide.getState().isUnlocked) return { loggedBy: "traveller", origin: "local" };
  return { loggedBy: "guide", guideName: getGuideName(stores), origin: "local" };
}

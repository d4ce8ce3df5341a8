import { useMemo } from "react";
import { HOUR_MS, MINUTE_MS } from "../../constants/units";
import { findNearbySite } from "../../domain/Identification/localOccurrence";
import { findSpeciesRegion } from "../../domain/Species/findSpeciesRegion";
import { getElapsedMs } from "../../domain/Time/instant";
import type { Locality } from "../../types/identification";
import type { PositionFix } from "../../types/position";
import { useNow } from "../Common/useNow";
import { useLandingSites } from "../Sites/useLandingSites";
import { useFixSelector } from "../Tracking/usePosition";

/** A ship can reach another region overnight. */
const MAX_FIX_AGE_MS = 12 * HOUR_MS;

/** The region and nearby site of the last known fix. It never asks for location permission. */
export function useLocality(): Locality {
  const sites = useLandingSites();
  const now = useNow(10 * MINUTE_MS);
  const isRecent = (fix: PositionFix | null): fix is PositionFix =>
    fix !== null && getElapsedMs(fix.recordedAt, now) <= MAX_FIX_AGE_MS;

  const region = useFixSelector((fix) => (isRecent(fix) ? findSpeciesRegion(fix) : undefined));
  const site = useFixSelector((fix) => (isRecent(fix) ? findNearbySite(sites, fix) : undefined));
  return useMemo(() => (region ? { region, site } : {}), [region, site]);
}

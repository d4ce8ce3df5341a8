import { HOUR_MS } from "../../constants/units";
import type { UtcOffset } from "../../types/time";
import type { Voyage } from "../../types/voyage";
import { hasVoyageEnded } from "../Time/calendar";
import { getElapsedMs } from "../Time/instant";
import { changeShipTime, getOffsetMinutes, toShipDate } from "../Time/shipTime";

const CORRECTION_WINDOW_MS = HOUR_MS;

/** Whether `change` corrects a wrong `latest` offset, as opposed to recording a change of the ship's clocks. */
function isCorrection(voyage: Voyage, latest: UtcOffset, change: UtcOffset): boolean {
  const today = toShipDate([change], change.effectiveAt);
  const isSetBeforeVoyage = toShipDate([latest], latest.effectiveAt) < voyage.startDate;
  return (
    Math.abs(getElapsedMs(latest.effectiveAt, change.effectiveAt)) <= CORRECTION_WINDOW_MS ||
    (isSetBeforeVoyage && today <= voyage.startDate) ||
    hasVoyageEnded(voyage, today)
  );
}

/** Returns `voyage.utcOffsets` after the user's `change`. A correction replaces the latest offset. */
export function reviseShipTime(voyage: Voyage, change: UtcOffset): UtcOffset[] {
  const { utcOffsets } = voyage;
  if (getOffsetMinutes(utcOffsets, change.effectiveAt) === change.offsetMinutes) return utcOffsets;
  const latest = utcOffsets.at(-1);
  if (!latest || !isCorrection(voyage, latest, change)) return changeShipTime(utcOffsets, change);

  const corrected = { ...latest, offsetMinutes: change.offsetMinutes };
  return utcOffsets.length === 1 ? [corrected] : changeShipTime(utcOffsets.slice(0, -1), corrected);
}

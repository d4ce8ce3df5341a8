import type { Voyage } from "../../types/voyage";
import { formatDateRange, formatUtcOffsets } from "../Time/formatTime";

function describeVoyage(voyage: Voyage): string[] {
  return [
    `Name: ${voyage.name}`,
    `Ship: ${voyage.shipName ?? "none"}`,
    `Dates: ${formatDateRange(voyage)}`,
    `Ship time: ${formatUtcOffsets(voyage.utcOffsets)}`,
  ];
}

/** Returns one line of user-facing text for each detail of `merged` that differs from `stored`. */
export function describeVoyageChanges(stored: Voyage, merged: Voyage): string[] {
  const storedLines = describeVoyage(stored);
  return describeVoyage(merged).filter((line) => !storedLines.includes(line));
}

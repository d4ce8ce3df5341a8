import { formatRecentTime } from "../../domain/Time/formatTime";
import { isStaleFix } from "../../domain/Track/interpretFix";
import { useLastKnownFix } from "../../hooks/Tracking/usePosition";
import { useShipTime } from "../../hooks/Voyage/useShipTime";
import { Chip } from "../Common/Chip";

/** Warns that the ship's marker is out of date. Renders nothing while fixes arrive. */
export function LastFixChip() {
  const fix = useLastKnownFix();
  const { utcOffsets, now } = useShipTime();
  if (!fix || !isStaleFix(fix, now)) return null;

  return (
    <Chip
      tone="warning"
      icon="time"
      label={`Last fix ${formatRecentTime(utcOffsets, fix.recordedAt, now)}`}
    />
  );
}

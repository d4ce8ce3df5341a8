import { formatCoordinates, formatSpeed } from "../../domain/Geo/formatGeo";
import { formatRecentTime } from "../../domain/Time/formatTime";
import { getElapsedMs } from "../../domain/Time/instant";
import { MAX_FIX_INTERVAL_MS } from "../../domain/Track/buildTrackSegments";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { useSetting } from "../../hooks/Common/useSetting";
import { useLastKnownFix, useLocationStatus } from "../../hooks/Tracking/usePosition";
import { useActiveVoyage } from "../../hooks/Voyage/useActiveVoyage";
import { useShipTime } from "../../hooks/Voyage/useShipTime";
import { joinParts } from "../../utils/formatText";
import { Banner } from "../Common/Banner";
import { Card } from "../Common/Card";
import { ListRow } from "../Common/ListRow";
import { TrackingRow } from "../Tracking/TrackingRow";

export function TrackingCard() {
  const navigation = useAppNavigation();
  const voyage = useActiveVoyage();
  const fix = useLastKnownFix();
  const units = useSetting("units");
  const trackingEnabled = useSetting("trackingEnabled");
  const isLocationGranted = useLocationStatus() === "granted";
  const { utcOffsets, now } = useShipTime();
  const isStale = fix !== null && getElapsedMs(fix.recordedAt, now) >= MAX_FIX_INTERVAL_MS;

  function describePosition(): string {
    if (fix)
      return joinParts(
        formatCoordinates(fix),
        !isStale && fix.speedKn !== undefined && formatSpeed(fix.speedKn, units),
      );
    if (!trackingEnabled) return "Switch on to draw the ship's route";
    return isLocationGranted ? "Waiting for a GPS position…" : "No position yet";
  }

  return (
    <>
      {isStale && (
        <Banner icon="time" title={`Last fix ${formatRecentTime(utcOffsets, fix.recordedAt, now)}`} />
      )}
      <Card isFlush>
        {voyage ? (
          <TrackingRow subtitle={describePosition()} />
        ) : (
          <ListRow
            icon="boat"
            title="Start a voyage"
            subtitle="Your route will be drawn here"
            onPress={() => navigation.navigate("VoyageSetup")}
          />
        )}
      </Card>
    </>
  );
}

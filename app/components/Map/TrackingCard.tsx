import { useTheme } from "../../contexts/ThemeContext";
import { formatCoordinates, formatSpeed } from "../../domain/Geo/formatGeo";
import { isStaleFix } from "../../domain/Track/interpretFix";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { useNow } from "../../hooks/Common/useNow";
import { useSetting } from "../../hooks/Common/useSetting";
import { useLastKnownFix, useLocationStatus } from "../../hooks/Tracking/usePosition";
import { useActiveVoyage } from "../../hooks/Voyage/useActiveVoyage";
import { joinParts } from "../../utils/formatText";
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
  const { floatingShadow } = useTheme();
  const now = useNow();

  function describePosition(): string {
    if (fix) {
      const speedKn = isStaleFix(fix, now) ? undefined : fix.speedKn;
      return joinParts(
        formatCoordinates(fix),
        speedKn !== undefined && formatSpeed(speedKn, units).replace(" ", "\u00a0"),
      );
    }
    if (!trackingEnabled) return "Switch on to draw the ship's route";
    return isLocationGranted ? "Waiting for a GPS position…" : "No position yet";
  }

  return (
    <Card isFlush style={{ boxShadow: floatingShadow }}>
      {voyage ? (
        <TrackingRow subtitle={describePosition()} />
      ) : (
        <ListRow
          icon="boat"
          title="Start a voyage"
          subtitle="To see your route here"
          onPress={() => navigation.navigate("VoyageSetup")}
        />
      )}
    </Card>
  );
}

import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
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
import { Divider } from "../Common/Divider";
import { IconButton } from "../Common/IconButton";
import { ListRow } from "../Common/ListRow";
import { Row } from "../Common/Row";
import { BackgroundTrackingRow } from "../Tracking/BackgroundTrackingRow";
import { TrackingRow } from "../Tracking/TrackingRow";

/** Switching Tracking on expands the card, which offers tracking with the screen off. */
export function TrackingCard() {
  const navigation = useAppNavigation();
  const voyage = useActiveVoyage();
  const fix = useLastKnownFix();
  const units = useSetting("units");
  const trackingEnabled = useSetting("trackingEnabled");
  const isLocationGranted = useLocationStatus() === "granted";
  const { floatingShadow } = useTheme();
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);

  function describePosition(): string {
    if (fix) {
      const speedKn = isStaleFix(fix, now) ? undefined : fix.speedKn;
      return joinParts(
        formatCoordinates(fix),
        speedKn !== undefined && formatSpeed(speedKn, units).replace(" ", "\u00a0"),
      );
    }
    if (!trackingEnabled) return "Draws the ship's route";
    return isLocationGranted ? "Waiting for a GPS position…" : "No position yet";
  }

  return (
    <Card isFlush style={{ boxShadow: floatingShadow }}>
      {voyage ? (
        <>
          <Row gap={0}>
            <IconButton
              icon={isExpanded ? "chevron-down" : "chevron-up"}
              label={isExpanded ? "Hide tracking options" : "Show tracking options"}
              onPress={() => setIsExpanded(!isExpanded)}
            />
            <View style={styles.trackingRow}>
              <TrackingRow subtitle={describePosition()} onToggle={setIsExpanded} />
            </View>
          </Row>
          {isExpanded && (
            <>
              <Divider />
              <BackgroundTrackingRow />
            </>
          )}
        </>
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

const styles = StyleSheet.create({
  trackingRow: { flex: 1, marginLeft: -SPACING.card },
});

import { StyleSheet, View } from "react-native";

import { RADII } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { formatCoordinates, formatMotion, formatNearestSite } from "../../domain/Geo/formatGeo";
import { formatRecentTime } from "../../domain/Time/formatTime";
import { isStaleFix } from "../../domain/Track/interpretFix";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { useSetting } from "../../hooks/Common/useSetting";
import { useLandingSites } from "../../hooks/Sites/useLandingSites";
import { useLastKnownFix, useLocationStatus } from "../../hooks/Tracking/usePosition";
import { useTrack } from "../../hooks/Tracking/useTrack";
import { useShipTime } from "../../hooks/Voyage/useShipTime";
import { joinParts } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { Card } from "../Common/Card";
import { Icon } from "../Common/Icon";
import { Row } from "../Common/Row";
import { MapExcerpt } from "../Map/MapExcerpt";

export function PositionCard() {
  const navigation = useAppNavigation();
  const fix = useLastKnownFix();
  const { isOutdoor } = useTheme();
  const trackDays = useTrack().days;
  const sites = useLandingSites();
  const units = useSetting("units");
  const trackingEnabled = useSetting("trackingEnabled");
  const isTracking = useLocationStatus() === "granted" && trackingEnabled;
  const { utcOffsets, now } = useShipTime();

  const statusColor = isTracking ? "success" : "textSecondary";
  const idleText = trackingEnabled ? "Track paused" : "Tracking off";
  const noFixText = isTracking
    ? "GPS works best on deck or by a window."
    : "Start tracking to follow the ship.";
  const motionText = fix && !isStaleFix(fix, now) ? formatMotion(fix, units) : "";
  const lines = fix ? [motionText, formatNearestSite(sites, fix, units)] : [noFixText];

  return (
    <Card onPress={() => navigation.navigate("Map")} style={styles.card}>
      {fix && !isOutdoor && (
        <MapExcerpt
          trackDays={trackDays}
          markers={[{ kind: "ship", position: fix }]}
          focus={[fix]}
          minWidthKm={70}
          style={styles.map}
        />
      )}
      <View style={styles.text}>
        <Row gap={5}>
          <Icon name={isTracking ? "ellipse" : "ellipse-outline"} size={11} color={statusColor} />
          <AppText variant="chip" color={statusColor} style={styles.text}>
            {joinParts(
              isTracking ? "Tracking" : idleText,
              fix && `last fix ${formatRecentTime(utcOffsets, fix.recordedAt, now)}`,
            )}
          </AppText>
        </Row>
        <AppText variant="section">{fix ? formatCoordinates(fix) : "No position yet"}</AppText>
        {lines.filter(Boolean).map((line) => (
          <AppText key={line} variant="secondary" color="textSecondary">
            {line}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: 12 },
  map: { width: "26%", minHeight: 84, alignSelf: "stretch", borderRadius: RADII.control },
  text: { flex: 1, gap: 2 },
});

import { StyleSheet, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import { formatCoordinates } from "../../domain/Geo/formatGeo";
import { getCourse } from "../../domain/Track/interpretFix";
import { useLastKnownFix } from "../../hooks/Tracking/usePosition";
import type { Camera, Size } from "../../types/map";
import { MapAnchor } from "./MapAnchor";
import { MapMarker, MARKER_BOX } from "./MapMarker";

interface ShipMarkerProps {
  liveCamera: SharedValue<Camera>;
  mapSize: Size;
}

/** Subscribes to the fix itself, so that a fix each second does not render the map. */
export function ShipMarker(anchorProps: ShipMarkerProps) {
  const fix = useLastKnownFix();
  if (!fix) return null;

  return (
    <MapAnchor {...anchorProps} position={fix} box={MARKER_BOX}>
      <View accessible role="img" aria-label={`Ship at ${formatCoordinates(fix)}`} style={styles.ship}>
        <MapMarker kind="ship" heading={getCourse(fix)} />
      </View>
    </MapAnchor>
  );
}

const styles = StyleSheet.create({
  ship: { pointerEvents: "none" },
});

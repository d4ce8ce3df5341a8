import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "../../contexts/ThemeContext";
import type { MapLayerVisibility } from "../../types/map";
import { AppText } from "../Common/AppText";
import { ListCard } from "../Common/ListCard";
import { ListRow } from "../Common/ListRow";
import { Row } from "../Common/Row";
import { SheetModal } from "../Common/SheetModal";
import { MapMarker, MARKER_BOX } from "./MapMarker";

interface MapLayersModalProps {
  visibility: MapLayerVisibility;
  onChange(visibility: MapLayerVisibility): void;
  onClose(): void;
}

export function MapLayersModal({ visibility, onChange, onClose }: MapLayersModalProps) {
  const { map } = useTheme();
  const { sightings, sites } = visibility;
  const renderLine = (strokeDasharray?: string) => (
    <Svg width={MARKER_BOX.width} height={36}>
      <Path
        d="M8 18H37"
        stroke={map.track}
        strokeWidth={3}
        strokeLinecap="round"
        strokeDasharray={strokeDasharray}
      />
    </Svg>
  );
  const symbolsByMeaning = {
    "The ship": <MapMarker kind="ship" />,
    "Recorded track": renderLine(),
    "Estimated across a gap": renderLine("2.5 6"),
    "Landing site": <MapMarker kind="site" />,
    "Visited on this voyage": <MapMarker kind="visitedSite" />,
  };

  return (
    <SheetModal title="Layers and key" onClose={onClose}>
      <ListCard>
        <ListRow
          icon="binoculars"
          title="Sightings"
          isOn={sightings}
          onPress={() => onChange({ sites, sightings: !sightings })}
        />
        <ListRow
          icon="location"
          tone="secondary"
          title="Landing sites"
          isOn={sites}
          onPress={() => onChange({ sightings, sites: !sites })}
        />
      </ListCard>
      <View>
        {Object.entries(symbolsByMeaning).map(([meaning, symbol]) => (
          <Row key={meaning} gap={10} style={styles.legendRow}>
            {symbol}
            <AppText variant="secondary" style={styles.meaning}>
              {meaning}
            </AppText>
          </Row>
        ))}
      </View>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  legendRow: { paddingLeft: 14 },
  meaning: { flex: 1 },
});

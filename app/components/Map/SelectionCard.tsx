import { StyleSheet, View } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import type { MapContent } from "../../hooks/Map/useMapContent";
import { joinParts } from "../../utils/formatText";
import { Card } from "../Common/Card";
import { IconButton } from "../Common/IconButton";
import { ListRow } from "../Common/ListRow";
import { SightingSummary } from "../Sightings/SightingSummary";

interface SelectionCardProps extends Pick<MapContent, "selectedSighting" | "selectedSite"> {
  onClose(): void;
}

export function SelectionCard({
  selectedSighting: sighting,
  selectedSite: site,
  onClose,
}: SelectionCardProps) {
  const navigation = useAppNavigation();
  const { floatingShadow } = useTheme();

  return (
    <View style={styles.row}>
      <Card isFlush style={[styles.card, { boxShadow: floatingShadow }]}>
        {sighting && (
          <SightingSummary
            sighting={sighting}
            isStandalone
            onPress={() => navigation.navigate("SightingDetail", { sightingId: sighting.id })}
          />
        )}
        {site && (
          <ListRow
            icon={site.isVisited ? "footsteps" : "location"}
            tone="secondary"
            title={site.name}
            subtitle={joinParts(site.isVisited && "Visited", site.region)}
            onPress={() => navigation.navigate("LandingSiteDetail", { siteId: site.id })}
          />
        )}
      </Card>
      <IconButton
        icon="close"
        label="Close card"
        variant="floating"
        color="textSecondary"
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8, pointerEvents: "box-none" },
  card: { flex: 1 },
});

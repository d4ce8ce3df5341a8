import { StyleSheet } from "react-native";

import { formatCoordinates, formatNearestSite } from "../../domain/Geo/formatGeo";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { useSetting } from "../../hooks/Common/useSetting";
import { useLandingSites } from "../../hooks/Sites/useLandingSites";
import { useTrack } from "../../hooks/Tracking/useTrack";
import type { Coordinates } from "../../types/position";
import type { Sighting } from "../../types/sighting";
import { Card } from "../Common/Card";
import { ListRow } from "../Common/ListRow";
import { MapExcerpt } from "../Map/MapExcerpt";

interface SightingPositionCardProps {
  sighting: Sighting & Coordinates;
}

export function SightingPositionCard({ sighting }: SightingPositionCardProps) {
  const navigation = useAppNavigation();
  const units = useSetting("units");
  const trackDays = useTrack().days;
  const sites = useLandingSites();
  return (
    <Card isFlush>
      <MapExcerpt
        label="Map of where it was seen"
        trackDays={trackDays}
        markers={[{ kind: "sighting", position: sighting }]}
        focus={[sighting]}
        minWidthKm={120}
        style={styles.map}
      />
      <ListRow
        icon="location"
        title={formatCoordinates(sighting)}
        subtitle={formatNearestSite(sites, sighting, units)}
        onPress={() => navigation.navigate("Map", { sightingId: sighting.id }, { pop: true })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 170 },
});

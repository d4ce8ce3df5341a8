import { formatCoordinates, formatNearestSite } from "../../domain/Geo/formatGeo";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { useSetting } from "../../hooks/Common/useSetting";
import { useLandingSites } from "../../hooks/Sites/useLandingSites";
import type { Coordinates } from "../../types/position";
import type { Sighting } from "../../types/sighting";
import { Card } from "../Common/Card";
import { ListRow } from "../Common/ListRow";

interface SightingPositionCardProps {
  sighting: Sighting & Coordinates;
}

export function SightingPositionCard({ sighting }: SightingPositionCardProps) {
  const navigation = useAppNavigation();
  const units = useSetting("units");
  const sites = useLandingSites();
  return (
    <Card isFlush>
      <ListRow
        icon="location"
        title={formatCoordinates(sighting)}
        subtitle={formatNearestSite(sites, sighting, units)}
        onPress={() => navigation.navigate("Map", { sightingId: sighting.id }, { pop: true })}
      />
    </Card>
  );
}

import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { parseCoordinate } from "../../domain/Geo/parseCoordinate";
import type { SiteFormControl } from "../../hooks/Sites/useSiteForm";
import { Card } from "../Common/Card";
import { MapExcerpt } from "../Map/MapExcerpt";

interface PositionPreviewProps {
  control: SiteFormControl;
}

/** Shows the typed position on a map, where a wrong digit is obvious. */
export function PositionPreview({ control }: PositionPreviewProps) {
  const [latText, lonText] = useWatch({ control, name: ["lat", "lon"] });
  const lat = parseCoordinate(latText, "lat");
  const lon = parseCoordinate(lonText, "lon");
  if (lat.problem || lon.problem) return null;
  return (
    <Card isFlush>
      <MapExcerpt
        label="Map of this position"
        markers={[{ kind: "site", isSelected: true, position: { lat: lat.degrees, lon: lon.degrees } }]}
        style={styles.map}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 150 },
});

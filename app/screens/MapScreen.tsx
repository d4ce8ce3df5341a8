import { StyleSheet, View } from "react-native";

import { Screen } from "../components/Common/Screen";
import { InteractiveMap } from "../components/Map/InteractiveMap";
import type { Theme } from "../constants/theme";
import { useTheme } from "../contexts/ThemeContext";
import { formatDistance } from "../domain/Geo/formatGeo";
import { getDayDistanceM } from "../domain/Track/buildTrack";
import { useLayoutSize } from "../hooks/Common/useLayoutSize";
import { useSetting } from "../hooks/Common/useSetting";
import { useThemedStyles } from "../hooks/Common/useThemedStyles";
import { useTrack } from "../hooks/Tracking/useTrack";
import { useShipTime } from "../hooks/Voyage/useShipTime";
import type { ScreenProps } from "../types/navigation";
import { joinParts } from "../utils/formatText";

export function MapScreen({ route: { params } }: ScreenProps<"Map">) {
  const styles = useThemedStyles(createStyles);
  const { isOutdoor } = useTheme();
  const track = useTrack();
  const units = useSetting("units");
  const todayDistanceM = getDayDistanceM(track, useShipTime().today);
  const { size, onLayout } = useLayoutSize();
  const subtitle = joinParts(
    track.distanceM > 0 ? `${formatDistance(track.distanceM, units)} sailed` : "Works without a signal",
    // Outdoors a second line would take too much of the map.
    todayDistanceM > 0 && !isOutdoor && `${formatDistance(todayDistanceM, units)} today`,
  );

  return (
    <Screen title="Map" subtitle={subtitle} isScrolling={false}>
      <View testID="map-area" onLayout={onLayout} style={styles.area}>
        {size && (
          <InteractiveMap key={params?.sightingId ?? params?.siteId} size={size} initialSelection={params} />
        )}
      </View>
    </Screen>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    area: { flex: 1, overflow: "hidden", backgroundColor: theme.map.sea },
  });

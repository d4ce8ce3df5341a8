import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/layout";
import { formatDistance } from "../../domain/Geo/formatGeo";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { useSetting } from "../../hooks/Common/useSetting";
import { useGuideAccess } from "../../hooks/Guide/useGuideAccess";
import { useLandings } from "../../hooks/Journey/useLandings";
import { useOwnSightings, useSeenSpeciesIds } from "../../hooks/Sightings/useSightings";
import { useTrack } from "../../hooks/Tracking/useTrack";
import { formatCount, formatNumber } from "../../utils/formatText";
import { GradientTile } from "../Common/GradientTile";
import { TileGrid } from "../Common/TileGrid";
import { formatSeenCount } from "../Species/formatSeenCount";

export function TilesSection() {
  const navigation = useAppNavigation();
  const seenCount = useSeenSpeciesIds().size;
  const sightingCount = useOwnSightings().length;
  const { distanceM } = useTrack();
  const units = useSetting("units");
  const landingCount = useLandings().length;
  const isGuide = useGuideAccess().role === "guide";

  return (
    <View style={styles.section}>
      <TileGrid>
        <GradientTile
          gradient="blue"
          icon="book"
          title="Species"
          subtitle={formatSeenCount(seenCount)}
          onPress={() => navigation.navigate("SpeciesList")}
        />
        <GradientTile
          gradient="raspberry"
          icon="binoculars"
          title="My Sightings"
          subtitle={sightingCount > 0 ? `${formatNumber(sightingCount)} logged` : "None yet"}
          onPress={() => navigation.navigate("MySightings")}
        />
        <GradientTile
          gradient="teal"
          icon="map"
          title="Map"
          subtitle={distanceM > 0 ? `${formatDistance(distanceM, units)} sailed` : "Works offline"}
          onPress={() => navigation.navigate("Map")}
        />
        <GradientTile
          gradient="indigo"
          icon="journal"
          title="Journey"
          subtitle={landingCount > 0 ? formatCount(landingCount, "landing") : "Day by day"}
          onPress={() => navigation.navigate("Journey")}
        />
      </TileGrid>
      <GradientTile
        layout="wide"
        gradient="navy"
        icon={isGuide ? "lock-open" : "lock-closed"}
        title="Guide"
        subtitle="Quick Log, schedule, checklists and report"
        onPress={() => navigation.navigate(isGuide ? "GuideDashboard" : "GuideUnlock")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.gap },
});

import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { GradientTile } from "../Common/GradientTile";
import { SectionTitle } from "../Common/SectionTitle";
import { TileGrid } from "../Common/TileGrid";

const TOOL_TILES = [
  { routeName: "Schedule", gradient: "blue", icon: "calendar", title: "Schedule", subtitle: "Plan the day" },
  {
    routeName: "Checklists",
    gradient: "green",
    icon: "shield-checkmark",
    title: "Checklist",
    subtitle: "And headcount",
  },
  {
    routeName: "LandingSites",
    gradient: "teal",
    icon: "location",
    title: "Landing Sites",
    subtitle: "Rules, hazards",
  },
  {
    routeName: "TripReport",
    gradient: "indigo",
    icon: "document-text",
    title: "Trip Report",
    subtitle: "PDF and data",
  },
] as const;

export function GuideToolsSection() {
  const navigation = useAppNavigation();
  return (
    <View style={styles.section}>
      <SectionTitle icon="compass" title="Tools" />
      <TileGrid>
        {TOOL_TILES.map(({ routeName, ...tileProps }) => (
          <GradientTile key={routeName} {...tileProps} onPress={() => navigation.navigate(routeName)} />
        ))}
      </TileGrid>
      <GradientTile
        layout="wide"
        gradient="navy"
        icon="swap-horizontal"
        title="Sync"
        subtitle="Share records with other phones by file"
        onPress={() => navigation.navigate("Sync")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.gap },
});

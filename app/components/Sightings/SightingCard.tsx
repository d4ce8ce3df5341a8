import { StyleSheet, View } from "react-native";

import { getSightingName } from "../../content/speciesCatalog";
import { useTheme } from "../../contexts/ThemeContext";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { useSightingActions } from "../../hooks/Sightings/useSightingActions";
import type { Sighting } from "../../types/sighting";
import { Card } from "../Common/Card";
import { IconButton } from "../Common/IconButton";
import { SightingSummary } from "./SightingSummary";

interface SightingCardProps {
  sighting: Sighting;
}

export function SightingCard({ sighting }: SightingCardProps) {
  const navigation = useAppNavigation();
  const { isOutdoor } = useTheme();
  const { editSighting, deleteSighting } = useSightingActions();
  const name = getSightingName(sighting);
  return (
    <Card isFlush style={styles.card}>
      <SightingSummary
        sighting={sighting}
        onPress={() => navigation.navigate("SightingDetail", { sightingId: sighting.id })}
      />
      <View style={!isOutdoor && styles.inlineActions}>
        <IconButton
          icon="pencil"
          label={`Edit ${name}`}
          color="textSecondary"
          onPress={() => editSighting(sighting)}
        />
        <IconButton
          icon={isOutdoor ? "trash" : "trash-outline"}
          label={`Delete ${name}`}
          color="textSecondary"
          onPress={() => deleteSighting(sighting)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", marginBottom: 10 },
  inlineActions: { flexDirection: "row", marginLeft: -10 },
});

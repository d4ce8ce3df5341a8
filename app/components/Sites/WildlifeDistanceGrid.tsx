import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { WILDLIFE_DISTANCES } from "../../content/visitRules";
import { AppText } from "../Common/AppText";
import { Card } from "../Common/Card";
import { TileGrid } from "../Common/TileGrid";
import { SpeciesImage } from "../Species/SpeciesImage";

export function WildlifeDistanceGrid() {
  return (
    <TileGrid>
      {WILDLIFE_DISTANCES.map(({ speciesId, label, distanceM }) => (
        <Card key={label} isFlush style={styles.card}>
          <SpeciesImage speciesId={speciesId} style={styles.picture} />
          <View accessible aria-label={`${label}: at least ${distanceM} metres`} style={styles.text}>
            <AppText variant="title" color="primaryText">
              {distanceM} m
            </AppText>
            <AppText variant="secondary">{label}</AppText>
          </View>
        </Card>
      ))}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: "40%" },
  picture: { height: 104 },
  text: { padding: SPACING.gap, paddingTop: 8 },
});

import { StyleSheet, View } from "react-native";

import { RADII } from "../../constants/layout";
import { getSpecies } from "../../content/speciesCatalog";
import { useTheme } from "../../contexts/ThemeContext";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import type { Species } from "../../types/species";
import { AppText } from "../Common/AppText";
import { DisclosureCard } from "../Common/DisclosureCard";
import { Divider } from "../Common/Divider";
import { Touchable } from "../Common/Touchable";
import { SpeciesImage } from "./SpeciesImage";

interface SimilarSpeciesCardProps {
  species: Species;
}

export function SimilarSpeciesCard({ species }: SimilarSpeciesCardProps) {
  const navigation = useAppNavigation();
  const imageStyle = [styles.image, useTheme().outline];
  return (
    <DisclosureCard icon="git-compare" title="Similar species">
      {species.similarSpecies.map(({ speciesId, difference }, index) => (
        <View key={speciesId} style={styles.comparison}>
          {index > 0 && <Divider />}
          <View style={styles.pair}>
            <View style={styles.side}>
              <SpeciesImage speciesId={species.id} style={imageStyle} />
              <AppText variant="chip" align="center">
                {species.commonName}
              </AppText>
            </View>
            <Touchable
              role="link"
              onPress={() => navigation.push("SpeciesDetail", { speciesId })}
              style={styles.side}
            >
              <SpeciesImage speciesId={speciesId} style={imageStyle} />
              <AppText variant="chip" color="primaryText" align="center">
                {`${getSpecies(speciesId).commonName}\u00a0›`}
              </AppText>
            </Touchable>
          </View>
          <AppText variant="secondary" color="textSecondary">
            {difference}
          </AppText>
        </View>
      ))}
    </DisclosureCard>
  );
}

const styles = StyleSheet.create({
  comparison: { gap: 10 },
  pair: { flexDirection: "row", gap: 8 },
  side: { flex: 1, gap: 6 },
  image: { width: "100%", aspectRatio: 1.2, borderRadius: RADII.control },
});

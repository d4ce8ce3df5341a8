import { ScrollView, StyleSheet } from "react-native";

import { SPACING } from "../../constants/layout";
import { findSpecies } from "../../content/speciesCatalog";
import { useTheme } from "../../contexts/ThemeContext";
import { useSeenSpeciesIds } from "../../hooks/Sightings/useSightings";
import { SectionTitle } from "../Common/SectionTitle";
import { SpeciesCard } from "../Species/SpeciesCard";

interface BreedingSpeciesSectionProps {
  speciesIds: readonly string[];
}

const CARD_WIDTH = 156;

export function BreedingSpeciesSection({ speciesIds }: BreedingSpeciesSectionProps) {
  const { textScale } = useTheme();
  const seenSpeciesIds = useSeenSpeciesIds();
  const breedingSpecies = speciesIds.flatMap((speciesId) => findSpecies(speciesId) ?? []);
  if (breedingSpecies.length === 0) return null;
  return (
    <>
      <SectionTitle icon="egg" title="Known to breed here" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.content}
      >
        {breedingSpecies.map((species) => (
          <SpeciesCard
            key={species.id}
            species={species}
            isSeen={seenSpeciesIds.has(species.id)}
            style={{ width: CARD_WIDTH * textScale }}
          />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -SPACING.gutter, marginVertical: -8 },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingVertical: 8 },
});

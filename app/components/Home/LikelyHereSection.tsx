import { useMemo } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { MAX_TEXT_SCALE, SPACING } from "../../constants/layout";
import { SPECIES_REGION_LABELS } from "../../constants/speciesRegions";
import { useTheme } from "../../contexts/ThemeContext";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { useSeenSpeciesIds } from "../../hooks/Sightings/useSightings";
import { useLikelySpecies } from "../../hooks/Species/useLikelySpecies";
import type { Locality } from "../../types/identification";
import { joinParts } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { ChipButton } from "../Common/ChipButton";
import { SectionTitle } from "../Common/SectionTitle";
import { SpeciesCard } from "../Species/SpeciesCard";

const CARD_COUNT = 8;
const CARD_WIDTH = 140;

function describeLocality({ region, site }: Locality): string {
  if (!region) return "The wildlife that most voyages meet";
  return joinParts(SPECIES_REGION_LABELS[region], site && `near ${site.name}`);
}

export function LikelyHereSection() {
  const navigation = useAppNavigation();
  const { title, likelySpecies, locality } = useLikelySpecies();
  const seenSpeciesIds = useSeenSpeciesIds();
  const { textScale } = useTheme();
  const { fontScale } = useWindowDimensions();
  const cardStyle = useMemo(
    () => ({ width: CARD_WIDTH * Math.min(textScale * fontScale, MAX_TEXT_SCALE) }),
    [textScale, fontScale],
  );

  return (
    <View>
      <SectionTitle icon="sparkles" title={title}>
        <ChipButton
          label="View all"
          accessibleLabel={`View all: ${title}`}
          onPress={() => navigation.navigate("SpeciesList", { filter: "likely" })}
        />
      </SectionTitle>
      <AppText variant="secondary" color="textSecondary">
        {describeLocality(locality)}
      </AppText>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.cards}
      >
        {likelySpecies.slice(0, CARD_COUNT).map((species) => (
          <SpeciesCard
            key={species.id}
            isCompact
            species={species}
            isSeen={seenSpeciesIds.has(species.id)}
            style={cardStyle}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -SPACING.gutter },
  cards: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingVertical: 10 },
});

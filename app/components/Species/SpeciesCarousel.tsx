import { useMemo } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";

import { MAX_TEXT_SCALE, SPACING } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { useSeenSpeciesIds } from "../../hooks/Sightings/useSightings";
import type { Species } from "../../types/species";
import { SpeciesCard } from "./SpeciesCard";

interface SpeciesCarouselProps {
  speciesList: readonly Species[];
}

const CARD_WIDTH = 140;

/** A row of species cards that scrolls from edge to edge of a page. */
export function SpeciesCarousel({ speciesList }: SpeciesCarouselProps) {
  const seenSpeciesIds = useSeenSpeciesIds();
  const { textScale } = useTheme();
  const { fontScale } = useWindowDimensions();
  const cardStyle = useMemo(
    () => ({ width: CARD_WIDTH * Math.min(textScale * fontScale, MAX_TEXT_SCALE) }),
    [textScale, fontScale],
  );

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.carousel}
      contentContainerStyle={styles.cards}
    >
      {speciesList.map((species) => (
        <SpeciesCard
          key={species.id}
          isCompact
          species={species}
          isSeen={seenSpeciesIds.has(species.id)}
          style={cardStyle}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -SPACING.gutter },
  cards: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingVertical: 10 },
});

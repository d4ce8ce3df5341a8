import { memo } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { RADII, SPACING } from "../../constants/layout";
import { SPECIES_GROUP_LABELS } from "../../constants/speciesLabels";
import type { Theme } from "../../constants/theme";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import type { Species } from "../../types/species";
import { AppText } from "../Common/AppText";
import { Card } from "../Common/Card";
import { Icon } from "../Common/Icon";
import { SpeciesImage } from "./SpeciesImage";

interface SpeciesCardProps {
  species: Species;
  isSeen: boolean;
  /** Omits the scientific name, for a narrow card. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Memoised, because Home stays mounted under Quick Log and renders after every tap. */
export const SpeciesCard = memo(function SpeciesCard({
  species,
  isSeen,
  isCompact,
  style,
}: SpeciesCardProps) {
  const navigation = useAppNavigation();
  const styles = useThemedStyles(createStyles);
  return (
    <Card
      isFlush
      label={isSeen ? `${species.commonName}, seen` : species.commonName}
      onPress={() => navigation.navigate("SpeciesDetail", { speciesId: species.id })}
      style={style}
    >
      <SpeciesImage speciesId={species.id} style={styles.image} />
      {isSeen && (
        <View style={styles.seenMark}>
          <Icon name="checkmark" size={16} color="onFill" />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="overline" color="primaryText">
          {SPECIES_GROUP_LABELS[species.group].singular}
        </AppText>
        <AppText variant="cardTitle">{species.commonName}</AppText>
        {!isCompact && (
          <AppText variant="caption" color="textSecondary" isItalic>
            {species.scientificName}
          </AppText>
        )}
      </View>
    </Card>
  );
});

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    image: { width: "100%", aspectRatio: 1.25 },
    seenMark: {
      position: "absolute",
      top: 8,
      right: 8,
      padding: 4,
      borderRadius: RADII.round,
      backgroundColor: theme.colors.secondary,
    },
    text: { gap: 1, paddingVertical: 10, paddingHorizontal: theme.isOutdoor ? 8 : SPACING.gap },
  });

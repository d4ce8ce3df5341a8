import { StyleSheet, View } from "react-native";

import { RADII, TOUCH_TARGETS } from "../../constants/layout";
import type { Theme } from "../../constants/theme";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import type { SpeciesMatch } from "../../types/identification";
import { AppText } from "../Common/AppText";
import { Icon } from "../Common/Icon";
import { Touchable } from "../Common/Touchable";
import { SpeciesImage } from "../Species/SpeciesImage";

interface MatchesPreviewProps {
  matches: SpeciesMatch[];
  onPress(): void;
}

const THUMBNAIL_COUNT = 3;
const THUMBNAIL_OVERLAP = 10;

/** The best matches so far, as a shortcut to the results. */
export function MatchesPreview({ matches, onPress }: MatchesPreviewProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable aria-label="Show matches" haptic="light" onPress={onPress} style={styles.button}>
      <View style={styles.thumbnails}>
        {matches.slice(0, THUMBNAIL_COUNT).map(({ species }) => (
          <SpeciesImage key={species.id} isThumbnail speciesId={species.id} style={styles.thumbnail} />
        ))}
      </View>
      <AppText variant="label" color="primaryText">
        Matches
      </AppText>
      <Icon name="chevron-forward" size={16} color="primaryText" />
    </Touchable>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    button: { minHeight: TOUCH_TARGETS.standard, flexDirection: "row", alignItems: "center", gap: 2 },
    thumbnails: { flexDirection: "row", paddingRight: THUMBNAIL_OVERLAP + 4 },
    thumbnail: {
      width: 38,
      height: 38,
      marginRight: -THUMBNAIL_OVERLAP,
      borderRadius: RADII.round,
      borderWidth: 2,
      borderColor: theme.colors.card,
      ...theme.outline,
    },
  });

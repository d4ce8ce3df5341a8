import { StyleSheet, View } from "react-native";
import { RADII, SPACING, TOUCH_TARGETS } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { formatDistance } from "../../domain/Geo/formatGeo";
import type { SiteMatch } from "../../domain/Sites/createSiteSearch";
import { useSetting } from "../../hooks/Common/useSetting";
import { joinParts } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { Chevron } from "../Common/Chevron";
import { Touchable } from "../Common/Touchable";
import { MapExcerpt } from "../Map/MapExcerpt";

interface SiteRowProps extends SiteMatch {
  onPress(): void;
}

const MAP_WIDTH_KM = 12;

export function SiteRow({ site, distanceM, isSuggested, onPress }: SiteRowProps) {
  const { colors, isOutdoor } = useTheme();
  const units = useSetting("units");
  const tags = joinParts(isSuggested && "Nearest", site.bundled ? site.edited && "Edited" : "Added");
  const details = joinParts(distanceM !== undefined && formatDistance(distanceM, units), site.region);
  return (
    <Touchable
      aria-label={site.name}
      accessibilityHint={joinParts(tags, details)}
      onPress={onPress}
      style={styles.row}
    >
      {!isOutdoor && (
        <MapExcerpt
          markers={[{ kind: "site", position: site }]}
          minWidthKm={MAP_WIDTH_KM}
          style={[styles.map, { borderColor: colors.border }]}
        />
      )}
      <View style={styles.text}>
        {tags ? (
          <AppText variant="overline" color="primaryText">
            {tags}
          </AppText>
        ) : null}
        <AppText variant="button">{site.name}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {details}
        </AppText>
      </View>
      <Chevron />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGETS.gloved,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 10,
  },
  map: { width: 60, height: 60, borderWidth: 1, borderRadius: RADII.control },
  text: { flex: 1 },
});

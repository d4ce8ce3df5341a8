import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/layout";
import { getSightingName } from "../../content/speciesCatalog";
import { isOwnSighting } from "../../domain/Sightings/selectSightings";
import { formatShipDate } from "../../domain/Time/formatTime";
import { toShipTime } from "../../domain/Time/shipTime";
import { useUtcOffsets } from "../../hooks/Voyage/useShipTime";
import type { Sighting } from "../../types/sighting";
import { formatCount, formatNumber, joinParts } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { Chevron } from "../Common/Chevron";
import { Touchable } from "../Common/Touchable";
import { SightingThumbnail } from "./SightingThumbnail";

interface SightingSummaryProps {
  sighting: Sighting;
  /** Adds the date and a chevron, for a row outside a list of days. */
  isStandalone?: boolean;
  onPress(): void;
}

const PICTURE_SIZE = 60;

/** A sighting as a pressable row: picture, name, count and time. */
export function SightingSummary({ sighting, isStandalone, onPress }: SightingSummaryProps) {
  const utcOffsets = useUtcOffsets();
  const name = getSightingName(sighting);
  const marks = joinParts(!sighting.speciesId && "Unknown", !isOwnSighting(sighting) && "Imported");
  const details = joinParts(
    `×\u00a0${formatNumber(sighting.count)}`,
    isStandalone && formatShipDate(utcOffsets, sighting.observedAt, "d\u00a0MMM"),
    toShipTime(utcOffsets, sighting.observedAt),
    sighting.photos.length > 1 && formatCount(sighting.photos.length, "photo"),
  );

  return (
    <Touchable aria-label={joinParts(name, details, marks)} onPress={onPress} style={styles.row}>
      <SightingThumbnail sighting={sighting} size={PICTURE_SIZE} />
      <View style={styles.text}>
        {marks ? (
          <AppText variant="overline" color="primaryText">
            {marks}
          </AppText>
        ) : null}
        <AppText variant="cardTitle" numberOfLines={3}>
          {name}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {details}
        </AppText>
      </View>
      {isStandalone && <Chevron />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    padding: 10,
  },
  text: { flex: 1 },
});

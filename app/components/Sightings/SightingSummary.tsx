import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { getSightingName } from "../../content/speciesCatalog";
import { isOwnSighting } from "../../domain/Sightings/selectSightings";
import { toShipTime } from "../../domain/Time/shipTime";
import { useUtcOffsets } from "../../hooks/Voyage/useShipTime";
import type { Sighting } from "../../types/sighting";
import { formatCount, formatNumber, joinParts } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { Touchable } from "../Common/Touchable";
import { SpeciesThumbnail } from "../Species/SpeciesThumbnail";
import { SightingPhoto } from "./SightingPhoto";

interface SightingSummaryProps {
  sighting: Sighting;
  onPress(): void;
}

const PICTURE_SIZE = 60;

/** A sighting as a pressable row: picture, name, count and time. */
export function SightingSummary({ sighting, onPress }: SightingSummaryProps) {
  const utcOffsets = useUtcOffsets();
  const [photoName] = sighting.photos;
  const name = getSightingName(sighting);
  const marks = joinParts(!sighting.speciesId && "Unknown", !isOwnSighting(sighting) && "Imported");
  const details = joinParts(
    `×\u00a0${formatNumber(sighting.count)}`,
    toShipTime(utcOffsets, sighting.observedAt),
    sighting.photos.length > 1 && formatCount(sighting.photos.length, "photo"),
  );

  return (
    <Touchable aria-label={joinParts(name, details, marks)} onPress={onPress} style={styles.row}>
      {photoName ? (
        <SightingPhoto photoName={photoName} size={PICTURE_SIZE} />
      ) : (
        <SpeciesThumbnail speciesId={sighting.speciesId} size={PICTURE_SIZE} />
      )}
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

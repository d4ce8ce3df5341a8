import { StyleSheet } from "react-native";
import { AppText } from "../components/Common/AppText";
import { Banner } from "../components/Common/Banner";
import { Button } from "../components/Common/Button";
import { Card } from "../components/Common/Card";
import { Chip } from "../components/Common/Chip";
import { DetailScreen } from "../components/Common/DetailScreen";
import { DisclosureCard } from "../components/Common/DisclosureCard";
import { ListRow } from "../components/Common/ListRow";
import { Row } from "../components/Common/Row";
import { StatisticStrip } from "../components/Common/StatisticStrip";
import { GalleryHero } from "../components/Gallery/GalleryHero";
import { SightingPositionCard } from "../components/Sightings/SightingPositionCard";
import { SpeciesThumbnail } from "../components/Species/SpeciesThumbnail";
import { findSpecies, getSightingName } from "../content/speciesCatalog";
import { hasCoordinates } from "../domain/Geo/distance";
import { isOwnSighting } from "../domain/Sightings/selectSightings";
import { formatDayHeading } from "../domain/Time/formatTime";
import { toShipDate, toShipTime } from "../domain/Time/shipTime";
import { useSightingActions } from "../hooks/Sightings/useSightingActions";
import { useSightings } from "../hooks/Sightings/useSightings";
import { useActiveVoyage } from "../hooks/Voyage/useActiveVoyage";
import type { ScreenProps } from "../types/navigation";
import { buildCountStatistic, formatNumber } from "../utils/formatText";

export function SightingDetailScreen({ navigation, route }: ScreenProps<"SightingDetail">) {
  const voyage = useActiveVoyage();
  const sighting = useSightings().find(({ id }) => id === route.params.sightingId);
  const { editSighting, deleteSighting } = useSightingActions();
  // A deleted sighting is gone while this screen closes.
  if (!voyage || !sighting) return null;
  const species = findSpecies(sighting.speciesId);

  return (
    <DetailScreen
      title={getSightingName(sighting)}
      subtitle={
        <AppText color="textSecondary">
          {formatDayHeading(voyage, toShipDate(voyage.utcOffsets, sighting.observedAt))}
        </AppText>
      }
      hero={<GalleryHero sightingId={sighting.id} />}
      footer={
        <Row>
          <Button
            label="Delete"
            icon="trash"
            variant="dangerOutlined"
            onPress={() => deleteSighting(sighting, navigation.goBack)}
            style={styles.action}
          />
          <Button label="Edit" icon="pencil" onPress={() => editSighting(sighting)} style={styles.action} />
        </Row>
      }
    >
      <Row gap={6} isWrapping>
        {isOwnSighting(sighting) ? (
          <Chip label="Your sighting" />
        ) : (
          <Chip label="Imported" icon="download" tone="secondary" />
        )}
        {sighting.loggedBy === "guide" && (
          <Chip label={`Logged by ${sighting.guideName ?? "a guide"}`} tone="success" />
        )}
        {!sighting.speciesId && <Chip label="Unknown species" tone="warning" />}
      </Row>
      <Card>
        <StatisticStrip
          statistics={[
            { value: formatNumber(sighting.count), label: "Count" },
            { value: toShipTime(voyage.utcOffsets, sighting.observedAt), label: "Ship time" },
            buildCountStatistic(sighting.photos.length, "Photo"),
          ]}
        />
      </Card>
      {sighting.note ? (
        <DisclosureCard icon="chatbubble-ellipses" title="Behaviour note">
          <AppText selectable>{sighting.note}</AppText>
        </DisclosureCard>
      ) : null}
      {hasCoordinates(sighting) ? (
        <SightingPositionCard sighting={sighting} />
      ) : (
        <Banner
          tone="neutral"
          icon="location-outline"
          title="No position"
          message="There was no GPS fix at that time, so this sighting isn't on the map."
        />
      )}
      {species && (
        <Card isFlush>
          <ListRow
            title="About this species"
            subtitle={species.scientificName}
            picture={<SpeciesThumbnail speciesId={species.id} size={48} />}
            onPress={() => navigation.navigate("SpeciesDetail", { speciesId: species.id })}
          />
        </Card>
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
});

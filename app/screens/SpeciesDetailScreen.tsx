import { AppText } from "../components/Common/AppText";
import { Button } from "../components/Common/Button";
import { Card } from "../components/Common/Card";
import { DetailScreen } from "../components/Common/DetailScreen";
import { DisclosureCard } from "../components/Common/DisclosureCard";
import { Icon } from "../components/Common/Icon";
import { Row } from "../components/Common/Row";
import { StatisticStrip } from "../components/Common/StatisticStrip";
import { TextList } from "../components/Common/TextList";
import { GalleryHero } from "../components/Gallery/GalleryHero";
import { SimilarSpeciesCard } from "../components/Species/SimilarSpeciesCard";
import { SpeciesChips } from "../components/Species/SpeciesChips";
import { getSpecies } from "../content/speciesCatalog";
import { formatMeasurements } from "../domain/Species/formatMeasurements";
import { useOpenSightingForm } from "../hooks/Sightings/useOpenSightingForm";
import { useOwnSightings } from "../hooks/Sightings/useSightings";
import type { ScreenProps } from "../types/navigation";
import { formatNumber, joinParts, splitLines } from "../utils/formatText";

export function SpeciesDetailScreen({ route }: ScreenProps<"SpeciesDetail">) {
  const species = getSpecies(route.params.speciesId);
  const openSightingForm = useOpenSightingForm();
  const sightingCount = useOwnSightings().filter(({ speciesId }) => speciesId === species.id).length;

  return (
    <DetailScreen
      title={species.commonName}
      subtitle={
        <Row isWrapping gap={8}>
          <AppText color="textSecondary" isItalic>
            {species.scientificName}
          </AppText>
          {sightingCount > 0 && (
            <Row gap={3}>
              <Icon name="checkmark-circle" size={18} color="secondary" />
              <AppText variant="chip">Seen</AppText>
            </Row>
          )}
        </Row>
      }
      hero={<GalleryHero speciesId={species.id} />}
      footer={<Button label="Log sighting" icon="add-circle" onPress={() => openSightingForm(species.id)} />}
    >
      <SpeciesChips species={species} />
      <Card>
        <StatisticStrip
          statistics={[
            ...formatMeasurements(species),
            { value: formatNumber(sightingCount), label: "Your sightings" },
          ]}
        />
      </Card>
      <DisclosureCard icon="eye" title="How to recognise it">
        <TextList isNumbered lines={splitLines(species.idTips)} />
      </DisclosureCard>
      <DisclosureCard icon="reader" title="Field notes">
        <AppText>{species.fieldNotes}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {joinParts(
            species.sizeText,
            species.alternateNames.length > 0 && `Also called ${species.alternateNames.join(", ")}`,
          )}
        </AppText>
      </DisclosureCard>
      {species.similarSpecies.length > 0 && <SimilarSpeciesCard species={species} />}
    </DetailScreen>
  );
}

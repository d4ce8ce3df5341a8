import { StyleSheet } from "react-native";

import { AppText } from "../components/Common/AppText";
import { Button } from "../components/Common/Button";
import { Chip } from "../components/Common/Chip";
import { DetailScreen } from "../components/Common/DetailScreen";
import { DisclosureCard } from "../components/Common/DisclosureCard";
import { EmptyState } from "../components/Common/EmptyState";
import { ListCard } from "../components/Common/ListCard";
import { ListRow } from "../components/Common/ListRow";
import { Row } from "../components/Common/Row";
import { Screen } from "../components/Common/Screen";
import { MapExcerpt } from "../components/Map/MapExcerpt";
import { BreedingSpeciesSection } from "../components/Sites/BreedingSpeciesSection";
import { SiteActions } from "../components/Sites/SiteActions";
import { SiteRulesSection } from "../components/Sites/SiteRulesSection";
import { formatCoordinates } from "../domain/Geo/formatGeo";
import { formatDate } from "../domain/Time/formatTime";
import { useGuideAccess } from "../hooks/Guide/useGuideAccess";
import { useLandings } from "../hooks/Journey/useLandings";
import { useLandingSite } from "../hooks/Sites/useLandingSites";
import type { ScreenProps } from "../types/navigation";

export function LandingSiteDetailScreen({ navigation, route }: ScreenProps<"LandingSiteDetail">) {
  const { siteId } = route.params;
  const site = useLandingSite(siteId);
  const isGuide = useGuideAccess().role === "guide";
  const lastLanding = useLandings().findLast(({ landingSiteId }) => landingSiteId === siteId);

  if (!site) {
    return (
      <Screen title="Landing Site">
        <EmptyState
          speciesId="snow-petrel"
          title="This site has been deleted"
          message="A guide removed it from the list."
        >
          <Button label="Go back" variant="outlined" onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <DetailScreen
      title={site.name}
      subtitle={<AppText color="textSecondary">{formatCoordinates(site)}</AppText>}
      hero={
        <MapExcerpt
          label={`Map of ${site.name}`}
          markers={[{ kind: lastLanding ? "visitedSite" : "site", isSelected: true, position: site }]}
          style={StyleSheet.absoluteFill}
        />
      }
      footer={isGuide && <SiteActions site={site} />}
    >
      <Row isWrapping gap={8}>
        <Chip label={site.region} />
        {lastLanding && (
          <Chip
            tone="secondary"
            icon="checkmark-circle"
            label={`Visited ${formatDate(lastLanding.date, "d MMM")}`}
          />
        )}
        {(site.edited || !site.bundled) && (
          <Chip
            tone="neutral"
            icon="create"
            label={site.bundled ? "Edited by a guide" : "Added by a guide"}
          />
        )}
      </Row>
      {site.notes ? (
        <DisclosureCard icon="reader" title="About this site">
          <AppText>{site.notes}</AppText>
        </DisclosureCard>
      ) : null}
      <BreedingSpeciesSection speciesIds={site.breedingSpeciesIds} />
      <SiteRulesSection site={site} />
      <ListCard>
        <ListRow
          icon="map"
          tone="secondary"
          title="Show on map"
          onPress={() => navigation.navigate("Map", { siteId })}
        />
        <ListRow
          icon="leaf"
          tone="success"
          title="Wildlife code"
          onPress={() => navigation.navigate("WildlifeCode")}
        />
      </ListCard>
      <AppText variant="caption" color="textSecondary" align="center">
        The position is approximate and not for navigation. Map © OpenStreetMap contributors.
      </AppText>
    </DetailScreen>
  );
}

import { Banner } from "../components/Common/Banner";
import { Card } from "../components/Common/Card";
import { Screen } from "../components/Common/Screen";
import { SectionTitle } from "../components/Common/SectionTitle";
import { BookCard } from "../components/Journey/BookCard";
import { OpenExportSection } from "../components/OpenData/OpenExportSection";
import { ExportSection } from "../components/Sync/ExportSection";
import { NO_VOYAGE_TEXT } from "../components/Sync/syncLabels";
import { NoVoyageCard } from "../components/Voyage/NoVoyageCard";
import { isTeamOnlySighting } from "../domain/Sync/selectExportRecords";
import { useGuideAccess } from "../hooks/Guide/useGuideAccess";
import { useOwnSightings, useSightings } from "../hooks/Sightings/useSightings";
import { useActiveVoyage } from "../hooks/Voyage/useActiveVoyage";

export function JourneyExportScreen() {
  const voyage = useActiveVoyage();
  const { canChangeGuideRecords } = useGuideAccess();
  const isWithholding = useSightings().some(isTeamOnlySighting) && !canChangeGuideRecords;
  const ownSightings = useOwnSightings();

  if (!voyage) {
    return (
      <Screen title="Export journey">
        <NoVoyageCard {...NO_VOYAGE_TEXT} />
      </Screen>
    );
  }

  return (
    <Screen title="Export journey" subtitle={voyage.name}>
      <SectionTitle icon="book" title="Journey book" />
      <BookCard voyage={voyage} />
      <SectionTitle icon="archive" title="Journey file" />
      {isWithholding && (
        <Banner
          icon="lock-closed"
          title="Other travellers' sightings are left out"
          message="To include them, unlock Guide on Home."
        />
      )}
      <Card>
        {" "}
        <ExportSection key={`${voyage.id}:${isWithholding}`} kind="journey" />
      </Card>
      <OpenExportSection
        voyage={voyage}
        sightings={ownSightings}
        description="Your own sightings, for other apps and for science."
      />
    </Screen>
  );
}

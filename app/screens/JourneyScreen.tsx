import { Screen } from "../components/Common/Screen";
import { JourneyTimeline } from "../components/Journey/JourneyTimeline";
import { NoVoyageCard } from "../components/Voyage/NoVoyageCard";
import { useActiveVoyage } from "../hooks/Voyage/useActiveVoyage";

export function JourneyScreen() {
  const voyage = useActiveVoyage();

  if (!voyage) {
    return (
      <Screen title="Journey">
        <NoVoyageCard
          speciesId="wandering-albatross"
          title="Your story starts here"
          message="Each day of your voyage gets a map, its sightings and a diary note."
        />
      </Screen>
    );
  }

  return (
    <Screen title="Journey" subtitle={voyage.name} isScrolling={false}>
      <JourneyTimeline key={voyage.id} voyage={voyage} />
    </Screen>
  );
}

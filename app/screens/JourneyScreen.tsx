import { Button } from "../components/Common/Button";
import { EmptyState } from "../components/Common/EmptyState";
import { Screen } from "../components/Common/Screen";
import { JourneyTimeline } from "../components/Journey/JourneyTimeline";
import { useActiveVoyage } from "../hooks/Voyage/useActiveVoyage";
import type { ScreenProps } from "../types/navigation";

export function JourneyScreen({ navigation }: ScreenProps<"Journey">) {
  const voyage = useActiveVoyage();

  if (!voyage) {
    return (
      <Screen title="Journey">
        <EmptyState
          speciesId="wandering-albatross"
          title="Your story starts here"
          message="Each day of your voyage gets a map, its sightings and a diary note."
        >
          <Button label="Start a voyage" icon="boat" onPress={() => navigation.navigate("VoyageSetup")} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen title="Journey" subtitle={voyage.name} isScrolling={false}>
      <JourneyTimeline key={voyage.id} voyage={voyage} />
    </Screen>
  );
}

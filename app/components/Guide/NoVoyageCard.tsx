import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { Button } from "../Common/Button";
import { EmptyState } from "../Common/EmptyState";

export function NoVoyageCard() {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      speciesId="snow-petrel"
      title="No voyage yet"
      message="Sightings, landings and checklists belong to a voyage. Start one, or import the team's file with Sync."
    >
      <Button label="Start a voyage" icon="boat" onPress={() => navigation.navigate("VoyageSetup")} />
    </EmptyState>
  );
}

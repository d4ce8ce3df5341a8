import { Button } from "../components/Common/Button";
import { EmptyState } from "../components/Common/EmptyState";
import { Screen } from "../components/Common/Screen";
import { VoyageReport } from "../components/Report/VoyageReport";
import { useActiveVoyage } from "../hooks/Voyage/useActiveVoyage";
import type { ScreenProps } from "../types/navigation";

export function TripReportScreen({ navigation }: ScreenProps<"TripReport">) {
  const voyage = useActiveVoyage();
  if (voyage) return <VoyageReport key={voyage.id} voyage={voyage} />;

  return (
    <Screen title="Trip Report">
      <EmptyState
        speciesId="emperor-penguin"
        title="No voyage to report on"
        message="The report sums up a voyage's route, landings, checklists and wildlife."
      >
        <Button label="Start a voyage" icon="boat" onPress={() => navigation.navigate("VoyageSetup")} />
      </EmptyState>
    </Screen>
  );
}

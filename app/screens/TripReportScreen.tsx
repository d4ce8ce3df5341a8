import { Screen } from "../components/Common/Screen";
import { VoyageReport } from "../components/Report/VoyageReport";
import { NoVoyageCard } from "../components/Voyage/NoVoyageCard";
import { useActiveVoyage } from "../hooks/Voyage/useActiveVoyage";

export function TripReportScreen() {
  const voyage = useActiveVoyage();
  if (voyage) return <VoyageReport key={voyage.id} voyage={voyage} />;

  return (
    <Screen title="Trip Report">
      <NoVoyageCard />
    </Screen>
  );
}

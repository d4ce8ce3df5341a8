import { Card } from "../components/Common/Card";
import { Screen } from "../components/Common/Screen";
import { SectionTitle } from "../components/Common/SectionTitle";
import { ExportSection } from "../components/Sync/ExportSection";
import { NoVoyageToExport } from "../components/Sync/NoVoyageToExport";
import { useActiveVoyage } from "../hooks/Voyage/useActiveVoyage";

export function JourneyExportScreen() {
  const voyage = useActiveVoyage();

  if (!voyage) {
    return (
      <Screen title="Export journey">
        <NoVoyageToExport />
      </Screen>
    );
  }

  return (
    <Screen title="Export journey" subtitle={voyage.name}>
      <SectionTitle icon="archive" title="Journey file" />
      <Card>
        <ExportSection key={voyage.id} kind="journey" />
      </Card>
    </Screen>
  );
}

import { Card } from "../components/Common/Card";
import { FormField } from "../components/Common/FormField";
import { ListCard } from "../components/Common/ListCard";
import { ListRow } from "../components/Common/ListRow";
import { OptionPills } from "../components/Common/OptionPills";
import { Screen } from "../components/Common/Screen";
import { SectionTitle } from "../components/Common/SectionTitle";
import { BackgroundTrackingRow } from "../components/Tracking/BackgroundTrackingRow";
import { TrackingRow } from "../components/Tracking/TrackingRow";
import { useStores } from "../contexts/AppContext";
import { useAsyncAction } from "../hooks/Common/useAsyncAction";
import { useSetting } from "../hooks/Common/useSetting";
import { useGuideAccess } from "../hooks/Guide/useGuideAccess";
import { useActiveVoyage } from "../hooks/Voyage/useActiveVoyage";
import type { ScreenProps } from "../types/navigation";
import type { Units } from "../types/settings";

const UNIT_OPTIONS = [
  { value: "nautical", label: "Nautical" },
  { value: "metric", label: "Metric" },
] as const;
const UNIT_HINTS = { nautical: "Nautical miles and knots", metric: "Kilometres and kilometres per hour" };

export function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const { settings } = useStores();
  const voyage = useActiveVoyage();
  const { checkGuideAccess } = useGuideAccess();
  const units = useSetting("units");
  const changeUnits = useAsyncAction((nextUnits: Units) => settings.updateSettings({ units: nextUnits }));

  return (
    <Screen title="Settings" subtitle="Voyages and units">
      <SectionTitle icon="boat" title="Voyage" />
      <ListCard>
        {voyage && (
          <ListRow
            icon="pencil"
            title="Edit this voyage"
            subtitle="Name, dates and ship time"
            onPress={() =>
              checkGuideAccess("edit a voyage") && navigation.navigate("VoyageSetup", { voyageId: voyage.id })
            }
          />
        )}
        <ListRow
          icon="albums"
          tone="secondary"
          title="Voyages"
          subtitle="Start, open or delete a voyage"
          onPress={() => navigation.navigate("VoyageSetup")}
        />
      </ListCard>
      {voyage && (
        <ListCard>
          <TrackingRow subtitle="Records the ship's route" />
          <BackgroundTrackingRow />
        </ListCard>
      )}
      <SectionTitle icon="options" title="App" />
      <Card>
        <FormField label="Units" hint={UNIT_HINTS[units]}>
          <OptionPills isWrapping options={UNIT_OPTIONS} value={units} onChange={changeUnits.runAction} />
        </FormField>
      </Card>
      <ListCard>
        <ListRow
          icon="information-circle"
          tone="success"
          title="About"
          subtitle="Privacy, sources and credits"
          onPress={() => navigation.navigate("About")}
        />
      </ListCard>
    </Screen>
  );
}

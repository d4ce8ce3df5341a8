import { SaveButton } from "../components/Common/SaveButton";
import { Screen } from "../components/Common/Screen";
import { SiteFields } from "../components/Sites/SiteFields";
import { useLandingSite } from "../hooks/Sites/useLandingSites";
import { useSiteForm } from "../hooks/Sites/useSiteForm";
import type { ScreenProps } from "../types/navigation";

export function LandingSiteFormScreen({ navigation, route }: ScreenProps<"LandingSiteForm">) {
  const site = useLandingSite(route.params?.siteId);
  const { control, setPosition, saveAction } = useSiteForm(site, (siteId) => {
    if (site) navigation.goBack();
    else navigation.replace("LandingSiteDetail", { siteId });
  });

  return (
    <Screen
      title={site ? "Edit Site" : "New Site"}
      subtitle={site?.name ?? "Add a landing site"}
      footer={<SaveButton label="Save site" action={saveAction} />}
    >
      <SiteFields control={control} onPosition={setPosition} />
    </Screen>
  );
}

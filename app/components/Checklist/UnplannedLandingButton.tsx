import { useState } from "react";
import { useActionContext } from "../../hooks/Common/useActionContext";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { useAsyncAction } from "../../hooks/Common/useAsyncAction";
import { startUnplannedLanding } from "../../stores/Checklist/checklistActions";
import type { LandingSite } from "../../types/landingSite";
import { Button } from "../Common/Button";
import { SitePickerModal } from "../Sites/SitePickerModal";

export function UnplannedLandingButton() {
  const navigation = useAppNavigation();
  const context = useActionContext();
  const [isPickingSite, setIsPickingSite] = useState(false);
  const start = useAsyncAction(async (site: LandingSite) => {
    setIsPickingSite(false);
    navigation.navigate("ChecklistRun", { runId: await startUnplannedLanding(context, site) });
  });

  return (
    <>
      <Button
        label="Unplanned landing"
        icon="add-circle"
        isBusy={start.isRunning}
        onPress={() => setIsPickingSite(true)}
      />
      {isPickingSite && (
        <SitePickerModal onSelect={start.runAction} onClose={() => setIsPickingSite(false)} />
      )}
    </>
  );
}

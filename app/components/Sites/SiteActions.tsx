import { StyleSheet } from "react-native";
import { useStores } from "../../contexts/AppContext";
import { useOverlays, type Confirmation } from "../../contexts/OverlayContext";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { useAsyncAction } from "../../hooks/Common/useAsyncAction";
import { removeSiteEdit } from "../../stores/Sites/siteActions";
import type { LandingSite } from "../../types/landingSite";
import { Button } from "../Common/Button";
import { Row } from "../Common/Row";

interface SiteActionsProps {
  site: LandingSite;
}

const RESTORE_CONFIRMATION: Confirmation = {
  title: "Restore the original?",
  message: "The edits to this site will be lost, and it will be as it came with Iceblink.",
  confirmLabel: "Restore original",
  isDestructive: true,
};

const DELETE_CONFIRMATION: Confirmation = {
  title: "Delete this site?",
  message:
    "Landings here stay in the schedule of every voyage, but lose their place on the map and in the trip report.",
  confirmLabel: "Delete site",
  isDestructive: true,
};

export function SiteActions({ site }: SiteActionsProps) {
  const navigation = useAppNavigation();
  const stores = useStores();
  const { confirmAction } = useOverlays();
  const removal = useAsyncAction(async () => {
    if (!(await confirmAction(site.bundled ? RESTORE_CONFIRMATION : DELETE_CONFIRMATION))) return;
    await removeSiteEdit(stores, site.id);
    if (!site.bundled) navigation.goBack();
  });

  return (
    <Row isWrapping>
      {site.bundled && site.edited && (
        <Button
          label="Restore"
          variant="outlined"
          icon="refresh"
          onPress={removal.runAction}
          style={styles.button}
        />
      )}
      {!site.bundled && (
        <Button
          label="Delete"
          variant="dangerOutlined"
          icon="trash"
          onPress={removal.runAction}
          style={styles.button}
        />
      )}
      <Button
        label="Edit site"
        icon="create"
        onPress={() => navigation.navigate("LandingSiteForm", { siteId: site.id })}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});

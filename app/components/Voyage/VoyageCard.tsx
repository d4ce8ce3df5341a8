import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { useStores } from "../../contexts/AppContext";
import { useOverlays } from "../../contexts/OverlayContext";
import { formatDateRange } from "../../domain/Time/formatTime";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { useAsyncAction } from "../../hooks/Common/useAsyncAction";
import { useGuideAccess } from "../../hooks/Guide/useGuideAccess";
import { useVoyageTrack } from "../../hooks/Tracking/useVoyageTrack";
import { useActiveVoyage } from "../../hooks/Voyage/useActiveVoyage";
import type { Voyage } from "../../types/voyage";
import { joinParts } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { Card } from "../Common/Card";
import { ChipButton } from "../Common/ChipButton";
import { Row } from "../Common/Row";
import { MapExcerpt } from "../Map/MapExcerpt";

interface VoyageCardProps {
  voyage: Voyage;
}

export function VoyageCard({ voyage }: VoyageCardProps) {
  const navigation = useAppNavigation();
  const { voyages } = useStores();
  const { confirmAction } = useOverlays();
  const { checkGuideAccess } = useGuideAccess();
  const trackDays = useVoyageTrack(voyage.id).days;
  const isActive = useActiveVoyage()?.id === voyage.id;

  const openVoyage = useAsyncAction(
    async () => {
      await voyages.activateVoyage(voyage.id);
      navigation.popToTop();
    },
    {
      failureToast: {
        title: "Couldn't open the voyage",
        message: "Check that your phone has free space and Iceblink is up to date.",
      },
    },
  );

  const deleteVoyage = useAsyncAction(
    async () => {
      if (!checkGuideAccess("delete a voyage")) return;
      const isConfirmed = await confirmAction({
        title: `Delete ${voyage.name}?`,
        message:
          "Its track, sightings, photos, schedule, checklists, diary and report will be removed from this phone. This can't be undone.",
        confirmLabel: "Delete voyage",
        isDestructive: true,
      });
      if (isConfirmed) await voyages.deleteVoyage(voyage.id);
    },
    { failureToast: { title: "Couldn't delete the voyage", message: "Nothing was removed. Try again." } },
  );

  return (
    <Card isFlush>
      {trackDays.length > 0 && (
        <MapExcerpt label={`Route of ${voyage.name}`} trackDays={trackDays} style={styles.map} />
      )}
      <View style={styles.body}>
        {isActive && (
          <AppText variant="overline" color="primaryText">
            Current voyage
          </AppText>
        )}
        <AppText variant="cardTitle">{voyage.name}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {joinParts(formatDateRange(voyage), voyage.shipName)}
        </AppText>
        <Row gap={8} isWrapping>
          {!isActive && (
            <ChipButton
              label="Open"
              accessibleLabel={`Open ${voyage.name}`}
              icon="enter"
              onPress={openVoyage.runAction}
            />
          )}
          <ChipButton
            label="Edit"
            accessibleLabel={`Edit ${voyage.name}`}
            icon="pencil"
            tone="neutral"
            onPress={() =>
              checkGuideAccess("edit a voyage") && navigation.push("VoyageSetup", { voyageId: voyage.id })
            }
          />
          <ChipButton
            label="Delete"
            accessibleLabel={`Delete ${voyage.name}`}
            icon="trash"
            tone="danger"
            onPress={deleteVoyage.runAction}
          />
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 140 },
  body: { gap: 2, padding: SPACING.card, paddingBottom: 8 },
});

import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/layout";
import { getSightingName } from "../../content/speciesCatalog";
import type { DuplicateGroup } from "../../domain/Duplicates/findDuplicateGroups";
import { isOwnSighting } from "../../domain/Sightings/selectSightings";
import { formatShortDate } from "../../domain/Time/formatTime";
import { toShipDate, toShipTime } from "../../domain/Time/shipTime";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { useAsyncAction } from "../../hooks/Common/useAsyncAction";
import { useUtcOffsets } from "../../hooks/Voyage/useShipTime";
import { useVoyageRecords } from "../../hooks/Voyage/useVoyageRecords";
import { markDuplicates, unmarkDuplicates } from "../../stores/Report/duplicateActions";
import type { Sighting } from "../../types/sighting";
import { formatNumber, joinParts } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";
import { ChipButton } from "../Common/ChipButton";
import { Icon } from "../Common/Icon";
import { ListCard } from "../Common/ListCard";
import { Row } from "../Common/Row";
import { SpeciesThumbnail } from "../Species/SpeciesThumbnail";
import { ReportRow } from "./ReportRow";

interface DuplicateGroupCardProps {
  group: DuplicateGroup;
}

function getObserverName(sighting: Sighting): string {
  if (sighting.guideName) return sighting.guideName;
  if (isOwnSighting(sighting)) return "This phone";
  return sighting.loggedBy === "guide" ? "Another guide" : "A traveller";
}

export function DuplicateGroupCard({ group }: DuplicateGroupCardProps) {
  const { sightings, countedSighting, reportedCount, status } = group;
  const navigation = useAppNavigation();
  const utcOffsets = useUtcOffsets();
  const records = useVoyageRecords();
  const sightingIds = sightings.map(({ id }) => id);
  const marking = useAsyncAction(() => markDuplicates(records, sightingIds));
  const unmarking = useAsyncAction(() => unmarkDuplicates(records, sightingIds));
  const isMarked = status === "marked";

  function renderSighting(sighting: Sighting) {
    const isCounted = sighting === countedSighting;
    const markIcon = isCounted ? (
      <Icon name="checkmark-circle" size={24} color="success" />
    ) : (
      <Icon name="remove-circle-outline" size={24} color="placeholder" />
    );
    return (
      <ReportRow
        key={sighting.id}
        picture={isMarked && markIcon}
        maxLineCount={2}
        title={getObserverName(sighting)}
        detail={joinParts(
          toShipTime(utcOffsets, sighting.observedAt),
          isMarked && (isCounted ? "Counted" : "Duplicate"),
          sighting.note,
        )}
        value={`×\u00a0${formatNumber(sighting.count)}`}
        onPress={() => navigation.navigate("SightingDetail", { sightingId: sighting.id })}
      />
    );
  }

  return (
    <ListCard>
      <ReportRow
        picture={<SpeciesThumbnail speciesId={countedSighting.speciesId} size={68} />}
        overline={formatShortDate(toShipDate(utcOffsets, countedSighting.observedAt))}
        title={getSightingName(countedSighting)}
        detail={
          isMarked
            ? `One encounter of ${formatNumber(reportedCount)}`
            : `Counts as ${formatNumber(reportedCount)}, or ${formatNumber(countedSighting.count)} if marked`
        }
      />
      {sightings.map(renderSighting)}
      <View style={styles.actions}>
        {!isMarked && (
          <Button
            label="Mark as one encounter"
            icon="git-merge"
            variant="outlined"
            onPress={marking.runAction}
          />
        )}
        {status !== "unmarked" && (
          <Row isWrapping style={styles.markRow}>
            <AppText variant="label" color="success">
              {isMarked ? "Marked" : "Partly marked"}
            </AppText>
            <ChipButton
              label="Undo"
              accessibleLabel="Undo marking"
              icon="arrow-undo"
              tone="neutral"
              onPress={unmarking.runAction}
            />
          </Row>
        )}
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 8, padding: SPACING.gap },
  markRow: { justifyContent: "space-between", paddingHorizontal: 4 },
});

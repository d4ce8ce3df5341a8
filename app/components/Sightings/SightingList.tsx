import { FlashList } from "@shopify/flash-list";
import { useMemo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "../../constants/layout";
import { groupSightingsByDay } from "../../domain/Sightings/selectSightings";
import { formatDayHeading } from "../../domain/Time/formatTime";
import { useActiveVoyage } from "../../hooks/Voyage/useActiveVoyage";
import type { Sighting } from "../../types/sighting";
import type { Voyage } from "../../types/voyage";
import { formatNumber } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { Chip } from "../Common/Chip";
import { Row } from "../Common/Row";
import { SightingCard } from "./SightingCard";

interface SightingListProps {
  sightings: readonly Sighting[];
  emptyState: ReactElement;
}

interface DayHeader {
  id: string;
  heading: string;
  sightingCount: number;
}

function buildRows(voyage: Voyage, sightings: readonly Sighting[]): (DayHeader | Sighting)[] {
  return [...groupSightingsByDay(sightings, voyage.utcOffsets)].flatMap(([date, daySightings]) => [
    { id: date, heading: formatDayHeading(voyage, date), sightingCount: daySightings.length },
    ...daySightings,
  ]);
}

export function SightingList({ sightings, emptyState }: SightingListProps) {
  const voyage = useActiveVoyage();
  const rows = useMemo(() => (voyage ? buildRows(voyage, sightings) : []), [voyage, sightings]);
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.id}
      getItemType={(row) => ("heading" in row ? "header" : "sighting")}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={rows.length > 0 ? styles.content : styles.emptyContent}
      ListEmptyComponent={emptyState}
      renderItem={({ item }) =>
        "heading" in item ? (
          <Row style={styles.header}>
            <AppText role="heading" variant="button" style={styles.heading}>
              {item.heading}
            </AppText>
            <Chip label={formatNumber(item.sightingCount)} />
          </Row>
        ) : (
          <SightingCard sighting={item} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingVertical: 4 },
  emptyContent: { padding: SPACING.gutter },
  header: { paddingVertical: 10 },
  heading: { flex: 1 },
});

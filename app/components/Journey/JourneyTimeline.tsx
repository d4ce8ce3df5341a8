import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useMemo, useRef, useState } from "react";
import { Keyboard, StyleSheet } from "react-native";

import { SPACING } from "../../constants/layout";
import { MAP_NOTICE } from "../../constants/messages";
import type { JourneyDay } from "../../domain/Journey/buildJourney";
import { formatDayTitle } from "../../domain/Journey/formatDayTitle";
import { formatDate, formatDayHeading } from "../../domain/Time/formatTime";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { useBottomPadding } from "../../hooks/Common/useBottomPadding";
import { useDiaryDrafts } from "../../hooks/Journey/useDiaryDrafts";
import { useJourney } from "../../hooks/Journey/useJourney";
import { useLandingSites } from "../../hooks/Sites/useLandingSites";
import type { Sighting } from "../../types/sighting";
import type { CalendarDate } from "../../types/time";
import type { Voyage } from "../../types/voyage";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";
import { EmptyState } from "../Common/EmptyState";
import { TimelineItem } from "../Common/TimelineItem";
import { SightingListModal } from "../Sightings/SightingListModal";
import { DayCard } from "./DayCard";
import { DiaryField } from "./DiaryField";
import { TotalsSection } from "./TotalsSection";

interface JourneyTimelineProps {
  voyage: Voyage;
}

/** The voyage's totals above its days, latest first. */
export function JourneyTimeline({ voyage }: JourneyTimelineProps) {
  const navigation = useAppNavigation();
  const journey = useJourney(voyage);
  const sites = useLandingSites();
  const drafts = useDiaryDrafts();
  const bottomPadding = useBottomPadding();
  const listRef = useRef<FlashListRef<JourneyDay>>(null);
  const [editedDate, setEditedDate] = useState<CalendarDate | null>(null);
  const [listedSightings, setListedSightings] = useState<Sighting[] | null>(null);
  const days = useMemo(() => [...journey.days].reverse(), [journey]);
  const editedIndex = days.findIndex(({ date }) => date === editedDate);

  // The note is the last part of its day, so aligning the day's end puts it just above the keyboard.
  useEffect(() => {
    if (editedIndex < 0) return;
    const revealNote = () =>
      listRef.current?.scrollToIndex({ index: editedIndex, viewPosition: 1, animated: true });
    if (Keyboard.isVisible()) void revealNote();
    const subscription = Keyboard.addListener("keyboardDidShow", revealNote);
    return () => subscription.remove();
  }, [editedIndex]);

  // The export takes its snapshot when it opens, which can be before the autosave.
  async function openExport() {
    Keyboard.dismiss();
    await drafts.saveDrafts();
    navigation.navigate("JourneyExport");
  }

  function renderDay(day: JourneyDay, index: number) {
    const title = formatDayTitle(day, sites);
    return (
      <TimelineItem dotColor={index === 0 ? "primary" : "secondary"} isLast={index === days.length - 1}>
        <AppText role="heading" variant="overline" color="primaryText">
          {formatDayHeading(voyage, day.date)}
        </AppText>
        {title ? <AppText variant="section">{title}</AppText> : null}
        <DayCard day={day} onListSightings={setListedSightings}>
          <DiaryField
            date={day.date}
            savedText={day.diaryText}
            drafts={drafts}
            isEditing={index === editedIndex}
            onEditedDateChange={setEditedDate}
          />
        </DayCard>
      </TimelineItem>
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={days}
        keyExtractor={({ date }) => date}
        renderItem={({ item, index }) => renderDay(item, index)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ ...styles.content, ...bottomPadding }}
        ListHeaderComponent={
          days.length === 0 ? null : (
            <>
              <TotalsSection journey={journey} />
              <Button label="Export journey" icon="share-outline" variant="outlined" onPress={openExport} />
            </>
          )
        }
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={
          days.length === 0 ? null : (
            <AppText variant="caption" color="textSecondary" align="center" style={styles.footer}>
              {journey.southernmostLat === null ? "Switch on Tracking in Map to add your route." : MAP_NOTICE}
            </AppText>
          )
        }
        ListEmptyComponent={
          <EmptyState
            speciesId="wandering-albatross"
            title="Nearly time to sail"
            message={`Your first day appears here on ${formatDate(voyage.startDate)}.`}
          />
        }
        onScrollBeginDrag={() => setEditedDate(null)}
      />
      {listedSightings && (
        <SightingListModal sightings={listedSightings} onClose={() => setListedSightings(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gutter },
  header: { gap: SPACING.gutter, paddingBottom: SPACING.section },
  footer: { paddingTop: SPACING.gutter },
});

import { useMemo } from "react";
import { StyleSheet } from "react-native";

import type { JourneyDay } from "../../domain/Journey/buildJourney";
import { formatDate } from "../../domain/Time/formatTime";
import { Divider } from "../Common/Divider";
import { MapExcerpt, type ExcerptMarker } from "../Map/MapExcerpt";

interface DayMapProps {
  day: JourneyDay;
}

/** The day's track, its landings and its last position. Renders nothing for a day without a position. */
export function DayMap({ day: { date, trackDay, landings, lastPosition } }: DayMapProps) {
  const trackDays = useMemo(() => (trackDay ? [trackDay] : []), [trackDay]);
  const markers = landings.flatMap<ExcerptMarker>(({ site }) =>
    site ? [{ kind: "visitedSite", position: site }] : [],
  );
  if (lastPosition) markers.unshift({ kind: "ship", position: lastPosition });
  if (markers.length === 0) return null;

  return (
    <>
      <MapExcerpt
        label={`Map of ${formatDate(date)}`}
        trackDays={trackDays}
        markers={markers}
        style={styles.map}
      />
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 156 },
});

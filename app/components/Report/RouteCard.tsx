import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/layout";
import { MAP_NOTICE } from "../../constants/messages";
import { describeRoute, EMPTY_SECTION_TEXT } from "../../domain/Report/describeReport";
import { listVisitedSites } from "../../domain/Report/listReportRows";
import { toTrackDay } from "../../domain/Report/reportRoute";
import { useSetting } from "../../hooks/Common/useSetting";
import type { ReportModel } from "../../types/reportModel";
import { AppText } from "../Common/AppText";
import { Card } from "../Common/Card";
import { Divider } from "../Common/Divider";
import { SectionTitle } from "../Common/SectionTitle";
import { MapExcerpt, type ExcerptMarker } from "../Map/MapExcerpt";

interface RouteCardProps {
  report: ReportModel;
}

export function RouteCard({ report }: RouteCardProps) {
  const note = describeRoute(report, useSetting("units"));
  const trackDays = useMemo(() => report.route.map(toTrackDay), [report]);
  const markers = listVisitedSites(report.landings).map((position): ExcerptMarker => ({
    kind: "visitedSite",
    position,
  }));
  const hasMap = trackDays.length + markers.length > 0;

  return (
    <Card isFlush>
      <View style={styles.text}>
        <SectionTitle icon="map" title="Route" />
        {note || !hasMap ? (
          <AppText variant="secondary" color="textSecondary">
            {note || EMPTY_SECTION_TEXT}
          </AppText>
        ) : null}
      </View>
      {hasMap && (
        <>
          <Divider />
          <MapExcerpt label="Map of the route" trackDays={trackDays} markers={markers} style={styles.map} />
          <Divider />
          <AppText variant="caption" color="textSecondary" style={styles.text}>
            {MAP_NOTICE}
          </AppText>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACING.card, paddingVertical: SPACING.gap },
  map: { height: 280 },
});

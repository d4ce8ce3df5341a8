import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/layout";
import { formatDistanceValue, UNIT_SYSTEMS } from "../../domain/Geo/formatGeo";
import type { JourneyDay } from "../../domain/Journey/buildJourney";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { useSetting } from "../../hooks/Common/useSetting";
import type { Sighting } from "../../types/sighting";
import { buildCountStatistic } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { Card } from "../Common/Card";
import { Chip } from "../Common/Chip";
import { ChipButton } from "../Common/ChipButton";
import { Row } from "../Common/Row";
import { StatisticStrip } from "../Common/StatisticStrip";
import { DayMap } from "./DayMap";
import { DayPictures } from "./DayPictures";

interface DayCardProps {
  day: JourneyDay;
  /** The diary note. */
  children: ReactNode;
  onListSightings(sightings: Sighting[]): void;
}

export function DayCard({ day, children, onListSightings }: DayCardProps) {
  const navigation = useAppNavigation();
  const units = useSetting("units");
  const { distanceM, trackDay, landings, sightings } = day;
  const statistics = [
    { value: formatDistanceValue(distanceM, units), label: UNIT_SYSTEMS[units].distanceSymbol },
    buildCountStatistic(landings.length, "Landing"),
    buildCountStatistic(sightings.length, "Sighting"),
  ];

  return (
    <Card isFlush style={styles.card}>
      <DayMap day={day} />
      <View style={styles.body}>
        <StatisticStrip statistics={statistics} />
        {trackDay?.isPartlyEstimated && (
          <AppText variant="caption" color="textSecondary" align="center">
            Partly estimated: the track has a gap
          </AppText>
        )}
        {landings.length > 0 && (
          <Row isWrapping style={styles.landings}>
            {landings.map(({ id, name, site }) => {
              const chip = { label: name, icon: "footsteps", tone: "secondary" } as const;
              if (!site) return <Chip key={id} {...chip} />;
              return (
                <ChipButton
                  key={id}
                  {...chip}
                  onPress={() => navigation.navigate("LandingSiteDetail", { siteId: site.id })}
                />
              );
            })}
          </Row>
        )}
        <DayPictures day={day} onListSightings={onListSightings} />
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 10 },
  body: { gap: SPACING.gap, padding: SPACING.gap },
  landings: { columnGap: 8, rowGap: 0, marginVertical: -4 },
});

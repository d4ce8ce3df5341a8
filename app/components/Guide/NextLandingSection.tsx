import { StyleSheet, View } from "react-native";

import { RADII } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { formatLandingTime } from "../../domain/Checklist/landingChecklists";
import { getStartInstant } from "../../domain/Schedule/scheduleTiming";
import { formatDuration } from "../../domain/Time/formatTime";
import { getElapsedMs } from "../../domain/Time/instant";
import { useLandingChecklists } from "../../hooks/Checklist/useLandingChecklists";
import { useStartChecklist } from "../../hooks/Checklist/useStartChecklist";
import { useLandingSites } from "../../hooks/Sites/useLandingSites";
import { useShipTime } from "../../hooks/Voyage/useShipTime";
import type { ScheduleItem } from "../../types/schedule";
import { joinParts } from "../../utils/formatText";
import { ChecklistProgressBar } from "../Checklist/ChecklistProgressBar";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";
import { Row } from "../Common/Row";
import { MapExcerpt } from "../Map/MapExcerpt";

interface NextLandingSectionProps {
  landing: ScheduleItem;
}

export function NextLandingSection({ landing }: NextLandingSectionProps) {
  const { isOutdoor } = useTheme();
  const { utcOffsets, now, today } = useShipTime();
  const startChecklist = useStartChecklist();
  const site = useLandingSites().find(({ id }) => id === landing.landingSiteId);
  const checklist = useLandingChecklists().find(({ run }) => run.scheduleItemId === landing.id);
  const remainingMs = getElapsedMs(now, getStartInstant(landing, utcOffsets));

  return (
    <>
      <Row accessible>
        {site && !isOutdoor && <MapExcerpt markers={[{ kind: "site", position: site }]} style={styles.map} />}
        <View style={styles.text}>
          <AppText variant="overline" color="primaryText">
            {joinParts(remainingMs > 0 && "Next", formatLandingTime(landing, today))}
          </AppText>
          <AppText variant="cardTitle" numberOfLines={3}>
            {landing.title}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {joinParts(
              remainingMs > 0 ? `In ${formatDuration(remainingMs)}` : "Under way",
              landing.endTime && `last boat ${landing.endTime}`,
            )}
          </AppText>
        </View>
      </Row>
      {checklist && <ChecklistProgressBar status={checklist} />}
      <Button
        label={checklist ? "Open checklist" : "Start checklist"}
        icon="shield-checkmark"
        variant="outlined"
        onPress={() => startChecklist(landing)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { width: 76, height: 76, borderRadius: RADII.control },
  text: { flex: 1, gap: 2 },
});

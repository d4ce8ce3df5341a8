import { StyleSheet, View } from "react-native";

import { RADII } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { formatLandingTime } from "../../domain/Checklist/landingChecklists";
import { formatCountdown, formatEndTime } from "../../domain/Schedule/scheduleText";
import { useLandingChecklist } from "../../hooks/Checklist/useLandingChecklists";
import { useStartChecklist } from "../../hooks/Checklist/useStartChecklist";
import { useLandingSite } from "../../hooks/Sites/useLandingSites";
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
  const { isOutdoor, colors } = useTheme();
  const { utcOffsets, now, today } = useShipTime();
  const startChecklist = useStartChecklist();
  const site = useLandingSite(landing.landingSiteId);
  const checklist = useLandingChecklist(landing.id);

  return (
    <>
      <Row accessible>
        {site && !isOutdoor && (
          <MapExcerpt
            markers={[{ kind: "site", position: site }]}
            style={[styles.map, { borderColor: colors.border }]}
          />
        )}
        <View style={styles.text}>
          <AppText variant="overline" color="primaryText">
            {formatLandingTime(landing, today)}
          </AppText>
          <AppText variant="cardTitle" numberOfLines={3}>
            {landing.title}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {joinParts(
              landing.date <= today && formatCountdown(landing, utcOffsets, now),
              formatEndTime(landing),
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
  map: { width: 76, height: 76, borderWidth: 1, borderRadius: RADII.control },
  text: { flex: 1, gap: 2 },
});

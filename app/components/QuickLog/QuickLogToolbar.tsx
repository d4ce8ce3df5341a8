import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { SPACING, TOUCH_TARGETS } from "../../constants/layout";
import { SECOND_MS } from "../../constants/units";
import { useStores } from "../../contexts/AppContext";
import { isWithinFixAge } from "../../domain/Sightings/sightingPosition";
import { formatDuration } from "../../domain/Time/formatTime";
import { getElapsedMs } from "../../domain/Time/instant";
import { useNow } from "../../hooks/Common/useNow";
import type { LocationStatus } from "../../types/position";
import { AppText } from "../Common/AppText";
import { Chip } from "../Common/Chip";
import { Icon } from "../Common/Icon";
import { Row } from "../Common/Row";
import { Touchable } from "../Common/Touchable";

interface QuickLogToolbarProps {
  onPickSpecies(): void;
}

const NO_POSITION_TEXTS: Record<LocationStatus, string> = {
  undetermined: "No position",
  granted: "No position",
  approximate: "Precise location off",
  denied: "Location off",
  servicesOff: "Location off",
};

const MAX_LIVE_FIX_AGE_MS = 10 * SECOND_MS;

function formatFixAge(ageMs: number): string {
  return ageMs <= MAX_LIVE_FIX_AGE_MS ? "Live position" : `Position ${formatDuration(ageMs)} old`;
}

export function QuickLogToolbar({ onPickSpecies }: QuickLogToolbarProps) {
  const { latestFix, locationStatus } = useStore(useStores().position);
  const now = useNow(SECOND_MS);
  const hasFreshFix = latestFix !== null && isWithinFixAge(latestFix.recordedAt, now);
  return (
    <Row gap={6} style={styles.toolbar}>
      <Icon
        name={hasFreshFix ? "navigate" : "warning"}
        tone={hasFreshFix ? "success" : "warning"}
        size={17}
      />
      <AppText
        variant="secondary"
        color="textSecondary"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.position}
      >
        {hasFreshFix
          ? formatFixAge(getElapsedMs(latestFix.recordedAt, now))
          : NO_POSITION_TEXTS[locationStatus]}
      </AppText>
      <Touchable aria-label="Other species" haptic="light" onPress={onPickSpecies} style={styles.button}>
        <Chip label="Other species" />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { marginVertical: -SPACING.gutter },
  position: { flex: 1 },
  button: { minHeight: TOUCH_TARGETS.gloved, justifyContent: "center" },
});

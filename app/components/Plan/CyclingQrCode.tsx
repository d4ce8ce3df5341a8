import { useEffect, useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SvgXml } from "react-native-svg";

import { SPACING } from "../../constants/layout";
import { renderQrSvg } from "../../domain/Plan/renderQrSvg";
import { AppText } from "../Common/AppText";
import { Card } from "../Common/Card";
import { IconButton } from "../Common/IconButton";
import { Row } from "../Common/Row";
import { FrameIndicator } from "./FrameIndicator";

interface CyclingQrCodeProps {
  codes: readonly string[];
}

/** Long enough for a camera to focus, and far below the three flashes a second that WCAG allows. */
const FRAME_DURATION_MS = 900;
const MAX_CODE_SIZE = 480;
const CODE_MARGIN = 8;

export function CyclingQrCode({ codes }: CyclingQrCodeProps) {
  const { width } = useWindowDimensions();
  const [stepCount, setStepCount] = useState(0);
  const [isPaused, setIsPaused] = useState(codes.length === 1);
  const index = stepCount % codes.length;
  const svg = useMemo(() => renderQrSvg(codes[index] ?? ""), [codes, index]);
  const size = Math.min(MAX_CODE_SIZE, width - 2 * (SPACING.gutter + CODE_MARGIN));

  useEffect(() => {
    if (isPaused) return;
    const timer = setInterval(() => setStepCount((count) => count + 1), FRAME_DURATION_MS);
    return () => clearInterval(timer);
  }, [isPaused]);

  function showNextCode() {
    setIsPaused(true);
    setStepCount((count) => count + 1);
  }

  return (
    <Card isFlush>
      <View accessible role="img" aria-label="QR code of the day's plan" style={styles.code}>
        <SvgXml xml={svg} width={size} height={size} />
      </View>
      {codes.length > 1 && (
        <Row gap={0} style={styles.controls}>
          <View style={styles.progress}>
            <AppText isTabular variant="label">
              Code {index + 1} of {codes.length}
            </AppText>
            <FrameIndicator count={codes.length} filledNumbers={[index + 1]} />
          </View>
          <IconButton
            icon={isPaused ? "play" : "pause"}
            label={isPaused ? "Resume" : "Pause"}
            variant="disc"
            onPress={() => setIsPaused(!isPaused)}
          />
          <IconButton icon="chevron-forward" label="Next code" variant="disc" onPress={showNextCode} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { alignItems: "center", paddingVertical: CODE_MARGIN },
  controls: { paddingLeft: 24, paddingRight: SPACING.gap, paddingBottom: 10, marginTop: -CODE_MARGIN },
  progress: { flex: 1, gap: 6, marginRight: SPACING.gap },
});

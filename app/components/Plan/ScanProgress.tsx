import { View } from "react-native";

import type { PlanFrame } from "../../domain/Plan/planFrames";
import { formatDate } from "../../domain/Time/formatTime";
import { formatCount } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { Card } from "../Common/Card";
import { TextList } from "../Common/TextList";
import { FrameIndicator } from "./FrameIndicator";

interface ScanProgressProps {
  /** The frames of one plan that have been read. */
  frames: readonly PlanFrame[];
}

const INSTRUCTIONS = [
  "Point at the code on your guide's phone or on the notice board.",
  "If there are several codes, scan them all, in any order.",
];

export function ScanProgress({ frames }: ScanProgressProps) {
  const [firstFrame] = frames;
  if (!firstFrame) {
    return (
      <Card>
        <TextList isNumbered lines={INSTRUCTIONS} />
      </Card>
    );
  }

  const { count, date } = firstFrame;
  const readNumbers = frames.map(({ number }) => number);
  const missingNumbers = Array.from({ length: count }, (_, index) => index + 1).filter(
    (number) => !readNumbers.includes(number),
  );
  return (
    <Card>
      <View>
        <AppText variant="overline" color="primaryText">
          {formatDate(date, "EEEE d MMMM")}
        </AppText>
        <AppText aria-live="polite" isTabular variant="statistic">
          {frames.length} of {formatCount(count, "code")} read
        </AppText>
      </View>
      <FrameIndicator count={count} filledNumbers={readNumbers} />
      <AppText variant="secondary" color="textSecondary">
        {missingNumbers.length > 0
          ? `Still to read: ${missingNumbers.join(", ")}. On paper, it helps to cover the other codes.`
          : "That's the whole plan"}
      </AppText>
    </Card>
  );
}

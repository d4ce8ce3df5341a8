import { formatUtcOffset } from "../../domain/Time/formatTime";
import { toShipTime } from "../../domain/Time/shipTime";
import { useNow } from "../../hooks/Common/useNow";
import { MAX_OFFSET_MINUTES, MIN_OFFSET_MINUTES } from "../../types/time";
import { clamp } from "../../utils/clamp";
import { AppText } from "../Common/AppText";
import { FormField } from "../Common/FormField";
import { Stepper } from "../Common/Stepper";

interface ShipTimeFieldProps {
  offsetMinutes: number;
  onChange(offsetMinutes: number): void;
}

const STEP_MINUTES = 30;

export function ShipTimeField({ offsetMinutes, onChange }: ShipTimeFieldProps) {
  const now = useNow();

  function stepOffset(direction: number) {
    const nextOffset = (Math.round(offsetMinutes / STEP_MINUTES) + direction) * STEP_MINUTES;
    onChange(clamp(nextOffset, MIN_OFFSET_MINUTES, MAX_OFFSET_MINUTES));
  }

  return (
    <FormField
      label="Ship time"
      hint="Match the clocks on board. Your journey keeps these times after you fly home."
    >
      <Stepper valueName="ship time" onStep={stepOffset}>
        <AppText variant="statistic" align="center" isTabular>
          {toShipTime([{ effectiveAt: now, offsetMinutes }], now)}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {formatUtcOffset(offsetMinutes)}
        </AppText>
      </Stepper>
    </FormField>
  );
}

import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { TOUCH_TARGETS } from "../../constants/layout";
import { getSpecies } from "../../content/speciesCatalog";
import { COUNT_ERROR, parseSightingCount } from "../../domain/Sightings/sightingForm";
import { useAsyncAction } from "../../hooks/Common/useAsyncAction";
import { useKeypadCount } from "../../hooks/Guide/useKeypadCount";
import { formatNumber } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";
import { Row } from "../Common/Row";
import { SheetModal } from "../Common/SheetModal";
import { Keypad } from "../Guide/Keypad";
import { SpeciesThumbnail } from "../Species/SpeciesThumbnail";

interface QuickCountModalProps {
  speciesId: string;
  onLog(speciesId: string, count: number): Promise<void>;
  onClose(): void;
}

const COUNT_STEPS = [1, 10, 100];

export function QuickCountModal({ speciesId, onLog, onClose }: QuickCountModalProps) {
  const [count, setCount] = useState(0);
  const { typeDigit, deleteDigit, endTyping } = useKeypadCount(() => count, setCount);
  const isValid = parseSightingCount(String(count)) !== null;
  const hasError = !isValid && count > 0;

  function addStep(step: number) {
    endTyping();
    setCount((previousCount) => previousCount + step);
  }

  const logging = useAsyncAction(() => {
    onClose();
    return onLog(speciesId, count);
  });

  return (
    <SheetModal title={getSpecies(speciesId).commonName} hasUnsavedInput={count > 0} onClose={onClose}>
      <Row>
        <SpeciesThumbnail speciesId={speciesId} size={72} />
        <View accessible aria-live="polite" style={styles.display}>
          <AppText variant="hero" color={hasError ? "dangerText" : "text"} isTabular>
            {`× ${formatNumber(count)}`}
          </AppText>
          <AppText variant="chip" color={hasError ? "dangerText" : "textSecondary"}>
            {hasError ? COUNT_ERROR : "Add up, or type the count"}
          </AppText>
        </View>
      </Row>
      <Row gap={8}>
        {COUNT_STEPS.map((step) => (
          <Button
            key={step}
            label={`+${step}`}
            variant="outlined"
            style={styles.step}
            onPress={() => addStep(step)}
          />
        ))}
      </Row>
      <Keypad
        submitKey={{ label: "Log", isDisabled: !isValid, onPress: logging.runAction }}
        onDigit={typeDigit}
        onDelete={deleteDigit}
      />
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  display: { flex: 1, alignItems: "flex-end" },
  step: { flex: 1, minHeight: TOUCH_TARGETS.gloved },
});

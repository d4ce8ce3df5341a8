import { StyleSheet } from "react-native";

import { useServices } from "../../contexts/AppContext";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { USER_EDIT, type SightingForm } from "../../hooks/Sightings/useSightingDraft";
import { Button } from "../Common/Button";
import { Card } from "../Common/Card";
import { ChipButton } from "../Common/ChipButton";
import { ControlledTextField } from "../Common/ControlledTextField";
import { Row } from "../Common/Row";
import { NameCheckSection } from "./NameCheckSection";

interface UnknownSpeciesSectionProps {
  form: SightingForm;
}

const SUGGESTED_DESCRIPTIONS = [
  "Whale",
  "Prion",
  "Albatross",
  "Petrel",
  "Penguin",
  "Seal",
  "Skua",
  "Dolphin",
];

export function UnknownSpeciesSection({ form }: UnknownSpeciesSectionProps) {
  const navigation = useAppNavigation();
  const { speciesNameChecker } = useServices();
  return (
    <Card>
      <ControlledTextField
        control={form.control}
        name="unknownDescription"
        label="What did it look like?"
        placeholder="e.g. Small grey seabird"
      />
      <Row isWrapping style={styles.suggestions}>
        {SUGGESTED_DESCRIPTIONS.map((description) => (
          <ChipButton
            key={description}
            label={description}
            tone="neutral"
            onPress={() => form.setValue("unknownDescription", description, USER_EDIT)}
          />
        ))}
      </Row>
      <Button
        label="What did I see?"
        icon="sparkles"
        variant="outlined"
        onPress={() => navigation.navigate("Identify")}
      />
      {speciesNameChecker && <NameCheckSection form={form} checker={speciesNameChecker} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  suggestions: { rowGap: 0, columnGap: 6 },
});

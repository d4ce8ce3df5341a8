import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SPACING } from "../../constants/layout";
import { SPECIES_REGION_LABELS } from "../../constants/speciesLabels";
import { getAnswerLabels, QUESTION_TEXTS } from "../../content/identificationQuestions";
import { listQuestions } from "../../domain/Identification/questionnaire";
import type { Questionnaire } from "../../hooks/Identify/useQuestionnaire";
import { SPECIES_REGIONS, type SpeciesRegion } from "../../types/species";
import { AppText } from "../Common/AppText";
import { ChipButton } from "../Common/ChipButton";
import { OptionPills } from "../Common/OptionPills";
import { SheetModal } from "../Common/SheetModal";

interface AnswerChipsProps {
  questionnaire: Questionnaire;
  region: SpeciesRegion | undefined;
  onRegionChange(region: SpeciesRegion | undefined): void;
}

const NO_REGION_LABEL = "Anywhere";
const REGION_OPTIONS = [
  { value: undefined, label: NO_REGION_LABEL },
  ...SPECIES_REGIONS.map((region) => ({ value: region, label: SPECIES_REGION_LABELS[region] })),
];

/** The region and the answers behind the results. Each chip changes one of them. */
export function AnswerChips({
  questionnaire: { answers, dispatchAction },
  region,
  onRegionChange,
}: AnswerChipsProps) {
  const [isChoosingRegion, setIsChoosingRegion] = useState(false);
  const regionLabel = region ? SPECIES_REGION_LABELS[region] : NO_REGION_LABEL;
  const answerLabels = getAnswerLabels(answers);

  function selectRegion(selectedRegion: SpeciesRegion | undefined) {
    setIsChoosingRegion(false);
    onRegionChange(selectedRegion);
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.chips}
      >
        <ChipButton
          label={regionLabel}
          accessibleLabel={`${regionLabel}. Change region`}
          icon="location"
          tone="secondary"
          onPress={() => setIsChoosingRegion(true)}
        />
        {listQuestions(answers).map((questionId) => {
          const { topic } = QUESTION_TEXTS[questionId];
          const label = answerLabels[questionId] || `Any ${topic}`;
          return (
            <ChipButton
              key={questionId}
              label={label}
              accessibleLabel={`${label}. Change ${topic}`}
              icon="create-outline"
              tone={answerLabels[questionId] ? "primary" : "neutral"}
              onPress={() => dispatchAction({ type: "revise", questionId })}
            />
          );
        })}
      </ScrollView>
      {isChoosingRegion && (
        <SheetModal title="Where did you see it?" onClose={() => setIsChoosingRegion(false)}>
          <AppText color="textSecondary">Species that live there come first.</AppText>
          <OptionPills isWrapping options={REGION_OPTIONS} value={region} onChange={selectRegion} />
        </SheetModal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACING.gutter, marginVertical: -10 },
  chips: { gap: 6, paddingHorizontal: SPACING.gutter },
});

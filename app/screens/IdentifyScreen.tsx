import { useState } from "react";
import { QuestionPage } from "../components/Identify/QuestionPage";
import { ResultsPage } from "../components/Identify/ResultsPage";
import { IDENTIFIABLE_SPECIES } from "../content/identifiableSpecies";
import { rankSpecies } from "../domain/Identification/rankSpecies";
import { useQuestionnaire } from "../hooks/Identify/useQuestionnaire";
import { useLocality } from "../hooks/Species/useLocality";
import type { Locality } from "../types/identification";

export function IdentifyScreen() {
  const questionnaire = useQuestionnaire();
  const currentLocality = useLocality();
  const [chosenLocality, setChosenLocality] = useState<Locality | null>(null);
  const locality = chosenLocality ?? currentLocality;
  const { step, answers } = questionnaire;
  const matches = rankSpecies(IDENTIFIABLE_SPECIES, answers, locality);

  if (step !== "results") {
    return <QuestionPage key={step} questionId={step} questionnaire={questionnaire} matches={matches} />;
  }
  return (
    <ResultsPage
      questionnaire={questionnaire}
      matches={matches}
      locality={locality}
      onRegionChange={(region) => setChosenLocality(region === currentLocality.region ? null : { region })}
    />
  );
}

import { FEATURE_EXAMPLES, KIND_EXAMPLES } from "../../content/identificationExamples";
import { KIND_QUESTIONS } from "../../content/identificationQuestions";
import type { Questionnaire } from "../../hooks/Identify/useQuestionnaire";
import { SPECIES_KINDS } from "../../types/identification";
import { ColorOptions } from "./ColorOptions";
import { PictureOptions } from "./PictureOptions";
import { SizeOptions } from "./SizeOptions";

interface QuestionOptionsProps {
  questionnaire: Questionnaire;
}

const KIND_OPTIONS = SPECIES_KINDS.map((kind) => ({
  value: kind,
  label: KIND_QUESTIONS[kind].label,
  speciesId: KIND_EXAMPLES[kind],
}));

export function QuestionOptions({ questionnaire }: QuestionOptionsProps) {
  const { step, answers, submitAnswers, dispatchAction } = questionnaire;

  if (step === "colors") {
    return (
      <ColorOptions
        selectedColors={answers.colors ?? []}
        onChange={(colors) => dispatchAction({ type: "answer", answers: { colors } })}
      />
    );
  }
  if (step === "kind" || !answers.kind) {
    return (
      <PictureOptions
        options={KIND_OPTIONS}
        selectedValue={answers.kind}
        onSelect={(kind) => submitAnswers({ kind })}
      />
    );
  }
  if (step === "size") {
    return (
      <SizeOptions
        kind={answers.kind}
        selectedSize={answers.size}
        onSelect={(size) => submitAnswers({ size })}
      />
    );
  }
  const { features } = KIND_QUESTIONS[answers.kind];
  return (
    <PictureOptions
      options={features.map((option) => ({ ...option, ...FEATURE_EXAMPLES[option.value] }))}
      selectedValue={answers.feature}
      onSelect={(feature) => submitAnswers({ feature })}
    />
  );
}

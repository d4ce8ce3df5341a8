import type { IdentificationAnswers, QuestionId } from "../../types/identification";

interface QuestionnaireState {
  answers: IdentificationAnswers;
  step: QuestionId | "results";
  /** True while one answer is being changed from the results, to which Next and Back then return. */
  isRevising: boolean;
}

export type QuestionnaireAction =
  | { type: "answer"; answers: IdentificationAnswers }
  | { type: "revise"; questionId: QuestionId }
  | { type: "next" | "back" | "showResults" | "restart" };

export const QUESTION_IDS: readonly QuestionId[] = ["kind", "size", "colors", "feature"];
export const INITIAL_QUESTIONNAIRE: QuestionnaireState = { answers: {}, step: "kind", isRevising: false };

/** The size and feature options depend on the kind, so skipping the kind skips them too. */
export function listQuestions({ kind }: IdentificationAnswers): readonly QuestionId[] {
  return kind ? QUESTION_IDS : ["kind", "colors"];
}

function applyAnswers(state: QuestionnaireState, changes: IdentificationAnswers): QuestionnaireState {
  const answers = { ...state.answers, ...changes };
  if (answers.kind === state.answers.kind) return { ...state, answers };
  return { ...state, answers: { kind: answers.kind, colors: answers.colors }, isRevising: false };
}

function showResults(state: QuestionnaireState): QuestionnaireState {
  return { ...state, step: "results", isRevising: false };
}

function moveStep(state: QuestionnaireState, offset: 1 | -1): QuestionnaireState {
  if (state.isRevising || state.step === "results") return showResults(state);
  const questionIds = listQuestions(state.answers);
  const index = Math.max(0, questionIds.indexOf(state.step) + offset);
  return { ...state, step: questionIds[index] ?? "results" };
}

export function reduceQuestionnaire(
  state: QuestionnaireState,
  action: QuestionnaireAction,
): QuestionnaireState {
  switch (action.type) {
    case "answer":
      return applyAnswers(state, action.answers);
    case "revise":
      return { ...state, step: action.questionId, isRevising: true };
    case "next":
      return moveStep(state, 1);
    case "back":
      return moveStep(state, -1);
    case "showResults":
      return showResults(state);
    case "restart":
      return INITIAL_QUESTIONNAIRE;
  }
}

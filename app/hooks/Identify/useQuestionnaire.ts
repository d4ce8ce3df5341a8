import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useReducer, useRef } from "react";
import {
  INITIAL_QUESTIONNAIRE,
  reduceQuestionnaire,
  type QuestionnaireAction,
} from "../../domain/Identification/questionnaire";
import type { IdentificationAnswers } from "../../types/identification";
import { useAppNavigation } from "../Common/useAppNavigation";

/** Shows the choice before moving on, and keeps a double tap from answering the next question. */
const ADVANCE_DELAY_MS = 300;
const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

export type Questionnaire = ReturnType<typeof useQuestionnaire>;

/** Holds the answers. The back button and gesture step back, and leave from the first question or the results. */
export function useQuestionnaire() {
  const navigation = useAppNavigation();
  const [state, dispatch] = useReducer(reduceQuestionnaire, INITIAL_QUESTIONNAIRE);
  const advanceTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function dispatchAction(action: QuestionnaireAction) {
    clearTimeout(advanceTimerRef.current);
    dispatch(action);
  }

  function submitAnswers(answers: IdentificationAnswers) {
    dispatchAction({ type: "answer", answers });
    advanceTimerRef.current = setTimeout(() => dispatch({ type: "next" }), ADVANCE_DELAY_MS);
  }

  useEffect(() => () => clearTimeout(advanceTimerRef.current), []);

  const canStepBack = state.isRevising || (state.step !== "kind" && state.step !== "results");
  usePreventRemove(canStepBack, ({ data }) => {
    if (BACK_ACTION_TYPES.includes(data.action.type)) dispatchAction({ type: "back" });
    else navigation.dispatch(data.action);
  });

  return { ...state, dispatchAction, submitAnswers };
}

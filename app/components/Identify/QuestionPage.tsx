import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { QUESTION_TEXTS } from "../../content/identificationQuestions";
import { listQuestions, QUESTION_IDS } from "../../domain/Identification/questionnaire";
import type { Questionnaire } from "../../hooks/Identify/useQuestionnaire";
import type { QuestionId, SpeciesMatch } from "../../types/identification";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";
import { ProgressBar } from "../Common/ProgressBar";
import { Row } from "../Common/Row";
import { Screen } from "../Common/Screen";
import { MatchesPreview } from "./MatchesPreview";
import { QuestionOptions } from "./QuestionOptions";

interface QuestionPageProps {
  questionId: QuestionId;
  questionnaire: Questionnaire;
  matches: SpeciesMatch[];
}

export function QuestionPage({ questionId, questionnaire, matches }: QuestionPageProps) {
  const { answers, submitAnswers, dispatchAction } = questionnaire;
  const { title, hint } = QUESTION_TEXTS[questionId];
  const questionIds = questionId === "kind" ? QUESTION_IDS : listQuestions(answers);
  const questionNumber = questionIds.indexOf(questionId) + 1;
  const progressText = `Question ${questionNumber} of ${questionIds.length}`;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Screen
      title="Identify"
      subtitle={progressText}
      footer={
        <Row>
          <Button
            label="Not sure"
            variant="neutral"
            onPress={() => submitAnswers({ [questionId]: undefined })}
            style={styles.fill}
          />
          {questionId === "colors" && (
            <Button
              label="Next"
              isDisabled={!answers.colors?.length}
              onPress={() => submitAnswers({ colors: answers.colors })}
              style={styles.fill}
            />
          )}
        </Row>
      }
    >
      <View style={styles.heading}>
        <Row gap={16}>
          <View style={styles.fill}>
            <ProgressBar fraction={questionNumber / questionIds.length} label={progressText} />
          </View>
          <MatchesPreview matches={matches} onPress={() => dispatchAction({ type: "showResults" })} />
        </Row>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {hint}
        </AppText>
      </View>
      <QuestionOptions questionnaire={questionnaire} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: { gap: 2, marginTop: -10 },
});

import { useState } from "react";

import { getAnswerLabels } from "../../content/identificationQuestions";
import type { Questionnaire } from "../../hooks/Identify/useQuestionnaire";
import { useOpenSightingForm } from "../../hooks/Sightings/useOpenSightingForm";
import type { Locality, SpeciesMatch } from "../../types/identification";
import type { SpeciesRegion } from "../../types/species";
import { joinParts } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { Banner } from "../Common/Banner";
import { Button } from "../Common/Button";
import { Card } from "../Common/Card";
import { Screen } from "../Common/Screen";
import { SectionTitle } from "../Common/SectionTitle";
import { AnswerChips } from "./AnswerChips";
import { MatchCard } from "./MatchCard";

interface ResultsPageProps {
  questionnaire: Questionnaire;
  matches: SpeciesMatch[];
  locality: Locality;
  onRegionChange(region: SpeciesRegion | undefined): void;
}

const PAGE_SIZE = 5;

export function ResultsPage({ questionnaire, matches, locality, onRegionChange }: ResultsPageProps) {
  const openSightingForm = useOpenSightingForm();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hasExactMatch = matches.some(({ mismatches }) => mismatches.length === 0);
  const description = joinParts(...Object.values(getAnswerLabels(questionnaire.answers)));

  return (
    <Screen title="Matches" subtitle="Most likely first">
      <AnswerChips questionnaire={questionnaire} region={locality.region} onRegionChange={onRegionChange} />
      {!hasExactMatch && (
        <Banner
          title="Nothing fits every answer"
          message="These come closest. Tap an answer above to change it."
        />
      )}
      {matches.slice(0, visibleCount).map((match, index) => (
        <MatchCard
          key={match.species.id}
          match={match}
          locality={locality}
          isBest={index === 0 && hasExactMatch}
        />
      ))}
      {visibleCount < matches.length && (
        <Button
          label="Show more"
          variant="neutral"
          icon="chevron-down"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      <Card>
        <SectionTitle icon="help-circle" title="None of these?" />
        <AppText color="textSecondary">
          Log it with a description and a photo, then ask a guide. You can add the name later.
        </AppText>
        <Button
          label="Log as unknown"
          variant="outlined"
          onPress={() => openSightingForm(undefined, description)}
        />
        <Button
          label="Start again"
          variant="neutral"
          icon="refresh"
          onPress={() => questionnaire.dispatchAction({ type: "restart" })}
        />
      </Card>
    </Screen>
  );
}

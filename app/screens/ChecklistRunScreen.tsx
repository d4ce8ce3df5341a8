import { ChecksSection } from "../components/Checklist/ChecksSection";
import { CompletionButton } from "../components/Checklist/CompletionButton";
import { RunOptionsSection } from "../components/Checklist/RunOptionsSection";
import { RunStateBanner } from "../components/Checklist/RunStateBanner";
import { Button } from "../components/Common/Button";
import { EmptyState } from "../components/Common/EmptyState";
import { Screen } from "../components/Common/Screen";
import { HeadcountSection } from "../components/Headcount/HeadcountSection";
import { formatLandingTime } from "../domain/Checklist/landingChecklists";
import { useLandingChecklist } from "../hooks/Checklist/useLandingChecklists";
import { useShipTime } from "../hooks/Voyage/useShipTime";
import type { ScreenProps } from "../types/navigation";
import { joinParts } from "../utils/formatText";

export function ChecklistRunScreen({ route, navigation }: ScreenProps<"ChecklistRun">) {
  const { today } = useShipTime();
  const checklist = useLandingChecklist(route.params.runId);

  if (!checklist) {
    return (
      <Screen title="Checklist">
        <EmptyState
          speciesId="adelie-penguin"
          title="Checklist deleted"
          message="You can start a new one from its landing."
        >
          <Button label="Go back" onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      // Remounting resets the scroll position, which brings the completion banner into view.
      key={checklist.run.state}
      title="Checklist"
      subtitle={joinParts(checklist.name, formatLandingTime(checklist.landing, today))}
      footer={<CompletionButton status={checklist} />}
    >
      <RunStateBanner checklist={checklist} />
      <HeadcountSection checklist={checklist} />
      <ChecksSection status={checklist} />
      <RunOptionsSection checklist={checklist} />
    </Screen>
  );
}

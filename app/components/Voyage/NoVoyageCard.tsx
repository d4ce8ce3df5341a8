import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { Button } from "../Common/Button";
import { EmptyState } from "../Common/EmptyState";

interface NoVoyageCardProps {
  speciesId?: string;
  title?: string;
  message?: string;
}

const GUIDE_MESSAGE =
  "Sightings, landings and checklists belong to a voyage. Start one, or import the team's file with Sync.";

/** The empty state of a screen that needs a voyage. The default text suits the guide's screens. */
export function NoVoyageCard({
  speciesId = "snow-petrel",
  title = "No voyage yet",
  message = GUIDE_MESSAGE,
}: NoVoyageCardProps) {
  const navigation = useAppNavigation();

  return (
    <EmptyState speciesId={speciesId} title={title} message={message}>
      <Button label="Start a voyage" icon="boat" onPress={() => navigation.navigate("VoyageSetup")} />
    </EmptyState>
  );
}

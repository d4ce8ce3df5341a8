import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { Button } from "../Common/Button";
import { EmptyState } from "../Common/EmptyState";

export function NoVoyageToExport() {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      speciesId="snow-petrel"
      title="Nothing to export yet"
      message="Start a voyage, or import your guide's file to join theirs."
    >
      <Button label="Start a voyage" icon="boat" onPress={() => navigation.navigate("VoyageSetup")} />
    </EmptyState>
  );
}

import { useAppNavigation } from "../Common/useAppNavigation";
import { useActiveVoyage } from "../Voyage/useActiveVoyage";

/** Returns the action of "Log sighting". It leads through Voyage Setup, or back to a form that is already open. */
export function useOpenSightingForm(): (speciesId?: string, unknownDescription?: string) => void {
  const navigation = useAppNavigation();
  const voyage = useActiveVoyage();

  return (speciesId, unknownDescription) => {
    if (voyage)
      navigation.navigate("SightingForm", { speciesId, unknownDescription }, { pop: true, merge: true });
    else navigation.navigate("VoyageSetup", { nextSighting: { speciesId, unknownDescription } });
  };
}

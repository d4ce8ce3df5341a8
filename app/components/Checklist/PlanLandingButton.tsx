import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { Button } from "../Common/Button";

export function PlanLandingButton() {
  const navigation = useAppNavigation();
  return (
    <Button
      label="Plan a landing"
      icon="calendar"
      variant="outlined"
      onPress={() => navigation.navigate("Schedule")}
    />
  );
}

import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Routes Android's back button to `onBack` while the component is mounted. The latest mounted one wins. */
export function useBackButton(onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

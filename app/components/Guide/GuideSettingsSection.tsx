import { useState } from "react";

import { useStores } from "../../contexts/AppContext";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { useSetting } from "../../hooks/Common/useSetting";
import { useBiometricSetting } from "../../hooks/Guide/useBiometricSetting";
import { ListCard } from "../Common/ListCard";
import { ListRow } from "../Common/ListRow";
import { SectionTitle } from "../Common/SectionTitle";
import { GuideNameModal } from "./GuideNameModal";

export function GuideSettingsSection() {
  const navigation = useAppNavigation();
  const { guide } = useStores();
  const guideName = useSetting("guideName");
  const biometrics = useBiometricSetting();
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <>
      <SectionTitle icon="key" title="On this phone" />
      <ListCard>
        <ListRow
          icon="person"
          title="Your name"
          subtitle={guideName || "Add it to your ticks and sightings"}
          onPress={() => setIsEditingName(true)}
        />
        {biometrics.isAvailable && (
          <ListRow
            icon="finger-print"
            tone="success"
            title="Biometric unlock"
            subtitle="Face or fingerprint"
            isOn={biometrics.isEnabled}
            onPress={biometrics.toggleSetting}
          />
        )}
        <ListRow
          icon="keypad"
          tone="secondary"
          title="Change PIN"
          onPress={() => navigation.navigate("ChangePin")}
        />
        <ListRow
          icon="lock-closed"
          tone="neutral"
          title="Lock"
          subtitle="Before you hand the phone over"
          onPress={guide.lockGuideMode}
        />
      </ListCard>
      {isEditingName && <GuideNameModal onClose={() => setIsEditingName(false)} />}
    </>
  );
}

import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import appConfig from "../../app.json";
import appIcon from "../../assets/images/icon.png";
import { AppText } from "../components/Common/AppText";
import { Card } from "../components/Common/Card";
import { DisclosureCard } from "../components/Common/DisclosureCard";
import { Screen } from "../components/Common/Screen";
import { TextList } from "../components/Common/TextList";
import { RADII } from "../constants/layout";
import { CONTENT_NOTICES, CREDITS, PRIVACY_NOTICES } from "../content/credits";

export function AboutScreen() {
  return (
    <Screen title="About" subtitle={`Version ${appConfig.expo.version}`}>
      <Card style={styles.identity}>
        <Image source={appIcon} style={styles.icon} />
        <AppText variant="title">Iceblink</AppText>
        <AppText color="textSecondary" align="center">
          Named after the glare that distant ice casts on the clouds, which told early sailors what lay beyond
          the horizon.
        </AppText>
      </Card>
      <DisclosureCard icon="lock-closed" title="Your data">
        <TextList lines={PRIVACY_NOTICES} />
      </DisclosureCard>
      <DisclosureCard icon="book" title="About the field guide">
        <TextList lines={CONTENT_NOTICES} />
      </DisclosureCard>
      <DisclosureCard icon="ribbon" title="Credits">
        {CREDITS.map(({ subject, source }) => (
          <View key={subject}>
            <AppText variant="label">{subject}</AppText>
            <AppText variant="secondary" color="textSecondary">
              {source}
            </AppText>
          </View>
        ))}
      </DisclosureCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: 8, paddingVertical: 24 },
  icon: { width: 88, height: 88, borderRadius: RADII.pill },
});

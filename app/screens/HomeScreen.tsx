import { ScrollView, StyleSheet, View } from "react-native";

import { Button } from "../components/Common/Button";
import { EntryAnimation } from "../components/Common/EntryAnimation";
import { HeroSection } from "../components/Home/HeroSection";
import { HomeHeader } from "../components/Home/HomeHeader";
import { LikelyHereSection } from "../components/Home/LikelyHereSection";
import { NextTodaySection } from "../components/Home/NextTodaySection";
import { OnBoardSection } from "../components/Home/OnBoardSection";
import { PositionCard } from "../components/Home/PositionCard";
import { RecoveryBanner } from "../components/Home/RecoveryBanner";
import { ShipTimePrompt } from "../components/Home/ShipTimePrompt";
import { TilesSection } from "../components/Home/TilesSection";
import { TrackingPrompt } from "../components/Home/TrackingPrompt";
import { VoyageHeroSection } from "../components/Home/VoyageHeroSection";
import { RADII, SPACING } from "../constants/layout";
import { useBottomPadding } from "../hooks/Common/useBottomPadding";
import { useActiveVoyage } from "../hooks/Voyage/useActiveVoyage";
import type { ScreenProps } from "../types/navigation";

export function HomeScreen({ navigation }: ScreenProps<"Home">) {
  const voyage = useActiveVoyage();
  const bottomPadding = useBottomPadding();

  return (
    <View style={styles.screen}>
      <HomeHeader />
      <ScrollView contentContainerStyle={bottomPadding} bounces={false}>
        {voyage ? (
          <VoyageHeroSection voyage={voyage} />
        ) : (
          <HeroSection
            title="The ice is waiting"
            subtitle="Follow the ship, name the wildlife and keep your journey. No signal needed."
          >
            <Button
              label="Start a voyage"
              icon="boat"
              onPress={() => navigation.navigate("VoyageSetup")}
              style={styles.heroButton}
            />
          </HeroSection>
        )}
        <EntryAnimation style={styles.content}>
          <RecoveryBanner />
          {voyage && (
            <>
              <PositionCard />
              <TrackingPrompt voyage={voyage} />
              <ShipTimePrompt voyage={voyage} />
              <NextTodaySection voyage={voyage} />
            </>
          )}
          <TilesSection />
          <LikelyHereSection />
          <OnBoardSection />
        </EntryAnimation>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  heroButton: { borderRadius: RADII.round },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter },
});

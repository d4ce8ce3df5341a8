import { LinearGradient } from "expo-linear-gradient";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Screen } from "../components/Common/Screen";
import { formatPageCaption } from "../components/Gallery/formatPageCaption";
import { ImagePager } from "../components/Gallery/ImagePager";
import { Photo } from "../components/Gallery/Photo";
import { PinchZoomView } from "../components/Gallery/PinchZoomView";
import { useTheme } from "../contexts/ThemeContext";
import { useGalleryImages } from "../hooks/Gallery/useGalleryImages";
import type { ScreenProps } from "../types/navigation";

export function GalleryScreen({ route }: ScreenProps<"Gallery">) {
  const { speciesBackground, gradients } = useTheme();
  const images = useGalleryImages(route.params);
  const [pageIndex, setPageIndex] = useState(route.params.initialIndex);

  return (
    <Screen title="Gallery" subtitle={formatPageCaption(images, pageIndex)} isScrolling={false}>
      <ImagePager
        images={images}
        initialIndex={route.params.initialIndex}
        onIndexChange={setPageIndex}
        renderImage={({ source, isIllustration }) => (
          <LinearGradient colors={isIllustration ? speciesBackground : gradients.navy} style={styles.page}>
            <PinchZoomView>
              <Photo source={source} contentFit="contain" style={styles.page} />
            </PinchZoomView>
          </LinearGradient>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: "hidden" },
});

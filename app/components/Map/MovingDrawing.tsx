import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import { getDrawingTransform } from "../../domain/Map/camera";
import { addOverscan, OVERSCAN } from "../../domain/Map/projection";
import type { Camera, Viewport } from "../../types/map";
import type { TrackDay } from "../../types/track";
import { MapDrawing } from "./MapDrawing";

interface MovingDrawingProps {
  viewport: Viewport;
  liveCamera: SharedValue<Camera>;
  trackDays: readonly TrackDay[];
}

/**
 * A drawing of `viewport` that follows `liveCamera`. Key it by its camera: a new drawing then mounts together
 * with its transform, whereas an updated one would show for a frame under the old transform.
 */
export function MovingDrawing({ viewport, liveCamera, trackDays }: MovingDrawingProps) {
  const alignment = useAnimatedStyle(() => {
    const { translateX, translateY, scaleX, scaleY } = getDrawingTransform(viewport, liveCamera.get());
    return { transform: [{ translateX }, { translateY }, { scaleX }, { scaleY }] };
  });

  return (
    <Animated.View style={[styles.drawing, alignment]}>
      <MapDrawing {...addOverscan(viewport)} trackDays={trackDays} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: "absolute", top: -OVERSCAN, left: -OVERSCAN, pointerEvents: "none" },
});

import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import { projectPosition } from "../../domain/Map/projection";
import type { Camera, Rectangle, Size } from "../../types/map";
import type { Coordinates } from "../../types/position";

interface MapAnchorProps {
  liveCamera: SharedValue<Camera>;
  mapSize: Size;
  /** Without `lat` the anchor stays on the top edge, and without `lon` on the left edge. */
  position: Partial<Coordinates>;
  /** The children's frame, relative to the projected position. */
  box: Rectangle;
  children: ReactNode;
}

/** Holds its children at a map position, at a constant size, without rendering during a gesture. */
export function MapAnchor({ liveCamera, mapSize, position, box, children }: MapAnchorProps) {
  const { width, height } = mapSize;
  const { lat, lon } = position;
  const translation = useAnimatedStyle(() => {
    const { x, y } = projectPosition(
      { ...liveCamera.get(), width, height },
      { lat: lat ?? 0, lon: lon ?? 0 },
    );
    return {
      transform: [{ translateX: lon === undefined ? 0 : x }, { translateY: lat === undefined ? 0 : y }],
    };
  });
  const frame = { left: box.x, top: box.y, width: box.width, height: box.height };

  return <Animated.View style={[styles.anchor, frame, translation]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  anchor: { position: "absolute", alignItems: "center", justifyContent: "center", pointerEvents: "box-none" },
});

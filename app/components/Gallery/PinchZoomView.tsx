import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

interface PinchZoomViewProps {
  children: ReactNode;
}

const MAX_SCALE = 5;

/** Magnifies its children around the fingers for the duration of a pinch. */
export function PinchZoomView({ children }: PinchZoomViewProps) {
  const startFocus = useSharedValue({ x: 0, y: 0 });
  const scale = useSharedValue(1);
  const translateX = useSharedValue(0);
  const translateY = useSharedValue(0);

  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => startFocus.set({ x: focalX, y: focalY }))
    .onUpdate((event) => {
      if (event.numberOfPointers < 2) return;
      scale.set(clamp(event.scale, 1, MAX_SCALE));
      translateX.set(event.focalX - startFocus.get().x * scale.get());
      translateY.set(event.focalY - startFocus.get().y * scale.get());
    })
    .onFinalize(() => {
      scale.set(withTiming(1));
      translateX.set(withTiming(0));
      translateY.set(withTiming(0));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translateX.get() }, { translateY: translateY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={pinch} touchAction="pan-x">
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flex: 1, transformOrigin: "left top" },
});

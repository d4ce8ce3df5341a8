import { useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useReducedMotion, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { hasLeftDrawing, panCamera, zoomCamera } from "../../domain/Map/camera";
import type { Camera, Size } from "../../types/map";
import type { MapCamera } from "./useMapCamera";

/** A released pan travels as far as its last velocity would take it in this time. */
const INERTIA_SECONDS = 0.11;
const MAX_TAP_DISTANCE = 24;

/** Pan, pinch and double-tap, on the UI thread. `onGestureStart` must keep its identity. */
export function useMapGesture(camera: MapCamera, size: Size, onGestureStart: () => void) {
  const { liveCamera, targetCamera, setDrawnCamera, animateCamera } = camera;
  const inertiaSeconds = useReducedMotion() ? 0 : INERTIA_SECONDS;
  const lastRedrawCamera = useSharedValue(camera.drawnCamera);

  return useMemo(() => {
    const startMovement = () => {
      "worklet";
      lastRedrawCamera.set(liveCamera.get());
      scheduleOnRN(onGestureStart);
    };

    const moveCamera = (nextCamera: Camera) => {
      "worklet";
      liveCamera.set(nextCamera);
      targetCamera.set(nextCamera);
      if (!hasLeftDrawing({ ...lastRedrawCamera.get(), ...size }, nextCamera)) return;
      lastRedrawCamera.set(nextCamera);
      scheduleOnRN(setDrawnCamera, nextCamera);
    };

    const pan = Gesture.Pan()
      .withTestId("map-pan")
      .averageTouches(true)
      .onStart(startMovement)
      .onChange(({ changeX, changeY }) => moveCamera(panCamera(liveCamera.get(), { x: changeX, y: changeY })))
      .onEnd(({ velocityX, velocityY }) =>
        animateCamera(
          panCamera(liveCamera.get(), { x: velocityX * inertiaSeconds, y: velocityY * inertiaSeconds }),
        ),
      );

    const pinch = Gesture.Pinch()
      .withTestId("map-pinch")
      .onStart(startMovement)
      .onChange(({ scaleChange, focalX, focalY }) =>
        moveCamera(zoomCamera(liveCamera.get(), size, Math.log2(scaleChange), { x: focalX, y: focalY })),
      )
      .onEnd(() => scheduleOnRN(setDrawnCamera, liveCamera.get()));

    const doubleTap = Gesture.Tap()
      .withTestId("map-double-tap")
      .numberOfTaps(2)
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(({ x, y }) => {
        startMovement();
        animateCamera(zoomCamera(targetCamera.get(), size, 1, { x, y }));
      });

    return Gesture.Simultaneous(pan, pinch, doubleTap);
  }, [
    liveCamera,
    targetCamera,
    lastRedrawCamera,
    setDrawnCamera,
    animateCamera,
    size,
    inertiaSeconds,
    onGestureStart,
  ]);
}

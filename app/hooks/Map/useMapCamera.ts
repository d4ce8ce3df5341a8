import { useCallback, useState } from "react";
import { Easing, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { unwrapLongitude } from "../../domain/Map/bounds";
import type { Camera } from "../../types/map";

const CAMERA_ANIMATION = { duration: 320, easing: Easing.out(Easing.cubic) };

export type MapCamera = ReturnType<typeof useMapCamera>;

/**
 * `liveCamera` changes every frame on the UI thread and moves what is already drawn. `drawnCamera` is React
 * state, and catches up when a movement ends.
 */
export function useMapCamera(getInitialCamera: () => Camera) {
  const [drawnCamera, setDrawnCamera] = useState(getInitialCamera);
  const liveCamera = useSharedValue(drawnCamera);
  /** Where `liveCamera` is heading, so that quick repeated zooms add up. */
  const targetCamera = useSharedValue(drawnCamera);

  const animateCamera = useCallback(
    (camera: Camera) => {
      "worklet";
      const { lon, zoom } = liveCamera.get();
      const target = { lat: camera.lat, lon: unwrapLongitude(camera.lon, lon), zoom: camera.zoom };
      targetCamera.set(target);
      // A wider view is drawn first, because the current drawing would not cover it.
      const isZoomingOut = target.zoom < zoom;
      if (isZoomingOut) scheduleOnRN(setDrawnCamera, target);
      liveCamera.set(
        withTiming(target, CAMERA_ANIMATION, (isFinished) => {
          if (isFinished && !isZoomingOut) scheduleOnRN(setDrawnCamera, target);
        }),
      );
    },
    [liveCamera, targetCamera],
  );

  return { liveCamera, targetCamera, drawnCamera, setDrawnCamera, animateCamera };
}

import { useCallback, useMemo, useState } from "react";

import { useStores } from "../../contexts/AppContext";
import { centerCamera, fitCamera, zoomCamera } from "../../domain/Map/camera";
import type { Size } from "../../types/map";
import type { Coordinates } from "../../types/position";
import { useSetting } from "../Common/useSetting";
import { useMapCamera } from "./useMapCamera";
import { useMapGesture } from "./useMapGesture";

export const SHIP_VIEW_WIDTH_KM = 140;
const SELECTION_VIEW_WIDTH_KM = 30;
/** Leaves room for a pin at the top and the controls at the right. */
const MARGINS = { top: 72, right: 96, bottom: 12, left: 44 };

interface MapViewportOptions {
  size: Size;
  /** The height of the cards that cover the bottom of the map. */
  panelHeight: number;
  /** The map opens on this position if there is one; else on the ship while tracking; else on the voyage. */
  selectedPosition?: Coordinates;
  getVoyagePositions(): readonly Coordinates[];
}

/** The map's camera, its gestures, and the movements that its buttons start. */
export function useMapViewport({
  size,
  panelHeight,
  selectedPosition,
  getVoyagePositions,
}: MapViewportOptions) {
  const { position } = useStores();
  const trackingEnabled = useSetting("trackingEnabled");
  /** Null until the user moves the map or asks to follow: until then it follows while Tracking is on. */
  const [followChoice, setFollowChoice] = useState(selectedPosition ? false : null);
  const isFollowing = followChoice ?? trackingEnabled;
  const stopFollowing = useCallback(() => setFollowChoice(false), []);
  const padding = useMemo(() => ({ ...MARGINS, bottom: MARGINS.bottom + panelHeight }), [panelHeight]);

  const fitPositions = (positions: readonly Coordinates[], minWidthKm = SELECTION_VIEW_WIDTH_KM) =>
    fitCamera(positions, size, { padding, minWidthKm });

  const camera = useMapCamera(() => {
    const { latestFix } = position.getState();
    if (isFollowing && latestFix) return fitPositions([latestFix], SHIP_VIEW_WIDTH_KM);
    return fitPositions(selectedPosition ? [selectedPosition] : getVoyagePositions());
  });
  const { drawnCamera, targetCamera, animateCamera } = camera;

  return {
    camera,
    padding,
    isFollowing,
    viewport: useMemo(() => ({ ...drawnCamera, ...size }), [drawnCamera, size]),
    gesture: useMapGesture(camera, size, stopFollowing),
    toggleFollowing: () => setFollowChoice(!isFollowing),

    fitVoyage() {
      stopFollowing();
      animateCamera(fitPositions(getVoyagePositions()));
    },

    centerPosition(center: Coordinates, zoom: number) {
      stopFollowing();
      animateCamera(centerCamera(center, zoom, padding));
    },

    changeZoom(zoomChange: number) {
      const focus = {
        x: (size.width + padding.left - padding.right) / 2,
        y: (size.height + padding.top - padding.bottom) / 2,
      };
      animateCamera(zoomCamera(targetCamera.get(), size, zoomChange, focus));
    },
  };
}

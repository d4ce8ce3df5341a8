import { useEffect, useRef } from "react";

import { centerCamera, fitCamera } from "../../domain/Map/camera";
import { projectPosition } from "../../domain/Map/projection";
import type { MapCamera } from "../../hooks/Map/useMapCamera";
import { SHIP_VIEW_WIDTH_KM } from "../../hooks/Map/useMapViewport";
import { useLastKnownFix, usePositionWatch } from "../../hooks/Tracking/usePosition";
import type { Padding, Size } from "../../types/map";

interface ShipFollowerProps {
  camera: MapCamera;
  mapSize: Size;
  padding: Padding;
}

/** The ship may drift this many pixels from the centre before the map is drawn again. */
const MAX_DRIFT = 16;

/** Keeps the ship in the middle of the map while it is mounted, also with Tracking off. */
export function ShipFollower({
  camera: { targetCamera, animateCamera },
  mapSize,
  padding,
}: ShipFollowerProps) {
  const fix = useLastKnownFix();
  const hasCenteredRef = useRef(false);
  usePositionWatch();

  useEffect(() => {
    if (!fix) return;
    const current = targetCamera.get();
    const shipZoom = fitCamera([fix], mapSize, { padding, minWidthKm: SHIP_VIEW_WIDTH_KM }).zoom;
    const zoom = hasCenteredRef.current ? current.zoom : Math.max(current.zoom, shipZoom);
    const centered = centerCamera(fix, zoom, padding);
    const drift = projectPosition({ ...current, width: 0, height: 0 }, centered);
    hasCenteredRef.current = true;
    if (zoom !== current.zoom || Math.hypot(drift.x, drift.y) > MAX_DRIFT) animateCamera(centered);
  }, [fix, mapSize, padding, targetCamera, animateCamera]);

  return null;
}

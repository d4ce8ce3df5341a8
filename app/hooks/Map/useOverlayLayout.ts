import { useDeferredValue, useMemo } from "react";

import { useTheme } from "../../contexts/ThemeContext";
import { createSquare } from "../../domain/Map/boxes";
import { createPinIndex } from "../../domain/Map/createPinIndex";
import { layOutOverlays } from "../../domain/Map/layOutOverlays";
import { LABEL_FONT_SIZE } from "../../domain/Map/layOutSites";
import { projectPosition } from "../../domain/Map/projection";
import { getEndPosition } from "../../domain/Track/buildTrack";
import type { MapLayerVisibility, Rectangle, Viewport } from "../../types/map";
import type { MapContent } from "./useMapContent";

const SHIP_SIZE = 30;
const EMPTY_PIN_INDEX = createPinIndex([]);

/** Places pins and labels. Labels avoid the ship and `coveredBoxes`, the frames of the controls and cards. */
export function useOverlayLayout(
  viewport: Viewport,
  { sightings, sites, trackDays }: MapContent,
  visibility: MapLayerVisibility,
  coveredBoxes: Record<string, Rectangle>,
) {
  const fontSize = LABEL_FONT_SIZE * useTheme().textScale;
  // Clustering thousands of sightings is slow, so the map first appears without pins.
  const deferredSightings = useDeferredValue(sightings, []);
  const pinIndex = useMemo(() => createPinIndex(deferredSightings), [deferredSightings]);

  const layout = useMemo(() => {
    const obstacles = Object.values(coveredBoxes);
    const shipPosition = getEndPosition(trackDays);
    if (shipPosition) obstacles.push(createSquare(projectPosition(viewport, shipPosition), SHIP_SIZE));
    return layOutOverlays(viewport, {
      sites: visibility.sites ? sites : [],
      pinIndex: visibility.sightings ? pinIndex : EMPTY_PIN_INDEX,
      fontSize,
      obstacles,
    });
  }, [viewport, sites, trackDays, pinIndex, visibility, coveredBoxes, fontSize]);

  return { layout, pinIndex };
}

import { useMemo } from "react";

import { useTheme } from "../../contexts/ThemeContext";
import { createSquare } from "../../domain/Map/boxes";
import { createPinIndex } from "../../domain/Map/createPinIndex";
import { layOutOverlays } from "../../domain/Map/layOutOverlays";
import { LABEL_FONT_SIZE } from "../../domain/Map/layOutSites";
import { projectPosition } from "../../domain/Map/projection";
import { getEndPosition } from "../../domain/Track/buildTrack";
import type { MapLayerVisibility, Size, Viewport } from "../../types/map";
import type { MapContent } from "./useMapContent";

const SHIP_SIZE = 30;
const EMPTY_PIN_INDEX = createPinIndex([]);

interface OverlayOptions {
  visibility: MapLayerVisibility;
  /** The height of the cards at the bottom. */
  panelHeight: number;
  /** The size of the buttons at the top right. */
  controlsSize: Size | null;
}

/** Places pins and labels. Labels avoid the ship, the controls and the cards. */
export function useOverlayLayout(
  viewport: Viewport,
  { sightings, sites, trackDays }: MapContent,
  { visibility, panelHeight, controlsSize }: OverlayOptions,
) {
  const fontSize = LABEL_FONT_SIZE * useTheme().textScale;
  const pinIndex = useMemo(() => createPinIndex(sightings), [sightings]);

  const layout = useMemo(() => {
    const { width, height } = viewport;
    const obstacles = [{ x: 0, y: height - panelHeight, width, height: panelHeight }];
    if (controlsSize) obstacles.push({ x: width - controlsSize.width, y: 0, ...controlsSize });
    const shipPosition = getEndPosition(trackDays);
    if (shipPosition) obstacles.push(createSquare(projectPosition(viewport, shipPosition), SHIP_SIZE));
    return layOutOverlays(viewport, {
      sites: visibility.sites ? sites : [],
      pinIndex: visibility.sightings ? pinIndex : EMPTY_PIN_INDEX,
      fontSize,
      obstacles,
    });
  }, [viewport, sites, trackDays, pinIndex, visibility, panelHeight, controlsSize, fontSize]);

  return { layout, pinIndex };
}

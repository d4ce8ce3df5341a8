/**
 * One level of detail of the coastline, cut into tiles. Columns count east from 180°W and rows north from the
 * South Pole; a tile's id is `row * columnCount + column`.
 */
export interface CoastlineLevel {
  /** The widest viewport for which the level is meant. */
  maxViewportWidthKm: number;
  /** The level has no data north of this latitude. */
  northLimit: number;
  tileWidthDeg: number;
  tileHeightDeg: number;
  /** Tile coordinates are integers from 0 (west, south) to `tileExtent` (east, north). */
  tileExtent: number;
  /** The first and last id of each run of tiles that are entirely land. */
  landTileRanges: number[][];
  /**
   * Tiles that have a coast, by id. A value is the JSON text of the land rings, each `[x, y, dx, dy, ...]`.
   * It is text so that a tile costs nothing until it is first drawn.
   */
  coastTiles: Record<string, string>;
}

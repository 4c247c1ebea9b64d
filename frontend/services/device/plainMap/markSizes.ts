/** In points. Shared, so that the plain map and the Mapbox map draw the same marks. */
export const MARK_SIZES = {
  pathWidth: 5,
  pathOutlineWidth: 9,
  routeWidth: 4,
  startRadius: 5.5,
  positionRadius: 7,
  positionHaloRadius: 24,
  ringWidth: 3,
};

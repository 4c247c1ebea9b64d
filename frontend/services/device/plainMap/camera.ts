/** What a map should show, whichever library draws it. */
import type { MapPadding, MapViewProps } from '../map';
import { fitViewport, type Size, type Viewport } from './viewport';

const FOLLOW_ZOOM = 14;
const MAX_FIT_ZOOM = 15;
/** Keeps markers and pins whole at the edge of the visible area. */
const FIT_MARGIN = 28;
const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

/** Returns null while the map has nothing to show. */
export function calculateViewport(
  { camera, padding = NO_PADDING, path = [], route = [], pins = [], userPosition }: MapViewProps,
  size: Size,
): Viewport | null {
  const [first, ...others] = [...path.flat(), ...route, ...pins];
  if (userPosition && (camera === 'follow' || !first)) {
    return fitViewport([userPosition], size, padding, FOLLOW_ZOOM);
  }
  if (!first) return null;

  // A route can be far from the user, and must not shrink to a dot because of that.
  if (userPosition && pins.length > 0) others.push(userPosition);
  const paddingWithMargin = {
    top: padding.top + FIT_MARGIN,
    right: padding.right + FIT_MARGIN,
    bottom: padding.bottom + FIT_MARGIN,
    left: padding.left + FIT_MARGIN,
  };
  return fitViewport([first, ...others], size, paddingWithMargin, MAX_FIT_ZOOM);
}

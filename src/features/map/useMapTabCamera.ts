import { useState } from 'react';

import type { Coordinate } from '@/shared/geo/coordinate';
import type { MapCamera, MapPin } from '@/shared/map/map-types';

export const LOCATED_ZOOM = 14.8;
/** A bus stop needs the closest view, to tell it from the stop across the road. */
const SELECTED_ZOOMS = { bus: 16.5, station: 15, parkride: 15, car: 16 };

/**
 * The camera starts on `position`, then stays on the last selected pin, also after its sheet closes.
 * `releaseCamera` leaves the map where the traveller puts it, so that a late fix cannot move it.
 */
export function useMapTabCamera(position: Coordinate | undefined, selectedPin: MapPin | undefined) {
  const [target, setTarget] = useState<'position' | 'none' | MapPin>('position');
  const [previousPinId, setPreviousPinId] = useState<string>();
  if (selectedPin?.id !== previousPinId) {
    setPreviousPinId(selectedPin?.id);
    if (selectedPin) setTarget(selectedPin);
  }

  let camera: MapCamera | undefined;
  if (typeof target === 'object') camera = { center: target, minZoom: SELECTED_ZOOMS[target.kind] };
  else if (target === 'position' && position) camera = { center: position, zoom: LOCATED_ZOOM };

  return { camera, releaseCamera: () => setTarget('none') };
}

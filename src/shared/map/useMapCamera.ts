import { useMemo, useState } from 'react';

import { DISTRICT_ZOOM, computeViewport, getCameraLimits, getVisibleCenter, type MapFrame } from './camera';
import type { MapAdapterProps, MapCamera, MapViewport } from './map-types';
import type { RegionBundle } from './region-bundle';

const MOVE_DURATION_MS = 500;
const ZOOM_DURATION_MS = 220;

interface MapCameraOptions {
  region: RegionBundle;
  camera: MapCamera | undefined;
  frame: MapFrame;
  isMotionReduced: boolean;
}

/** Turns a screen's camera, and the zoom buttons, into moves for the adapter. */
export function useMapCamera({ region, camera, frame, isMotionReduced }: MapCameraOptions) {
  const limits = useMemo(() => getCameraLimits(region), [region]);
  const validCamera = camera && 'fit' in camera && camera.fit.length === 0 ? undefined : camera;
  const [viewport, setViewport] = useState<MapViewport>(() =>
    computeViewport(validCamera ?? { center: region.center }, frame, DISTRICT_ZOOM, limits),
  );
  const [cameraMove, setCameraMove] = useState<MapAdapterProps['cameraMove']>({ ...viewport, durationMs: 0 });

  function moveCamera(target: MapCamera, durationMs = MOVE_DURATION_MS) {
    const targetViewport = computeViewport(target, frame, viewport.zoom, limits);
    setViewport(targetViewport);
    setCameraMove({ ...targetViewport, durationMs: isMotionReduced ? 0 : durationMs });
  }

  // Compared by value, so that a screen may pass a new object on each render without undoing the user's panning.
  const request = { target: JSON.stringify([validCamera, frame.padding]), size: `${frame.width}x${frame.height}` };
  const [lastRequest, setLastRequest] = useState(request);
  if (request.target !== lastRequest.target || request.size !== lastRequest.size) {
    setLastRequest(request);
    if (validCamera) moveCamera(validCamera, request.size === lastRequest.size ? MOVE_DURATION_MS : 0);
  }

  function changeZoom(zoomStep: number) {
    moveCamera({ center: getVisibleCenter(viewport, frame.padding), zoom: viewport.zoom + zoomStep }, ZOOM_DURATION_MS);
  }

  return { cameraMove, moveCamera, changeZoom, setViewport };
}

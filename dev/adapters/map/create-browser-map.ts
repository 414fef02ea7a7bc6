import { Asset } from 'expo-asset';
import { LngLat, Map, addProtocol, type LayerSpecification, type StyleSpecification } from 'maplibre-gl';
import { Protocol } from 'pmtiles';

import { constrainViewport, getCameraLimits } from '@/shared/map/camera';
import type { MapAdapterProps, MapViewport } from '@/shared/map/map-types';
import { OVERLAY_SOURCE_IDS, toLngLat } from '@/shared/map/overlay-sources';
import { PIN_IMAGES } from '@/shared/map/pin-images';
import { createBaseStyle, getAnchorLayerId } from '@/shared/map/style/base-style';
import { createOverlayLayers } from '@/shared/map/style/overlay-layers';

addProtocol('pmtiles', new Protocol().tile);

/** The pin images are made for a phone's pixel density, and would be jagged on a desktop screen. */
const IMAGE_RESIZE_FACTOR = window.devicePixelRatio < 2 ? 0.5 : 1;

type BrowserMapOptions = Pick<MapAdapterProps, 'region' | 'colorScheme' | 'isInteractive'> & { viewport: MapViewport };

/** Creates a map with empty overlay sources, and calls `onReady` once they accept data. */
export function createBrowserMap(container: HTMLElement, options: BrowserMapOptions, onReady: (map: Map) => void): Map {
  const { region, colorScheme, isInteractive, viewport } = options;
  const limits = getCameraLimits(region);
  const map = new Map({
    container,
    // The two MapLibre libraries declare their styles with different releases of the specification.
    style: createBaseStyle(region, colorScheme) as StyleSpecification,
    center: toLngLat(viewport.center),
    zoom: viewport.zoom,
    interactive: isInteractive,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    // The `maxBounds` option would limit the edges of the map, whereas the phone limits its centre.
    transformConstrain: ({ lat, lng }, requestedZoom) => {
      const { center, zoom } = constrainViewport({ center: { lat, lon: lng }, zoom: requestedZoom }, limits);
      return { center: new LngLat(center.lon, center.lat), zoom };
    },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  // MapView labels the map, and its buttons replace the keyboard controls.
  map.getCanvas().removeAttribute('role');
  map.getCanvas().removeAttribute('aria-label');
  map.getCanvas().removeAttribute('tabindex');
  map.getCanvas().style.cssText += 'position: absolute; touch-action: none;';

  let isRemoved = false;
  map.once('remove', () => (isRemoved = true));
  void Promise.all([pinImagesPromise, map.once('style.load')]).then(([pinImages]) => {
    if (isRemoved) return;
    for (const { name, bitmap } of pinImages) map.addImage(name, bitmap, { pixelRatio: IMAGE_RESIZE_FACTOR });
    const layers = createOverlayLayers(colorScheme);
    for (const sourceId of OVERLAY_SOURCE_IDS) {
      map.addSource(sourceId, { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
      for (const layer of layers[sourceId])
        map.addLayer(layer as LayerSpecification, getAnchorLayerId(sourceId, layer));
    }
    onReady(map);
  });
  return map;
}

const pinImagesPromise = Promise.all(
  Object.entries(PIN_IMAGES).map(async ([name, moduleId]) => {
    const image = new Image();
    image.src = Asset.fromModule(moduleId).uri;
    await image.decode();
    const resizeWidth = image.width * IMAGE_RESIZE_FACTOR;
    return { name, bitmap: await createImageBitmap(image, { resizeWidth, resizeQuality: 'high' }) };
  }),
);

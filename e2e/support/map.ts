import { expect, type Page } from '@playwright/test';
import type { Map } from 'maplibre-gl';

import type { OverlaySourceId } from '@/shared/map/overlay-sources';

/** BrowserMapAdapter stores its map on its container. */
type MapContainer = HTMLElement & { map?: Map };

function getMapContainer(page: Page) {
  return page.getByTestId('map').filter({ visible: true }).last();
}

/** Waits until the visible map has stopped moving and has drawn all of its tiles and overlays. */
export async function waitForMap(page: Page) {
  const container = getMapContainer(page);
  await expect
    .poll(() => container.evaluate(({ map }: MapContainer) => map !== undefined), { timeout: 30_000 })
    .toBe(true);
  await container.evaluate(async ({ map }: MapContainer) => {
    map?.triggerRepaint();
    await map?.once('idle');
  });
}

/** Returns the properties of the overlay features that are drawn on screen. */
export function listRenderedFeatures(page: Page, sourceId: OverlaySourceId) {
  return getMapContainer(page).evaluate(
    ({ map }: MapContainer, id) =>
      (map?.queryRenderedFeatures() ?? [])
        .filter(({ source }) => source === id)
        .map(({ properties }) => ({ ...properties })),
    sourceId,
  );
}

export function getMapViewport(page: Page) {
  return getMapContainer(page).evaluate(({ map }: MapContainer) => ({
    lat: map?.getCenter().lat,
    lon: map?.getCenter().lng,
    zoom: map?.getZoom(),
  }));
}

/** Moves the map as dragging and pinching would, so that a test need not compute the gestures. */
export async function moveMap(page: Page, { lat, lon, zoom }: { lat: number; lon: number; zoom: number }) {
  await waitForMap(page);
  await getMapContainer(page).evaluate(
    ({ map }: MapContainer, view) => void map?.jumpTo({ center: [view.lon, view.lat], zoom: view.zoom }),
    { lat, lon, zoom },
  );
  await waitForMap(page);
}

/** Presses the pin at `coordinate`, after bringing it to the middle of the map. */
export async function pressPin(page: Page, { lat, lon }: { lat: number; lon: number }) {
  await moveMap(page, { lat, lon, zoom: 16.5 });
  await getMapContainer(page).click();
}

import { fakeRegionBundle } from '@test/fakes/fake-region-bundle';

import { STREET_ZOOM, computeViewport, getCameraLimits, getVisibleCenter } from '@/shared/map/camera';
import type { MapCamera } from '@/shared/map/map-types';

const CENTER = { lat: 52, lon: -1 };
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const SHEET_PADDING = { ...NO_PADDING, bottom: 500 };
const limits = getCameraLimits(fakeRegionBundle);

function getViewport(camera: MapCamera, padding = NO_PADDING, controlsInset = 0) {
  return computeViewport(camera, { width: 400, height: 800, padding, controlsInset }, 15, limits);
}

test('a camera without a zoom keeps the current zoom', () => {
  expect(getViewport({ center: CENTER }).zoom).toBe(15);
});

test('minZoom zooms in, but never out', () => {
  expect([14, 17].map((minZoom) => getViewport({ center: CENTER, minZoom }).zoom)).toEqual([15, 17]);
});

test('a sheet moves the centre of the map south by half its height', () => {
  const degreesPerPoint = (360 / 512 / 2 ** 15) * Math.cos((52 * Math.PI) / 180);

  expect(getViewport({ center: CENTER }, SHEET_PADDING).center.lat).toBeCloseTo(52 - 250 * degreesPerPoint, 6);
});

test('the visible centre is the coordinate that the camera asked for', () => {
  const viewport = getViewport({ center: CENTER }, SHEET_PADDING);

  expect(getVisibleCenter(viewport, SHEET_PADDING).lat).toBeCloseTo(52, 9);
});

test('a fitted route spans the width of the map, less a margin', () => {
  const { zoom } = getViewport({ fit: [CENTER, { lat: 52, lon: -0.95 }] });

  expect((0.05 / 360) * 512 * 2 ** zoom).toBeCloseTo(336);
});

test('a route is fitted to the part of the map that a sheet leaves uncovered', () => {
  const fit = [CENTER, { lat: 52.03, lon: -1 }];

  expect(getViewport({ fit }).zoom - getViewport({ fit }, SHEET_PADDING).zoom).toBeCloseTo(Math.log2(736 / 236));
});

test('a fitted route keeps clear of the controls', () => {
  const { zoom } = getViewport({ fit: [CENTER, { lat: 52, lon: -0.95 }] }, NO_PADDING, 44);

  expect((0.05 / 360) * 512 * 2 ** zoom).toBeCloseTo(292);
});

test('fitting a single point stops at street zoom', () => {
  expect(getViewport({ fit: [CENTER] }).zoom).toBe(STREET_ZOOM);
});

test('the centre stays near the region', () => {
  expect(getViewport({ center: { lat: 55, lon: -1 } }).center.lat).toBeCloseTo(52.1);
});

test('the map cannot zoom out far beyond the region', () => {
  expect(getViewport({ center: CENTER, zoom: 2 }).zoom).toBeCloseTo(9.3, 1);
});

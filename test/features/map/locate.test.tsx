import { screen } from '@testing-library/react-native';
import { OUTSIDE_POSITION } from '@test/fakes/fake-platform';
import { getMapProps, panMap } from '@test/fakes/FakeMapView';
import { advanceTime } from '@test/support/clock';
import { AccessibilityInfo } from 'react-native';

import { FIX_TIMEOUT_MS, LOCATION_FAILURE_MESSAGES } from '@/shared/location/locate-user';

import { pressControl, renderMap, stubMapApi } from './render-map';

const EAST_POSITION = { lat: 52, lon: -0.95 };
const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
const getCameraLon = () => getMapProps().cameraMove.center.lon;

beforeEach(() => {
  stubMapApi();
  announce.mockClear();
});

test('the permission is not requested at launch', async () => {
  const { platform } = await renderMap({ locationPermission: 'undetermined' });

  expect(platform.location.requestPermission).not.toHaveBeenCalled();
});

test('locate asks for the permission and centres on the traveller', async () => {
  await renderMap({ locationPermission: 'undetermined', position: EAST_POSITION });

  await pressControl('Locate me');

  expect(getCameraLon()).toBeCloseTo(-0.95, 6);
});

test('the map opens on a traveller who has granted the permission', async () => {
  await renderMap({ position: EAST_POSITION });

  expect(getCameraLon()).toBeCloseTo(-0.95, 6);
});

test("the map opens on the region's centre when the permission is denied", async () => {
  await renderMap({ locationPermission: 'denied', position: EAST_POSITION });

  expect(getCameraLon()).toBeCloseTo(-1, 6);
});

test('locate returns to the traveller after a pan', async () => {
  await renderMap({ position: EAST_POSITION });
  const { cameraMove } = getMapProps();
  panMap({ lat: 52, lon: -1.05 });

  await pressControl('Locate me');

  expect(getMapProps().cameraMove).not.toBe(cameraMove);
  expect(getCameraLon()).toBeCloseTo(-0.95, 6);
});

test('outside the region, locate says so, and neither moves the map nor draws a position', async () => {
  await renderMap({ position: OUTSIDE_POSITION });
  const { cameraMove } = getMapProps();

  await pressControl('Locate me');

  expect(announce).toHaveBeenCalledWith("You're outside the covered area");
  expect(getMapProps().cameraMove).toBe(cameraMove);
  expect(getMapProps().userPosition).toBeUndefined();
});

test('the position disappears when the traveller leaves the region', async () => {
  const { platform } = await renderMap();
  expect(getMapProps().userPosition).toBeDefined();

  platform.setPosition(OUTSIDE_POSITION);

  expect(getMapProps().userPosition).toBeUndefined();
});

test('leaving the map releases the location watch', async () => {
  const { platform } = await renderMap();
  expect(platform.positionListeners.size).toBe(1);

  await pressControl('Where to?');

  expect(platform.positionListeners.size).toBe(0);
});

test('with the permission denied, locate offers the settings', async () => {
  const { platform } = await renderMap({ locationPermission: 'denied' });

  await pressControl('Locate me');

  expect(platform.openSettings).toHaveBeenCalled();
});

test('with location services off, locate says so', async () => {
  await renderMap({ hasLocationServices: false });

  await pressControl('Locate me');

  expect(announce).toHaveBeenCalledWith(LOCATION_FAILURE_MESSAGES.servicesOff);
});

test('when no fix comes, locate gives up and can be pressed again', async () => {
  const { platform } = await renderMap({ locationPermission: 'undetermined' });
  platform.location.getPosition.mockReturnValue(new Promise(() => undefined));

  await pressControl('Locate me');
  await advanceTime(FIX_TIMEOUT_MS);

  expect(announce).toHaveBeenCalledWith(LOCATION_FAILURE_MESSAGES.noFix);
  expect(screen.getByRole('button', { name: 'Locate me' })).toBeOnTheScreen();
});

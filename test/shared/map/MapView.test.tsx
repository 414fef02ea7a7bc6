import { fireEvent, screen } from '@testing-library/react-native';
import { getMapProps, panMap } from '@test/fakes/FakeMapView';
import { renderWithProviders } from '@test/support/render';
import { useState } from 'react';

import { MapView } from '@/shared/map/MapView';

/** Passes a new camera object on every render, and renders again after each press on the pin. */
function FollowingMap({ stepDegrees }: { stepDegrees: number }) {
  const [pressCount, setPressCount] = useState(0);
  const center = { lat: 52 + pressCount * stepDegrees, lon: -1 };
  return (
    <MapView
      accessibilityLabel="Map"
      camera={{ center }}
      pins={[{ id: 'a', kind: 'bus', label: 'A', ...center }]}
      onPinPress={() => setPressCount(pressCount + 1)}
    />
  );
}

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

test("the map opens on the region's centre", async () => {
  await renderWithProviders(<MapView accessibilityLabel="Map" />);

  expect(getMapProps().cameraMove.center.lat).toBeCloseTo(52);
});

test('a changed camera moves the map', async () => {
  await renderWithProviders(<FollowingMap stepDegrees={0.01} />);

  pressButton('Pin: A');

  expect(getMapProps().cameraMove.center.lat).toBeCloseTo(52.01, 6);
});

test("an equal camera does not undo the traveller's panning", async () => {
  await renderWithProviders(<FollowingMap stepDegrees={0} />);
  const { cameraMove } = getMapProps();
  panMap({ lat: 52.02, lon: -1 });

  pressButton('Pin: A');

  expect(getMapProps().cameraMove).toBe(cameraMove);
});

test('a zoom button zooms around where the map was panned to', async () => {
  await renderWithProviders(<MapView accessibilityLabel="Map" camera={{ center: { lat: 52, lon: -1 }, zoom: 14 }} />);
  panMap({ lat: 52.02, lon: -1 });

  pressButton('Zoom in');

  expect(getMapProps().cameraMove).toMatchObject({ zoom: 15, center: { lat: expect.closeTo(52.02, 6) } });
});

test('a map that is not interactive has its attribution but no zoom buttons', async () => {
  await renderWithProviders(<MapView accessibilityLabel="Map" isInteractive={false} />);

  expect(screen.getByText('© Testford Borough Council')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Zoom in' })).toBeNull();
});

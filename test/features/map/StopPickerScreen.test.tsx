import { fireEvent, screen } from '@testing-library/react-native';
import { getMapProps } from '@test/fakes/FakeMapView';
import { renderScreen } from '@test/support/render-screen';

import { stopPickerChannel } from '@/features/map/useStopPicker';

import { pressControl, stubMapApi } from './render-map';

async function openPicker() {
  stubMapApi();
  let requestId = '';
  const result = stopPickerChannel.requestResult((id) => (requestId = id));
  await renderScreen('StopPicker', { requestId });
  return { result };
}

test('only bus stops are offered', async () => {
  await openPicker();

  expect(getMapProps().pins.map(({ id }) => id)).toEqual(['market', 'mill']);
});

test('a stop pressed on the map is returned once it is confirmed', async () => {
  const { result } = await openPicker();

  await pressControl('Pin: Mill Lane');
  await pressControl('Use this stop');

  expect(await result).toMatchObject({ id: 'mill' });
});

test('a stop can be found by name in the list', async () => {
  const { result } = await openPicker();

  await pressControl('List', 'radio');
  fireEvent.changeText(screen.getByLabelText('Stop name or code'), 'mill');
  await pressControl(/metres$/);

  expect(await result).toMatchObject({ id: 'mill' });
});

test('going back returns no stop', async () => {
  const { result } = await openPicker();

  await pressControl('Pin: Mill Lane');
  await pressControl('Back');

  expect(await result).toBeUndefined();
});

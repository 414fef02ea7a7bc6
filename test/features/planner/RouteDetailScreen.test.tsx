import { advanceTime } from '@test/support/clock';
import { screen, userEvent } from '@testing-library/react-native';

import { getCurrentRoute } from '@test/support/render';
import { renderScreen } from '@test/support/render-screen';
import { replyNever, stubApi } from '@test/support/stub-api';

import { buildOption, buildRide, buildWalk, formatInstant, TRANSIT_REQUEST } from './journey-fixtures';

const OPTION = buildOption([buildWalk('08:45', '08:48'), buildRide('08:48', '09:01')]);
const PARAMS = { option: OPTION, request: TRANSIT_REQUEST };

test('folds the intermediate stops until they are asked for', async () => {
  await renderScreen('RouteDetail', PARAMS);
  expect(screen.queryByText('Cenotaph')).toBeNull();

  await userEvent.press(screen.getByRole('button', { name: '2 stops, 13 minutes' }));

  expect(screen.getByText('Cenotaph')).toBeOnTheScreen();
});

test('shows a delay that was reported after the journey was chosen', async () => {
  const lateRide = buildRide('08:52', '09:05', { isLive: true, scheduledStart: formatInstant('08:48') });
  stubApi({ 'POST /journeys': { options: [buildOption([lateRide], { id: OPTION.id })] } });

  await renderScreen('RouteDetail', PARAMS);

  expect(await screen.findByText('4 min late')).toBeOnTheScreen();
});

describe('a delayed journey', () => {
  const lateRide = buildRide('08:52', '09:05', { isLive: true, scheduledStart: formatInstant('08:48') });
  let api: ReturnType<typeof stubApi>;

  beforeEach(async () => {
    api = stubApi({ 'POST /journeys': { options: [buildOption([lateRide], { id: OPTION.id })] } });
    await renderScreen('RouteDetail', PARAMS);
    await screen.findByText('4 min late');
  });

  test('is no longer called live after 5 minutes without an update', async () => {
    api.stub({ 'POST /journeys': replyNever });

    await advanceTime(5.5 * 60_000);

    expect(screen.getByText('Last known')).toBeOnTheScreen();
  });

  test('keeps its last known times, with a warning, when the results leave it out', async () => {
    api.stub({ 'POST /journeys': { options: [] } });

    await advanceTime(61_000);

    expect(screen.getByText(/no longer suggest this journey/)).toBeOnTheScreen();
    expect(screen.getByText('08:52 – 09:05')).toBeOnTheScreen();
  });
});

test('starts Tracking with the option and its request', async () => {
  await renderScreen('RouteDetail', PARAMS);

  await userEvent.press(screen.getByRole('button', { name: 'Start' }));

  expect(getCurrentRoute()).toMatchObject({ name: 'Tracking', params: PARAMS });
});

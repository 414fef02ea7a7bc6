import { screen, userEvent } from '@testing-library/react-native';

import { getCurrentRoute } from '@test/support/render';
import { renderScreen } from '@test/support/render-screen';
import { stubApi } from '@test/support/stub-api';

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

test('starts Tracking with the option and its request', async () => {
  await renderScreen('RouteDetail', PARAMS);

  await userEvent.press(screen.getByRole('button', { name: 'Start' }));

  expect(getCurrentRoute()).toMatchObject({ name: 'Tracking', params: PARAMS });
});

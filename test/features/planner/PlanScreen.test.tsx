import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createFakePlatform, OUTSIDE_POSITION } from '@test/fakes/fake-platform';
import { pressButton } from '@test/support/interactions';
import { getCurrentRoute } from '@test/support/render';
import { renderScreen } from '@test/support/render-screen';
import { stubApi } from '@test/support/stub-api';

import { LIBRARY } from './journey-fixtures';

let api: ReturnType<typeof stubApi>;

beforeEach(() => {
  api = stubApi({ 'POST /journeys': { options: [] } });
});

async function getSentRequest() {
  await screen.findByText('No journeys found');
  return api.getRequests('POST /journeys').at(-1)?.body;
}

test('plans from the current location, leaving now', async () => {
  await renderScreen('Plan', { to: LIBRARY });

  await pressButton('Find journeys');

  expect(await getSentRequest()).toEqual({
    mode: 'transit',
    from: { label: 'Current location', lat: 52, lon: -1 },
    to: LIBRARY,
    stepFree: false,
    walkingPace: 'normal',
  });
});

test('does not ask for the location permission until a journey needs it', async () => {
  const platform = createFakePlatform({ locationPermission: 'undetermined' });
  await renderScreen('Plan', { to: LIBRARY }, { platform });
  expect(platform.location.requestPermission).not.toHaveBeenCalled();

  await pressButton('Find journeys');

  expect(platform.location.requestPermission).toHaveBeenCalledTimes(1);
});

test('says why the current location cannot be used outside the region', async () => {
  await renderScreen('Plan', { to: LIBRARY }, { platform: createFakePlatform({ position: OUTSIDE_POSITION }) });

  await pressButton('Find journeys');

  expect(await screen.findByText(/^You're outside the covered area\. Choose a place/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'From, Choose a start' })).toBeOnTheScreen();
});

test('asks for a destination instead of planning without one', async () => {
  await renderScreen('Plan');

  await pressButton('Find journeys');

  expect(screen.getByText("Choose where you're going")).toBeOnTheScreen();
  expect(getCurrentRoute()).toMatchObject({ name: 'Plan' });
});

test('swaps the start and the destination', async () => {
  await renderScreen('Plan', { to: LIBRARY });

  await pressButton('Swap start and destination');

  expect(screen.getByRole('button', { name: 'From, Central Library' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'To, Current location' })).toBeOnTheScreen();
});

test('sends a summer arrive-by time as London time', async () => {
  jest.setSystemTime(Date.parse('2027-06-20T12:00:00Z'));
  await renderScreen('Plan', { to: LIBRARY });

  await pressButton('Leave now');
  await userEvent.press(await screen.findByRole('radio', { name: 'Arrive by' }));
  fireEvent.changeText(screen.getByLabelText('Date'), '2027-07-01');
  fireEvent.changeText(screen.getByLabelText('Time'), '23:00');
  await pressButton('Set time');
  await pressButton('Find journeys');

  expect(await getSentRequest()).toMatchObject({ whenType: 'arrive', when: '2027-07-01T22:00:00.000Z' });
  expect(screen.getByText(/arriving by 23:00 Thu 1 Jul/)).toBeOnTheScreen();
});

test('does not accept a time more than an hour ago', async () => {
  await renderScreen('Plan');
  await pressButton('Leave now');

  fireEvent.changeText(await screen.findByLabelText('Time'), '07:00');

  expect(screen.getByText('Choose a time between 1 hour ago and 60 days ahead')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Set time' })).toBeDisabled();
});

test('applies a remembered step-free choice to a journey asked for on another screen', async () => {
  const firstRun = await renderScreen('Plan');
  await userEvent.press(screen.getByRole('checkbox', { name: 'Step-free' }));
  firstRun.unmount();

  await renderScreen('Plan', { to: LIBRARY, shouldSubmit: true });

  expect(await getSentRequest()).toMatchObject({ stepFree: true });
});

test('sends the chosen cycle profile', async () => {
  await renderScreen('Plan', { to: LIBRARY });

  await userEvent.press(screen.getByRole('radio', { name: 'Cycle' }));
  await userEvent.press(await screen.findByRole('radio', { name: 'Quietest' }));
  await pressButton('Find routes');

  expect(await getSentRequest()).toMatchObject({ mode: 'cycle', cycleProfile: 'quietest' });
});

test('keeps the form when the traveller returns to change the journey', async () => {
  await renderScreen('Plan', { to: LIBRARY, shouldSubmit: true });

  await pressButton('Change journey');

  expect(getCurrentRoute()).toMatchObject({ name: 'Plan' });
  expect(screen.getByRole('button', { name: 'To, Central Library' })).toBeOnTheScreen();
});

import { screen, userEvent } from '@testing-library/react-native';

import { createFakePlatform } from '@test/fakes/fake-platform';
import { getMapProps } from '@test/fakes/FakeMapView';
import { advanceTime } from '@test/support/clock';
import { getCurrentRoute } from '@test/support/render';
import { renderScreen } from '@test/support/render-screen';
import { replyNever, replyWithProblem, stubApi } from '@test/support/stub-api';

import { buildBusOption, buildCycleOption, buildOption, buildRide, TRANSIT_REQUEST } from './journey-fixtures';

const FIRST_OPTION = buildBusOption('08:45', '09:03');
const SECOND_OPTION = buildOption([buildRide('08:51', '09:14', { routeColor: '#3D5F82' })]);
const CYCLE_REQUEST = { ...TRANSIT_REQUEST, mode: 'cycle', cycleProfile: 'quietest' } as const;

function listDepartureTimes() {
  return screen.getAllByText(/^\d\d:\d\d – /).map((element) => element.props.children.slice(0, 5));
}

async function renderResults(stub: Parameters<typeof stubApi>[0][string], request = TRANSIT_REQUEST) {
  const api = stubApi({ 'POST /journeys': stub });
  return { api, ...(await renderScreen('Results', { request })) };
}

test('reads an option as one full label', async () => {
  await renderResults({ options: [FIRST_OPTION, SECOND_OPTION] });

  const expectedLabel =
    'Leave 08:45, arrive 09:03, 18 minutes, Arrives first, Bus 73, 08:45 from Market Square, scheduled, Direct, 380 metres of walking';
  expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

test('opens Route detail from an option', async () => {
  await renderResults({ options: [FIRST_OPTION, SECOND_OPTION] });

  await userEvent.press(await screen.findByRole('button', { name: /^Leave 08:51/ }));

  expect(getCurrentRoute()).toMatchObject({ name: 'RouteDetail', params: { option: SECOND_OPTION } });
});

test('puts earlier and later pages in order, with no duplicate', async () => {
  const pages = {
    first: { options: [FIRST_OPTION], earlierCursor: 'earlier', laterCursor: 'later' },
    earlier: { options: [buildBusOption('08:30', '08:48')] },
    later: { options: [FIRST_OPTION, SECOND_OPTION] },
  };
  await renderResults(({ body }) => pages[(body.cursor ?? 'first') as keyof typeof pages]);

  await userEvent.press(await screen.findByRole('button', { name: 'Later' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Earlier' }));

  expect(listDepartureTimes()).toEqual(['08:30', '08:45', '08:51']);
});

test('refreshes live times after a minute', async () => {
  const { api } = await renderResults({ options: [FIRST_OPTION] });
  api.stub({ 'POST /journeys': { options: [buildOption([buildRide('08:50', '09:08', { isLive: true })])] } });

  await advanceTime(61_000);

  expect(await screen.findByText(/^Bus in [67] min$/)).toBeOnTheScreen();
});

test('marks step-free access that the timetable does not confirm', async () => {
  await renderResults({ options: [buildOption([buildRide('08:45', '09:03', { isAccessibilityUnconfirmed: true })])] });

  expect(await screen.findByText('Step-free access is unconfirmed')).toBeOnTheScreen();
});

test('shows a skeleton while planning', async () => {
  await renderResults(replyNever);

  expect(screen.getByLabelText('Finding journeys')).toBeOnTheScreen();
});

test("shows a refusal in the traveller's words and does not retry it", async () => {
  const { api } = await renderResults(replyWithProblem(422, 'outside_region'));

  await advanceTime(120_000);

  expect(screen.getByText('Start and end must be inside the region')).toBeOnTheScreen();
  expect(api.getRequests('POST /journeys')).toHaveLength(1);
});

test('recovers from a server failure with Try again', async () => {
  const { api } = await renderResults(replyWithProblem(503, 'database_unavailable'));
  await advanceTime(2000);
  api.stub({ 'POST /journeys': { options: [FIRST_OPTION] } });

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('08:45 – 09:03')).toBeOnTheScreen();
});

test('says that it is offline, and plans when the connection returns', async () => {
  stubApi({ 'POST /journeys': { options: [FIRST_OPTION] } });
  const platform = createFakePlatform({ isOnline: false });
  await renderScreen('Results', { request: TRANSIT_REQUEST }, { platform });
  expect(screen.getByText("You're offline")).toBeOnTheScreen();

  platform.setOnline(true);

  expect(await screen.findByText('08:45 – 09:03')).toBeOnTheScreen();
});

test('draws the option chosen in the map view, and dims the others', async () => {
  await renderResults({ options: [FIRST_OPTION, SECOND_OPTION] });
  await userEvent.press(screen.getByRole('radio', { name: 'Map' }));

  await userEvent.press(await screen.findByRole('button', { name: /^Leave 08:51/ }));

  expect(getMapProps().lines).toMatchObject([{ id: FIRST_OPTION.id, isDimmed: true }, { color: '#3D5F82' }]);
});

test('leaves out climb when the region has no elevation data', async () => {
  await renderResults(
    { options: [buildCycleOption({ climbM: undefined, elevationProfile: undefined })] },
    CYCLE_REQUEST,
  );

  expect(await screen.findByText('Distance')).toBeOnTheScreen();
  expect(screen.queryByText('Climb')).toBeNull();
});

test('switches between cycle profiles in the map view', async () => {
  const quickest = buildCycleOption({
    id: 'quickest',
    cycleProfiles: ['quickest', 'balanced'],
    durationMin: 11,
    distanceM: 2700,
  });
  await renderResults({ options: [buildCycleOption(), quickest] }, CYCLE_REQUEST);
  await userEvent.press(screen.getByRole('radio', { name: 'Map' }));

  await userEvent.press(await screen.findByRole('radio', { name: 'Balanced' }));

  expect(screen.getByLabelText('11 minutes, 2.7 kilometres, 38 metres of climb')).toBeOnTheScreen();
});

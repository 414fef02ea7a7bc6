import { fireEvent, screen } from '@testing-library/react-native';
import { createFakePlatform } from '@test/fakes/fake-platform';
import { advanceTime } from '@test/support/clock';
import { renderScreen } from '@test/support/render-screen';
import { stubApi } from '@test/support/stub-api';

import { createCarClub } from '../car-club/car-club-data';

function createStop(id: string, name: string, type: string, lat: number, details: object = {}) {
  return { id, name, type, lat, lon: -1, code: '', routeIds: [], boardingStopIds: [id], ...details };
}

export const STOP_LIST = {
  stops: [
    createStop('market', 'Market Square', 'bus', 52.001, {
      code: 'tesabcd',
      routeIds: ['r8', 'r27'],
      bearing: 'SW',
      directionLabel: 'Stand C',
    }),
    createStop('mill', 'Mill Lane', 'bus', 52.02),
    createStop('central', 'Testford Central', 'station', 52.01, {
      facilities: [{ stopId: 'central', kind: 'stepFree', note: 'Lifts to all platforms' }],
    }),
    createStop('parkride:north', 'North Park & Ride', 'parkride', 52.04, {
      parkRide: { stopId: 'parkride:north', spaces: 450, routeIds: ['r8'] },
      routeIds: ['r8'],
    }),
  ],
  routes: ['27', '8'].map((number) => ({
    id: `r${number}`,
    number,
    name: '',
    operator: 'Testford Buses',
    mode: 'bus',
  })),
};

export function stubMapApi(stubs: Parameters<typeof stubApi>[0] = {}) {
  return stubApi({
    'GET /stops': STOP_LIST,
    'GET /carclub': createCarClub(),
    'GET /departures': { departures: [] },
    ...stubs,
  });
}

export async function renderMap(deviceState?: Parameters<typeof createFakePlatform>[0], stopId?: string) {
  const view = await renderScreen('Map', { stopId }, { platform: createFakePlatform(deviceState) });
  await advanceTime(100);
  return view;
}

export async function pressControl(name: string | RegExp, role: 'button' | 'checkbox' | 'radio' = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(100);
}

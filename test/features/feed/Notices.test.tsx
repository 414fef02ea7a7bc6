import { screen } from '@testing-library/react-native';

import { Notices } from '@/features/feed';
import { renderWithProviders } from '@test/support/render';
import { stubApi } from '@test/support/stub-api';

import { buildStop } from '../departures/timetable-fixture';

const NOTICE = {
  id: 'post',
  text: 'Lift closed',
  postedAt: '2027-01-11T08:00:00Z',
  url: '',
  routeNumbers: [],
  stopIds: ['A'],
};

test('a notice for a station is shown for a trip that calls at one of its platforms', async () => {
  stubApi({
    'GET /feed': { posts: [NOTICE] },
    'GET /stops': { stops: [{ ...buildStop('A'), boardingStopIds: ['A:1', 'A:2'] }], routes: [] },
  });

  await renderWithProviders(<Notices routeNumbers={[]} stopIds={['A:2']} />);

  expect(await screen.findByText('Lift closed')).toBeOnTheScreen();
});

test('a notice that starts during the period is shown', async () => {
  stubApi({ 'GET /feed': { posts: [{ ...NOTICE, startsAt: '2027-01-12T19:00:00Z' }] } });

  await renderWithProviders(<Notices routeNumbers={[]} stopIds={['A']} until={new Date('2027-01-12T23:59:00Z')} />);

  expect(await screen.findByText('Lift closed')).toBeOnTheScreen();
});

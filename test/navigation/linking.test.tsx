import { screen } from '@testing-library/react-native';

import { AppNavigator } from '@/navigation/AppNavigator';
import { getLinkedState } from '@/navigation/linking';
import { FeatureProviders } from '@/providers/FeatureProviders';
import { pressButton } from '@test/support/interactions';
import { getCurrentRoute, renderNavigator } from '@test/support/render';

function openLink(path: string) {
  return renderNavigator(<AppNavigator />, { Wrapper: FeatureProviders }, getLinkedState(path));
}

test('a stop link opens the map at that stop', async () => {
  await openLink('stops/9990WB001A');

  expect(getCurrentRoute()).toMatchObject({ name: 'Map', params: { stopId: '9990WB001A' } });
});

test('a route link opens its timetable, with the id decoded', async () => {
  await openLink('routes/bus%3A73');

  expect(getCurrentRoute()).toMatchObject({ name: 'RouteTimetable', params: { routeId: 'bus:73' } });
});

test('Back from a linked route leads to Timetables', async () => {
  await openLink('routes/bus%3A73');

  await pressButton('Back');

  expect(getCurrentRoute()).toMatchObject({ name: 'Timetables' });
});

test('an unknown link opens the Map tab', async () => {
  await openLink('nowhere');

  expect(screen.getByRole('button', { name: 'Map' })).toBeSelected();
});

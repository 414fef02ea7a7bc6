import { fireEvent, screen } from '@testing-library/react-native';

import { storedPlaces } from '@/features/places/useSavedPlaces';
import { pressButton } from '@test/support/interactions';
import { getCurrentRoute } from '@test/support/render';
import { renderScreen } from '@test/support/render-screen';
import { stubApi } from '@test/support/stub-api';

const POOL = {
  id: '1',
  kind: 'favourite',
  label: 'Leisure Centre',
  lat: 52.01,
  lon: -1,
  createdAt: '2027-01-01T00:00:00Z',
} as const;

async function renderWithFavourite() {
  await storedPlaces.write([POOL]);
  await renderScreen('SavedPlaces');
}

test('sets home from a search', async () => {
  stubApi({
    'GET /places/search': { places: [{ ...POOL, kind: 'street', label: 'Stow Hill', description: 'Street' }] },
  });
  await renderScreen('SavedPlaces');

  await pressButton(/^Add home/);
  fireEvent.changeText(screen.getByLabelText('Place, street, stop or postcode'), 'stow');
  await pressButton(/^Stow Hill/);

  expect(await screen.findByRole('button', { name: 'Home, Stow Hill' })).toBeOnTheScreen();
});

test('renames a favourite and still says where it is', async () => {
  await renderWithFavourite();

  await pressButton('Edit Leisure Centre');
  await pressButton('Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), ' Swimming ');
  await pressButton('Save name');

  expect(await screen.findByRole('button', { name: 'Swimming, Leisure Centre' })).toBeOnTheScreen();
});

test('removes a favourite from the phone', async () => {
  await renderWithFavourite();

  await pressButton('Edit Leisure Centre');
  await pressButton('Remove');

  expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
  expect(await storedPlaces.read()).toEqual([]);
});

test('plans a journey to a place that is pressed', async () => {
  stubApi({ 'POST /journeys': { options: [] } });
  await renderWithFavourite();

  await pressButton('Leisure Centre');

  await screen.findByText('No journeys found');
  expect(getCurrentRoute()).toMatchObject({
    name: 'Results',
    params: { request: { to: { label: 'Leisure Centre' } } },
  });
});

import { addPlace, groupPlaces, MAX_RECENT_COUNT, type Place, type PlaceKind } from '@/features/places/saved-places';

function buildPlace(kind: PlaceKind, index: number, overrides: Partial<Place> = {}): Place {
  return {
    id: `${kind}-${index}`,
    kind,
    label: `Place ${index}`,
    lat: 52 + index / 100,
    lon: -1,
    createdAt: '2027-01-12T08:42:00Z',
    ...overrides,
  };
}

test('replaces the previous home', () => {
  expect(addPlace([buildPlace('home', 1)], buildPlace('home', 2))).toMatchObject([{ label: 'Place 2' }]);
});

test('moves a repeated recent place to the top', () => {
  const places = addPlace([buildPlace('recent', 2), buildPlace('recent', 1)], buildPlace('recent', 1));

  expect(places.map((place) => place.label)).toEqual(['Place 1', 'Place 2']);
});

test('keeps the name of a favourite that is added again', () => {
  expect(addPlace([buildPlace('favourite', 1, { name: 'Gym' })], buildPlace('favourite', 1))).toMatchObject([
    { name: 'Gym' },
  ]);
});

test('drops only the oldest recent place at the limit', () => {
  const recents = Array.from({ length: MAX_RECENT_COUNT }, (_, index) => buildPlace('recent', index));
  const favourite = buildPlace('favourite', 20);

  const places = addPlace([...recents, favourite], buildPlace('recent', 30));

  expect(places.slice(1)).toEqual([...recents.slice(0, -1), favourite]);
});

test('does not list a saved place among the recent ones', () => {
  expect(groupPlaces([buildPlace('recent', 1), buildPlace('recent', 2), buildPlace('work', 1)]).recents).toMatchObject([
    { label: 'Place 2' },
  ]);
});

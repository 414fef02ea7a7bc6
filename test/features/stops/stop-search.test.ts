import { formatStopLabel, searchStops, sortRoutes } from '@/features/stops';

import { buildRoute, buildStop } from '../departures/timetable-fixture';

const NAMES = ["St Mary's Street", 'Station Road', 'Bus Station', 'Tŷ Glas', 'Pen-y-bont'];
const STOPS = NAMES.map((name, index) => buildStop(name, 0, { name, code: `wrn${index}` }));

test.each([
  ['saint marys st', ["St Mary's Street"]],
  ['st. mary’s street', ["St Mary's Street"]],
  ['sta', ['Station Road', 'Bus Station']],
  ['ty glas', ['Tŷ Glas']],
  ['pen y bont', ['Pen-y-bont']],
  ['WRN3', ['Tŷ Glas']],
  ['constructor', []],
  ['?', []],
])('the query "%s" finds %j', (query, expectedNames) => {
  expect(searchStops(STOPS, query).map((stop) => stop.name)).toEqual(expectedNames);
});

test('two stops of one name have distinct labels', () => {
  const stops = ['towards Maindee', 'Stand C'].map((directionLabel) =>
    buildStop('A', 0, { name: 'High Street', directionLabel }),
  );
  expect(stops.map(formatStopLabel)).toEqual(['High Street, towards Maindee', 'High Street, Stand C']);
});

test('routes sort naturally, with unnumbered ones last', () => {
  const routes = ['X1', '', '10', '2A', 'X10', '2', 'X2'].map((number) => buildRoute(number, []));
  expect(sortRoutes(routes).map((route) => route.number)).toEqual(['2', '2A', '10', 'X1', 'X2', 'X10', '']);
});

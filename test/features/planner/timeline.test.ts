import { buildTimeline } from '@/features/planner/detail/timeline';
import type { Leg } from '@/features/planner/types';

import { buildRide, buildWalk, formatInstant } from './journey-fixtures';

function formatTimeline(legs: Leg[]) {
  return buildTimeline(legs).map(
    ({ time, placeName, leg, waitMinutes }) =>
      `${time} ${placeName}: ${leg?.mode ?? (waitMinutes === undefined ? 'end' : `wait ${waitMinutes}`)}`,
  );
}

test('lists each place once for a walk, a ride and a walk', () => {
  const legs = [
    buildWalk('08:45', '08:48'),
    buildRide('08:48', '09:01', { fromStopLabel: 'Stand C' }),
    buildWalk('09:01', '09:03', { toName: 'Library' }),
  ];

  expect(formatTimeline(legs)).toEqual([
    '08:45 Stow Hill: walk',
    '08:48 Market Square, Stand C: bus',
    '09:01 Maindee Square: walk',
    '09:03 Library: end',
  ]);
});

test('shows the wait of a change at one stop', () => {
  const legs = [
    buildRide('08:48', '09:01'),
    buildRide('09:07', '09:20', { fromName: 'Maindee Square', toName: 'Ringland' }),
  ];

  expect(formatTimeline(legs).slice(1, 3)).toEqual(['09:01 Maindee Square: wait 6', '09:07 Maindee Square: bus']);
});

test('shows no change when the traveller stays aboard', () => {
  const legs = [
    buildRide('08:48', '09:01'),
    buildRide('09:03', '09:20', { fromName: 'Maindee Square', toName: 'Ringland', staysAboard: true }),
  ];

  expect(formatTimeline(legs)).toEqual([
    '08:48 Market Square: bus',
    '09:03 Maindee Square: bus',
    '09:20 Ringland: end',
  ]);
});

test('keeps the timetable time only where live data changed it', () => {
  const timeline = buildTimeline([
    buildRide('08:48', '09:01', { isLive: true, scheduledStart: formatInstant('08:44') }),
  ]);

  expect(timeline.map((entry) => entry.scheduledTime)).toEqual(['08:44', undefined]);
});

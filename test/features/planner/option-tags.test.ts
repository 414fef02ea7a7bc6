import { assignTags } from '@/features/planner/results/option-tags';
import type { JourneyOption } from '@/features/planner/types';
import { TEST_NOW_MS } from '@test/support/clock';

import { buildBusOption, formatInstant, TRANSIT_REQUEST } from './journey-fixtures';

function listTags(options: JourneyOption[], request = TRANSIT_REQUEST) {
  const tags = assignTags(options, request, TEST_NOW_MS);
  return options.map((option) => tags.get(option.id));
}

test('tags the earliest arrival, which need not leave first', () => {
  expect(listTags([buildBusOption('08:45', '09:20'), buildBusOption('08:50', '09:05')])).toEqual([
    undefined,
    'Arrives first',
  ]);
});

test('tags the latest departure of an arrive-by request', () => {
  const request = { ...TRANSIT_REQUEST, whenType: 'arrive', when: formatInstant('09:30') } as const;

  expect(listTags([buildBusOption('08:45', '09:05'), buildBusOption('09:00', '09:20')], request)).toEqual([
    undefined,
    'Leaves last',
  ]);
});

test.each([
  [290, 'Least walking'],
  [370, undefined],
])('tags %i m of walking against 380 m as %s', (walkM, expectedTag) => {
  expect(listTags([buildBusOption('08:45', '09:05'), buildBusOption('09:00', '09:20', { walkM })])[1]).toBe(
    expectedTag,
  );
});

test('gives no tag to a journey that has already left', () => {
  const options = [
    buildBusOption('08:15', '08:35'),
    buildBusOption('08:45', '09:05'),
    buildBusOption('09:15', '09:35'),
  ];

  expect(listTags(options)).toEqual([undefined, 'Arrives first', undefined]);
});

test('gives no tag to a single option', () => {
  expect(listTags([buildBusOption('08:45', '09:05')])).toEqual([undefined]);
});

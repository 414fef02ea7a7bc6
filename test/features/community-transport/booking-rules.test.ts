import { bookingFormSchema, createBookingDefaults } from '@/features/community-transport/booking-form';
import {
  canCancelBooking,
  computeCancellationDeadlineMs,
  findNextBooking,
  groupBookings,
} from '@/features/community-transport/booking-schedule';
import { TEST_NOW_MS } from '@test/support/clock';

import { buildBooking } from './booking-fixtures';

function listErrors(overrides: object) {
  const values = { ...createBookingDefaults(buildBooking()), date: '2027-01-15', ...overrides };
  return bookingFormSchema.safeParse(values).error?.issues.map((issue) => issue.message) ?? [];
}

test.each([
  ['2027-01-12T23:59:59Z', '2027-01-13', []],
  ['2027-01-13T00:00:00Z', '2027-01-13', ['Choose a date at least 1 day ahead']],
  ['2027-07-01T22:59:59Z', '2027-07-02', []],
  ['2027-07-01T23:00:00Z', '2027-07-02', ['Choose a date at least 1 day ahead']],
  ['2027-01-12T12:00:00Z', '2027-02-09', []],
  ['2027-01-12T12:00:00Z', '2027-02-10', ['Choose a date no more than 28 days ahead']],
])('at %s, the date %s has the errors %j', (now, date, expectedErrors) => {
  jest.setSystemTime(Date.parse(now));

  expect(listErrors({ date })).toEqual(expectedErrors);
});

test('a return at the outbound time is refused, even while another field is empty', () => {
  expect(listErrors({ returnTime: '07:50', pickup: null })).toContain(
    'The return must be later than the outbound time',
  );
});

test('a drop-off at the pick-up is refused', () => {
  expect(listErrors({ dropoff: buildBooking().pickup })).toEqual(['Choose a drop-off away from the pick-up']);
});

test.each([
  ['2027-01-20', '2027-01-19T17:00:00Z'],
  ['2027-07-20', '2027-07-19T16:00:00Z'],
  ['2027-03-28', '2027-03-27T17:00:00Z'],
  ['2027-10-31', '2027-10-30T16:00:00Z'],
])('cancellation of a trip on %s closes at %s', (date, expectedDeadline) => {
  expect(computeCancellationDeadlineMs(date)).toBe(Date.parse(expectedDeadline));
});

test('a booking can be cancelled until, and not at, its deadline', () => {
  const deadlineMs = Date.parse(buildBooking().cancelBy);

  expect([deadlineMs - 1, deadlineMs].map((nowMs) => canCancelBooking(buildBooking(), nowMs))).toEqual([true, false]);
});

test('upcoming bookings are soonest first, and past and cancelled ones latest first', () => {
  const { upcoming, past } = groupBookings(
    [
      buildBooking({ id: 'last week', date: '2027-01-05' }),
      buildBooking({ id: 'declined', date: '2027-01-20', status: 'declined' }),
      buildBooking({ id: 'cancelled', date: '2027-01-19', status: 'cancelled' }),
      buildBooking({ id: 'today', date: '2027-01-12' }),
    ],
    TEST_NOW_MS,
  );

  expect([upcoming, past].map((group) => group.map(({ id }) => id))).toEqual([
    ['today', 'declined'],
    ['cancelled', 'last week'],
  ]);
});

test('the next booking skips a declined trip and one whose last pick-up has passed', () => {
  const bookings = [
    buildBooking({ date: '2027-01-12', returnTime: undefined }),
    buildBooking({ date: '2027-01-13', status: 'declined' }),
    buildBooking({ id: 'next', date: '2027-01-14' }),
  ];

  expect(findNextBooking(bookings, TEST_NOW_MS)?.id).toBe('next');
});

import { enterText, pressButton, settleApp } from '@test/support/interactions';
import { screen } from '@testing-library/react-native';

import { getCurrentRoute } from '@test/support/render';
import { renderScreen } from '@test/support/render-screen';
import { replyNever, replyWithProblem } from '@test/support/stub-api';

import { buildBooking, openAsRegistered } from './booking-fixtures';

function openBooking(stubs = {}) {
  return openAsRegistered('BookingDetail', { bookingId: 'booking-1' }, stubs);
}

async function bookAgain(date: string, stubs = {}) {
  const app = await openBooking(stubs);
  await pressButton('Book again');
  await enterText('Date', date);
  return app;
}

describe('a new booking', () => {
  test('"Book again" sends the earlier trip with a new date and id', async () => {
    const { api } = await bookAgain('2027-01-20');

    await pressButton('Request trip');

    const { id, pickup, dropoff, outboundTime, returnTime, passengers } = buildBooking();
    const [request] = api.getRequests('POST /ct/bookings');
    expect(request?.body).toMatchObject({ pickup, dropoff, outboundTime, returnTime, passengers, date: '2027-01-20' });
    expect(request?.body.id).not.toBe(id);
  });

  test('keeps what was entered while the mobility needs are checked', async () => {
    const { api } = await bookAgain('2027-01-20');

    await pressButton(/^Mobility needs/);
    expect(screen.getByRole('heading', { name: 'Your details' })).toBeOnTheScreen();
    await pressButton('Back');
    await pressButton('Request trip');

    expect(api.getRequests('POST /ct/bookings')[0]?.body.date).toBe('2027-01-20');
  });

  test('a removed return is not sent', async () => {
    const { api } = await bookAgain('2027-01-20');

    await pressButton('Remove return');
    await pressButton('Request trip');

    expect(api.getRequests('POST /ct/bookings')[0]?.body).not.toHaveProperty('returnTime');
  });

  test('today is refused and not sent', async () => {
    const { api } = await bookAgain('2027-01-12');

    await pressButton('Request trip');

    expect(screen.getByText(/at least 1 day ahead/)).toBeOnTheScreen();
    expect(api.getRequests('POST /ct/bookings')).toEqual([]);
  });

  test('a retry repeats the id', async () => {
    const { api } = await bookAgain('2027-01-20');

    await pressButton('Request trip');
    await pressButton('Request trip');

    const [firstRequest, secondRequest] = api.getRequests('POST /ct/bookings');
    expect(secondRequest?.body.id).toBe(firstRequest?.body.id);
  });

  test("the server's refusal is shown in the traveller's words", async () => {
    await bookAgain('2027-01-20', { 'POST /ct/bookings': replyWithProblem(422, 'outside_region') });

    await pressButton('Request trip');

    expect(screen.getByText('Pick-up and drop-off must be inside the region')).toBeOnTheScreen();
  });

  test('it is in My bookings before the list has reloaded', async () => {
    const { api } = await bookAgain('2027-01-20', {
      'POST /ct/bookings': buildBooking({ id: 'new', date: '2027-01-20', status: 'requested' }),
    });
    api.stub({ 'GET /ct/bookings': replyNever });

    await pressButton('Request trip');

    expect(getCurrentRoute()).toMatchObject({ name: 'CommunityTransport' });
    expect(screen.getByRole('button', { name: /^Wednesday 20 January, To Civic Centre, Requested/ })).toBeOnTheScreen();
  });

  test.each([
    ['2027-01-12T16:59:00Z', 'You can cancel until 17:00 today'],
    ['2027-01-12T17:00:00Z', /^You won't be able to cancel this trip/],
  ])("at %s, tomorrow's trip says %s before it is sent", async (now, expectedText) => {
    jest.setSystemTime(Date.parse(now));

    await bookAgain('2027-01-13');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('cancelling', () => {
  test('a confirmed cancellation shows the new status', async () => {
    const { api } = await openBooking({ 'POST /ct/bookings/booking-1/cancel': buildBooking({ status: 'cancelled' }) });
    api.stub({ 'GET /ct/bookings': replyNever });

    await pressButton('Cancel booking');

    expect(screen.getByText('You cancelled this trip.')).toBeOnTheScreen();
  });

  test('declining the confirmation keeps the booking', async () => {
    const { api, platform } = await openBooking();
    platform.requestConfirmation.mockResolvedValue(false);

    await pressButton('Cancel booking');

    expect(api.getRequests('POST /ct/bookings/:id/cancel')).toEqual([]);
  });

  test('after the deadline, an explanation replaces the button', async () => {
    jest.setSystemTime(Date.parse('2027-01-14T17:00:00Z'));

    await openBooking();

    expect(screen.getByText(/^Cancellations closed at 17:00 today/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cancel booking' })).toBeNull();
  });

  test('a booking that was declined meanwhile shows its real status', async () => {
    const { api } = await openBooking({
      'POST /ct/bookings/booking-1/cancel': replyWithProblem(422, 'invalid_status_transition'),
    });
    api.stub({ 'GET /ct/bookings': { bookings: [buildBooking({ status: 'declined' })] } });

    await pressButton('Cancel booking');

    expect(screen.getByText('Declined')).toBeOnTheScreen();
  });
});

test("My bookings shows the council's answer when it comes back into view", async () => {
  const { api } = await openAsRegistered('CommunityTransport');
  await pressButton(/^Your details/);
  api.stub({ 'GET /ct/bookings': { bookings: [buildBooking({ status: 'declined' })] } });

  await pressButton('Back');

  expect(screen.getByRole('button', { name: /To Civic Centre, Declined/ })).toBeOnTheScreen();
});

test('My bookings shows the saved list after a restart offline', async () => {
  const { platform, unmount } = await openAsRegistered('CommunityTransport');
  unmount();
  platform.setOnline(false);

  await renderScreen('CommunityTransport', undefined, { platform });
  await settleApp();

  expect(screen.getByRole('button', { name: /^Friday 15 January, To Civic Centre/ })).toBeOnTheScreen();
  expect(screen.getByText('Updated 08:42')).toBeOnTheScreen();
});

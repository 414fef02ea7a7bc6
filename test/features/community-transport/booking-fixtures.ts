import type { ScreenParams } from '@/navigation/routes';
import type { Schema } from '@/shared/api/types';
import { createSignedInPlatform, REGISTERED_PROFILE, SESSION } from '@test/support/accounts';
import { settleApp } from '@test/support/interactions';
import { renderScreen } from '@test/support/render-screen';
import { stubApi } from '@test/support/stub-api';

/** A confirmed trip on Friday 15 January 2027. */
export function buildBooking(overrides: Partial<Schema<'Booking'>> = {}): Schema<'Booking'> {
  return {
    id: 'booking-1',
    userId: SESSION.userId,
    date: '2027-01-15',
    outboundTime: '07:50',
    returnTime: '17:15',
    pickup: { label: 'Orchard Close', lat: 52, lon: -1 },
    dropoff: { label: 'Civic Centre · Town hall · Newtown', lat: 52.02, lon: -1 },
    passengers: 2,
    status: 'confirmed',
    cancelBy: '2027-01-14T17:00:00.000Z',
    createdAt: '2027-01-10T09:00:00.000Z',
    ...overrides,
  };
}

export async function openAsRegistered<Name extends keyof ScreenParams>(
  name: Name,
  params?: ScreenParams[Name],
  stubs = {},
) {
  const api = stubApi({ 'GET /me': REGISTERED_PROFILE, 'GET /ct/bookings': { bookings: [buildBooking()] }, ...stubs });
  const platform = await createSignedInPlatform();
  const { unmount } = await renderScreen(name, params, { platform });
  await settleApp();
  return { api, platform, unmount };
}

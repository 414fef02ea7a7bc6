import { screen } from '@testing-library/react-native';

import { SessionProvider } from '@/features/account';
import { NextBookingCard } from '@/features/community-transport';
import { createSignedInPlatform, REGISTERED_PROFILE } from '@test/support/accounts';
import { settleApp } from '@test/support/interactions';
import { renderWithProviders } from '@test/support/render';
import { stubApi } from '@test/support/stub-api';

import { buildBooking } from './booking-fixtures';

const card = <NextBookingCard onBook={jest.fn()} onOpen={jest.fn()} />;

test('the card shows the next trip', async () => {
  stubApi({ 'GET /me': REGISTERED_PROFILE, 'GET /ct/bookings': { bookings: [buildBooking({ date: '2027-01-13' })] } });

  await renderWithProviders(card, { platform: await createSignedInPlatform(), Wrapper: SessionProvider });
  await settleApp();

  expect(screen.getByText('Tomorrow, to Civic Centre')).toBeOnTheScreen();
  expect(screen.getByText('Pick-up 07:50 · return 17:15 · 2 passengers')).toBeOnTheScreen();
});

test('signed out, the card introduces the service and requests nothing', async () => {
  const api = stubApi({});

  await renderWithProviders(card, { Wrapper: SessionProvider });

  expect(screen.getByRole('button', { name: 'How it works' })).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

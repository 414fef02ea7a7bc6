import { randomUUID } from 'node:crypto';
import { getToday } from '../../src/clock.js';
import { addDays } from '../../src/routing/transit/calendar.js';
import { REGISTRATION, type Traveller } from './accounts.js';
import type { TestServer } from './server.js';

/** A valid request for a trip in three days. */
export function buildBookingRequest(server: TestServer, overrides = {}) {
  const { stops } = server.context.regionStore.getRegion();
  const [firstStop, lastStop] = [stops[0], stops.at(-1)!];
  return {
    id: randomUUID(),
    date: addDays(getToday(server.clock), 3),
    outboundTime: '07:50',
    returnTime: '17:15',
    pickup: { label: REGISTRATION.homeAddress, lat: firstStop.lat, lon: firstStop.lon },
    dropoff: { label: REGISTRATION.workAddress, lat: lastStop.lat, lon: lastStop.lon },
    passengers: 1,
    ...overrides,
  };
}

export async function postBooking(server: TestServer, traveller: Traveller, overrides = {}) {
  return (await traveller.post('/ct/bookings', buildBookingRequest(server, overrides)).expect(201)).body;
}

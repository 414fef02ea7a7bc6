import type { Schema } from '../../src/shared/api/types';
import { addDays } from '../../src/shared/time/london-time';
import { firstStop, formatOffset, lastStop, today } from './travel-responses';

const userId = '00000000-0000-4000-8000-000000000001';

export const profile: Schema<'UserProfile'> = {
  userId,
  email: 'sam@example.com',
  ctRegistered: true,
  name: 'Sam Taylor',
  phone: '+441164960123',
  homeAddress: '1 Market Place',
  workAddress: 'Hospital Road',
  createdAt: formatOffset(0),
};

export const booking: Schema<'Booking'> = {
  id: '00000000-0000-4000-8000-000000000002',
  userId,
  date: addDays(today, 3),
  outboundTime: '07:50',
  pickup: { label: firstStop.name, lat: firstStop.lat, lon: firstStop.lon },
  dropoff: { label: lastStop.name, lat: lastStop.lat, lon: lastStop.lon },
  passengers: 1,
  status: 'requested',
  cancelBy: formatOffset(2 * 24 * 60),
  createdAt: formatOffset(0),
};

export const report: Schema<'Report'> = {
  id: '00000000-0000-4000-8000-000000000003',
  userId,
  stopId: firstStop.id,
  stopName: firstStop.name,
  lat: firstStop.lat,
  lon: firstStop.lon,
  category: 'shelter',
  description: 'The side panel is cracked.',
  photoUrls: [],
  status: 'submitted',
  history: [{ status: 'submitted', changedAt: formatOffset(0) }],
  pendingUpload: false,
  createdAt: formatOffset(0),
};

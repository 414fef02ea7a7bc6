import type { operations } from '../../src/shared/api/generated/schema';
import type { ResponseBody } from '../../src/shared/api/types';
import { booking, profile, report } from './account-responses';
import {
  departures,
  firstStop,
  formatOffset,
  journeyOption,
  places,
  route,
  stops,
  timetables,
  trip,
} from './travel-responses';

/** The body of each operation, by its id in openapi.json. Operations that answer 204 need no entry. */
export const RESPONSES: { [Id in keyof operations]?: ResponseBody<Id> } = {
  listStops: { stops, routes: [route] },
  listDepartures: { departures },
  getTrip: trip,
  getTimetables: timetables,
  searchPlaces: { places },
  reversePlace: { places },
  planJourneys: { options: [journeyOption] },
  getCarClub: {
    vehicles: [
      {
        id: 'car',
        model: 'Toyota Yaris',
        bayName: 'Market Place',
        lat: firstStop.lat,
        lon: firstStop.lon,
        available: true,
      },
    ],
    bookingUrl: 'https://cars.example/book',
    updatedAt: formatOffset(0),
  },
  listFeedPosts: {
    posts: [
      {
        id: 'post',
        text: 'High Street has reopened.',
        postedAt: formatOffset(-30),
        url: '',
        routeNumbers: [],
        stopIds: [],
      },
    ],
  },
  listContacts: { contacts: [{ id: 'enquiries', group: 'Buses', name: 'Travel enquiries', phone: '0116 496 0100' }] },
  verifySignInCode: { token: 'fake-token', profile },
  getProfile: profile,
  saveRegistration: profile,
  listBookings: { bookings: [booking] },
  createBooking: booking,
  cancelBooking: { ...booking, status: 'cancelled' },
  listReports: { reports: [report] },
  createReport: report,
  listOpenReports: { reports: [] },
  uploadReportPhotos: { photoUrls: [] },
};

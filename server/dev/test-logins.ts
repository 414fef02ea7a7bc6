import { DateTime } from 'luxon';
import { LOCAL_TIME_ZONE } from '../src/clock.js';
import type { AppContext } from '../src/context.js';
import { computeDistanceM } from '../src/geo/index.js';
import { findUserId, upsertUser } from '../src/modules/auth/users.js';
import type { BookingStatus } from '../src/modules/community-transport/rules.js';
import { createBooking, saveRegistration } from '../src/modules/community-transport/service.js';
import { changeBookingStatus } from '../src/modules/community-transport/status-changes.js';
import { changeReportStatus } from '../src/modules/reports/moderation.js';
import type { ReportCategory, ReportStatus } from '../src/modules/reports/rules.js';
import { saveReport, saveReportPhotos } from '../src/modules/reports/service.js';
import type { Stop } from '../src/modules/stops/schemas.js';
import { drawSamplePhoto } from './sample-photo.js';

export const SAMPLE_OFFICER_EMAIL = 'officer@council.example';

const REGISTERED_LOGIN = { email: 'megan@example.com', description: 'registered, with bookings and reports' };
const NEW_LOGIN = { email: 'owen@example.com', description: 'not registered for community transport' };

const SAMPLE_BOOKINGS: { dayOffset: number; statuses: BookingStatus[]; note?: string }[] = [
  { dayOffset: -9, statuses: ['declined'], note: 'The minibus is full that morning. Sorry.' },
  { dayOffset: -4, statuses: ['confirmed', 'completed'] },
  { dayOffset: 2, statuses: ['confirmed'], note: 'Your driver is Alun. He will ring when he is outside.' },
  { dayOffset: 5, statuses: [] },
];

const SAMPLE_REPORTS: {
  dayOffset: number;
  category: ReportCategory;
  description: string;
  statuses: ReportStatus[];
  note?: string;
}[] = [
  {
    dayOffset: -29,
    category: 'timetableCase',
    description: 'The cover is cracked and rain has soaked the timetable.',
    statuses: ['acknowledged', 'scheduled', 'resolved'],
    note: 'We have fitted a new case and timetable.',
  },
  {
    dayOffset: -6,
    category: 'lighting',
    description: 'The light in the shelter has been out all week.',
    statuses: ['acknowledged', 'scheduled'],
    note: 'An electrician will visit next week.',
  },
  { dayOffset: -1, category: 'shelter', description: 'The middle glass panel is cracked right across.', statuses: [] },
];

function getLocalTime(context: AppContext, dayOffset: number): DateTime {
  return DateTime.fromJSDate(context.clock.now(), { zone: LOCAL_TIME_ZONE }).plus({ days: dayOffset });
}

/** The context with its clock moved, so that the real services write a believable history. */
function shiftClock(context: AppContext, dayOffset: number): AppContext {
  return { ...context, clock: { now: () => getLocalTime(context, dayOffset).toJSDate() } };
}

/** The officer's changes that lead through `statuses`. The note is attached to the last. */
function buildStatusChanges<Status extends string>({ statuses, note }: { statuses: Status[]; note?: string }) {
  return statuses.map((status, index) => ({
    status,
    expectedVersion: index + 1,
    officerEmail: SAMPLE_OFFICER_EMAIL,
    note: index === statuses.length - 1 ? note : undefined,
  }));
}

async function seedBookings(context: AppContext, userId: string, homeStop: Stop, workStop: Stop): Promise<void> {
  await saveRegistration(context, userId, {
    name: 'Megan Price',
    phone: '+441134960123',
    homeAddress: `14 Orchard Close, near ${homeStop.name}`,
    workAddress: `Unit 3, ${workStop.name}`,
    mobilityNeeds: 'I use a folding wheelchair.',
  });
  for (const sample of SAMPLE_BOOKINGS) {
    const { id } = await createBooking(shiftClock(context, sample.dayOffset - 6), userId, {
      date: getLocalTime(context, sample.dayOffset).toFormat('yyyy-MM-dd'),
      outboundTime: '07:50',
      returnTime: '17:15',
      pickup: { label: homeStop.name, lat: homeStop.lat, lon: homeStop.lon },
      dropoff: { label: workStop.name, lat: workStop.lat, lon: workStop.lon },
      passengers: 1,
    });
    for (const change of buildStatusChanges(sample)) {
      const dayOffset = change.status === 'completed' ? sample.dayOffset : sample.dayOffset - 5;
      await changeBookingStatus(shiftClock(context, dayOffset), id, change);
    }
  }
}

async function seedReports(context: AppContext, userId: string, stops: Stop[]): Promise<void> {
  for (const [sampleIndex, sample] of SAMPLE_REPORTS.entries()) {
    const { category, description, dayOffset } = sample;
    const stopId = stops[(sampleIndex * 4) % stops.length].id;
    const reportContext = shiftClock(context, dayOffset);
    const { id } = await saveReport(reportContext, userId, { stopId, category, description });
    await saveReportPhotos(reportContext, userId, id, [await drawSamplePhoto(category)]);
    for (const [changeIndex, change] of buildStatusChanges(sample).entries()) {
      await changeReportStatus(shiftClock(context, dayOffset + 1 + changeIndex * 2), id, change);
    }
  }
}

/** Creates the test accounts that are missing. They sign in like any other, with a code from the local inbox. */
export async function seedTestLogins(context: AppContext): Promise<{ email: string; description: string }[]> {
  await upsertUser(context, NEW_LOGIN.email);

  if (!(await findUserId(context.database, REGISTERED_LOGIN.email))) {
    const { stops, info } = context.regionStore.getRegion();
    const centralStops = stops
      .filter((stop) => stop.type === 'bus')
      .sort((a, b) => computeDistanceM(a, info.center) - computeDistanceM(b, info.center));
    const userId = await upsertUser(shiftClock(context, -30), REGISTERED_LOGIN.email);
    await seedBookings(context, userId, centralStops[Math.floor(centralStops.length / 2)], centralStops[0]);
    await seedReports(context, userId, centralStops);
  }
  return [REGISTERED_LOGIN, NEW_LOGIN];
}

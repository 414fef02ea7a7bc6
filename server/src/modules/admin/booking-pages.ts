import express, { type Request, type Response, type Router } from 'express';
import { z } from 'zod';
import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import { attemptFormAction, describeProblem, sendPage } from '../../http/pages/page.js';
import { parseInput } from '../../http/parse-input.js';
import { addDays } from '../../routing/transit/calendar.js';
import { BOOKING_STATUSES, OFFICER_BOOKING_TRANSITIONS } from '../community-transport/rules.js';
import { changeBookingStatus } from '../community-transport/status-changes.js';
import { formatBookingsCsv } from './booking-export.js';
import { countUnansweredBookings, getBookingDate, listDayBookings } from './booking-queries.js';
import { getUuidParameter, MAX_NOTE_LENGTH, parseStatusChange } from './forms.js';

const dayQuerySchema = z.object({ date: z.iso.date().startsWith('2').optional() });

export function createBookingPages(context: AppContext): Router {
  const { database, clock } = context;
  const router = express.Router();

  /** The default is tomorrow, whose bookings are the most urgent to answer. */
  function getRequestedDate(request: Request): string {
    return parseInput(dayQuerySchema, request.query, 'query').date ?? addDays(getToday(clock), 1);
  }

  async function sendDayPage(response: Response, date: string, formState = {}): Promise<void> {
    sendPage(response, 'admin/bookings', {
      ...formState,
      date,
      previousDate: addDays(date, -1),
      nextDate: addDays(date, 1),
      bookings: await listDayBookings(database, date),
      unansweredDays: await countUnansweredBookings(database, getToday(clock)),
      transitions: OFFICER_BOOKING_TRANSITIONS,
      maxNoteLength: MAX_NOTE_LENGTH,
    });
  }

  router.get('/', (request, response) => sendDayPage(response, getRequestedDate(request)));

  router.get('/export', async (request, response) => {
    const date = getRequestedDate(request);
    response.attachment(`bookings-${date}.csv`).send(formatBookingsCsv(await listDayBookings(database, date)));
  });

  router.post('/:id/status', async (request, response) => {
    const bookingId = getUuidParameter(request, 'id');
    const change = parseStatusChange(request, response, BOOKING_STATUSES);
    const date = await getBookingDate(database, bookingId);
    const problem = await attemptFormAction(response, () => changeBookingStatus(context, bookingId, change));
    if (problem)
      await sendDayPage(response, date, { error: describeProblem(problem), notes: { [bookingId]: change.note } });
    else response.redirect(303, `/admin/bookings?date=${date}&result=status-changed#${bookingId}`);
  });

  return router;
}

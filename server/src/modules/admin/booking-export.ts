import { stringify } from 'csv-stringify/sync';
import { formatters } from '../../http/pages/formatters.js';
import type { DayBooking } from './booking-queries.js';

const COLUMNS: Record<string, (booking: DayBooking) => string | number | null | undefined> = {
  Date: (booking) => booking.date,
  Outbound: (booking) => booking.outboundTime,
  Return: (booking) => booking.returnTime,
  Status: (booking) => booking.status,
  Name: (booking) => booking.name,
  // The national form has a space, so a spreadsheet keeps it as text with its leading zero.
  Phone: (booking) => booking.phone && formatters.phone(booking.phone),
  Passengers: (booking) => booking.passengers,
  'Pick-up': (booking) => booking.pickup?.label,
  'Pick-up latitude': (booking) => booking.pickup?.lat,
  'Pick-up longitude': (booking) => booking.pickup?.lon,
  'Drop-off': (booking) => booking.dropoff?.label,
  'Drop-off latitude': (booking) => booking.dropoff?.lat,
  'Drop-off longitude': (booking) => booking.dropoff?.lon,
  'Mobility needs': (booking) => booking.mobilityNeeds,
  Note: (booking) => booking.note,
};

/**
 * Prefixes an apostrophe wherever a spreadsheet could start a formula: at the start of the text, and after a character
 * that it may treat as a separator. csv-stringify's own option would also prefix negative longitudes.
 */
function escapeFormulas(text: string): string {
  return text.replace(/(^|[;\t\r\n])(?=[\s"]*[=+\-@＝＋－＠])/g, "$1'");
}

/** With a byte-order mark, without which Excel does not read the file as UTF-8. */
export function formatBookingsCsv(bookings: DayBooking[]): string {
  const rows = bookings.map((booking) => Object.values(COLUMNS).map((getValue) => getValue(booking)));
  return stringify([Object.keys(COLUMNS), ...rows], {
    bom: true,
    record_delimiter: 'windows',
    quoted_string: true,
    cast: { string: escapeFormulas },
  });
}

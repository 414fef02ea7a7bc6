import { DateTime } from 'luxon';
import { DOMAIN_RULES } from '../../domain-rules.js';
import type { MailContent } from '../mail/mailer.js';
import { renderMail } from '../mail/render-mail.js';
import type { Booking } from './schemas.js';

/** The e-mail for a booking's current status, or undefined if that status is not announced. */
export function renderBookingMail(booking: Booking, now: Date): MailContent | undefined {
  const date = DateTime.fromISO(booking.date, { locale: 'en-GB' }).toFormat('cccc d LLLL');
  const details = [
    { label: 'Date', value: date },
    { label: 'Pick-up', value: `${booking.outboundTime} from ${booking.pickup.label}` },
    { label: 'Drop-off', value: booking.dropoff.label },
    { label: 'Return', value: booking.returnTime ?? 'One way' },
    { label: 'Passengers', value: String(booking.passengers) },
    ...(booking.note ? [{ label: 'Note', value: booking.note }] : []),
  ];

  if (booking.status === 'confirmed') {
    return renderMail({
      subject: `Your trip on ${date} is confirmed`,
      title: 'Your trip is confirmed',
      introduction: 'Community transport will pick you up as you asked.',
      details,
      closing:
        now < new Date(booking.cancelBy)
          ? `If your plans change, cancel in the app by ${DOMAIN_RULES.booking.cancellationTime} the day before.`
          : 'If your plans change, please contact the council.',
    });
  }
  if (booking.status === 'declined') {
    return renderMail({
      subject: `We can’t run your trip on ${date}`,
      title: 'We can’t run this trip',
      introduction: 'Sorry, community transport can’t take you this time.',
      details,
      closing: 'You can ask for another day or time in the app, or plan the journey by bus or train.',
    });
  }
  return undefined;
}

import type { Schema } from '@/shared/api/types';

export type Departure = Schema<'Departure'>;
export type TripDetail = Schema<'TripDetail'>;
export type TripStop = Schema<'TripStop'>;
export type Timetables = Schema<'Timetables'>;
export type TimetableCalendar = Schema<'TimetableCalendar'>;
export type RouteTimetable = Schema<'RouteTimetable'>;
export type TimetablePattern = Schema<'TimetablePattern'>;
export type PatternTrip = Schema<'PatternTrip'>;

export type TripReference = Pick<Departure, 'tripId' | 'serviceDate'>;

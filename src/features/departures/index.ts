export {
  describeDeparture,
  formatPlatform,
  formatPunctuality,
  formatVehicleName,
  getCountdown,
  GRACE_MS,
} from './departure-display';
export { getDepartureKey } from './DepartureList';
export { StopBoards } from './StopBoards';
export { StopDepartures } from './StopDepartures';
export { StopTimeline } from './StopTimeline';
export { canBoardAt, getArrivalTime, getDepartureTime, listPatternStops, type RouteStop } from './timetable/pattern';
export { listScheduledDepartures } from './timetable/scheduled-departures';
export { getDayIndex, getServiceDate, isServiceRunning, toEpochMs } from './timetable/service-calendar';
export { useTimetables, useTimetableSync } from './timetable/useTimetables';
export { toTripParams, type TripStopDisplay } from './trip-display';
export { TripScreen } from './TripScreen';
export type * from './types';
export { MAX_RESPONSE_AGE_MS, REFRESH_INTERVAL_MS, useRefreshLiveData } from './useLiveQuery';
export { useTrip } from './useTrip';

export { RouteTimetableScreen } from './route/RouteTimetableScreen';
export { StopTimetableScreen } from './stop/StopTimetableScreen';
export { TimetablesScreen } from './TimetablesScreen';

export const RouteTimetableScreen = () => null;
export const StopTimetableScreen = () => null;
export const TimetablesScreen = () => null;

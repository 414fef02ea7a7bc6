export { RouteDetailScreen } from './detail/RouteDetailScreen';
export { buildJourneyOverlay, getLegColor } from './journey-overlay';
export { formatRideName, formatRideStatus, getLegRoute, isRide } from './legs';
export { ManeuverIcon } from './ManeuverIcon';
export { PlanScreen } from './plan/PlanScreen';
export { ResultsMapScreen } from './results/ResultsMapScreen';
export { ResultsScreen } from './results/ResultsScreen';
export type * from './types';

export { RouteDetailScreen } from './detail/RouteDetailScreen';
export { buildJourneyOverlay, getLegColor } from './journey-overlay';
export { formatLegOrigin, formatRideName, getLegRoute, getManeuverIcon, isRide } from './legs';
export { PlanScreen } from './plan/PlanScreen';
export { ResultsMapScreen } from './results/ResultsMapScreen';
export { ResultsScreen } from './results/ResultsScreen';

export { findNearestStops } from './nearest-stops';
export { listStopRoutes, sortRoutes } from './route-order';
export { StarButton } from './StarButton';
export { formatStopDirection, formatStopLabel, STOP_TYPE_ICONS, STOP_TYPE_NAMES } from './stop-labels';
export { searchStops } from './stop-search';
export { createTextSearch } from './text-search';
export type { RouteSummary, Stop, StopCatalogue, StopList } from './types';
export { useStarredStops } from './useStarredStops';
export { REGION_DATA_STALE_TIME_MS, useStops } from './useStops';

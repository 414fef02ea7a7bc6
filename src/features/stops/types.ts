import type { Schema } from '@/shared/api/types';

export type Stop = Schema<'Stop'>;
export type RouteSummary = Schema<'RouteSummary'>;
export type StopList = Schema<'StopList'>;

export interface StopCatalogue extends StopList {
  stopsById: ReadonlyMap<string, Stop>;
  routesById: ReadonlyMap<string, RouteSummary>;
}

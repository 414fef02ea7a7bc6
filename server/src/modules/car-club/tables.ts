import type { Generated, JSONColumnType } from 'kysely';
import type { Vehicle } from './schemas.js';

export interface CarClubTables {
  /** At most one row: the operator's latest list. */
  carClubSnapshots: { isSingleton: Generated<boolean>; vehicles: JSONColumnType<Vehicle[]>; receivedAt: Date };
}

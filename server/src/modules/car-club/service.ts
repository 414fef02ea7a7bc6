import type { AppContext } from '../../context.js';
import { containsCoordinate } from '../../geo/index.js';
import { createRuleError } from '../../http/problem.js';
import type { CarClub, Vehicle } from './schemas.js';

/** The operator's latest list, unless car-club.csv was imported after it. */
export async function getCarClub({ database, regionStore }: AppContext): Promise<CarClub> {
  const { vehicles, importedAt, info } = regionStore.getRegion();
  const bookingUrl = info.carClubBookingUrl;
  const snapshot = await database.selectFrom('carClubSnapshots').selectAll().executeTakeFirst();

  if (snapshot && bookingUrl && (vehicles.length === 0 || snapshot.receivedAt >= importedAt)) {
    return { vehicles: snapshot.vehicles, bookingUrl, updatedAt: snapshot.receivedAt.toISOString() };
  }
  return { vehicles, bookingUrl, updatedAt: importedAt.toISOString() };
}

/** Stores the vehicles that are inside the region, and returns the ids of the others. */
export async function replaceVehicles({ database, regionStore, clock }: AppContext, vehicles: Vehicle[]) {
  const { boundary, info } = regionStore.getRegion();
  if (!info.carClubBookingUrl) {
    throw createRuleError(
      'vehicles',
      'booking_url_missing',
      'Set carClubBookingUrl in region.json and import it first',
    );
  }

  const insideVehicles = vehicles.filter((vehicle) => containsCoordinate(boundary, vehicle));
  if (vehicles.length > 0 && insideVehicles.length === 0) {
    throw createRuleError(
      'vehicles',
      'outside_region',
      'No vehicle is inside the region; check the order of lat and lon',
    );
  }

  const values = { vehicles: JSON.stringify(insideVehicles), receivedAt: clock.now() };
  await database
    .insertInto('carClubSnapshots')
    .values(values)
    .onConflict((conflict) => conflict.column('isSingleton').doUpdateSet(values))
    .execute();

  const outsideRegionIds = vehicles.filter((vehicle) => !insideVehicles.includes(vehicle)).map(({ id }) => id);
  return { storedCount: insideVehicles.length, outsideRegionIds };
}

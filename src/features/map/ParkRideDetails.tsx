import type { Schema } from '@/shared/api/types';
import { formatCount } from '@/shared/text/format-count';

import { DetailGrid, type Detail } from './DetailGrid';

/** An unknown value is left out. */
export function ParkRideDetails({ parkRide: { spaces, hours } }: { parkRide: Schema<'ParkRide'> }) {
  const details: Detail[] = [];
  if (spaces !== undefined)
    details.push({ icon: 'car-outline', title: formatCount(spaces, 'space'), note: 'In total' });
  if (hours) details.push({ icon: 'time-outline', title: 'Opening hours', note: hours });
  return details.length > 0 ? <DetailGrid details={details} color="park-and-ride" isWide /> : null;
}

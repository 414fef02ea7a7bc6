import type { Schema } from '@/shared/api/types';
import { Text } from '@/shared/ui';

import { DetailGrid, type Detail } from './DetailGrid';

const FACILITIES: Record<Schema<'FacilityKind'>, Detail> = {
  stepFree: { title: 'Step-free access', icon: 'accessibility-outline' },
  ticketOffice: { title: 'Ticket office', icon: 'ticket-outline' },
  toilets: { title: 'Toilets', icon: ['woman-outline', 'man-outline'] },
  waitingRoom: { title: 'Waiting room', icon: 'time-outline' },
  parking: { title: 'Parking', icon: 'car-outline' },
  cycleStorage: { title: 'Cycle storage', icon: 'bicycle-outline' },
};

export function StationFacilities({ facilities }: { facilities: Schema<'StationFacility'>[] }) {
  const details = Object.entries(FACILITIES).flatMap(([kind, appearance]) =>
    facilities.filter((facility) => facility.kind === kind).map(({ note }) => ({ ...appearance, note })),
  );
  if (details.length === 0)
    return <Text variant="supporting">We have no details of the facilities at this station.</Text>;
  return <DetailGrid details={details} color="info" />;
}

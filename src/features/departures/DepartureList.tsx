import { DividedList, Text } from '@/shared/ui';

import { DepartureRow } from './DepartureRow';
import type { Departure } from './types';

interface DepartureListProps {
  departures: Departure[] | undefined;
  nowMs: number;
  onDeparturePress(departure: Departure): void;
}

export function getDepartureKey({ serviceDate, tripId, stopPosition }: Departure): string {
  return `${serviceDate} ${tripId} ${stopPosition}`;
}

export function DepartureList({ departures = [], nowMs, onDeparturePress }: DepartureListProps) {
  if (departures.length === 0) {
    return (
      <Text color="foreground-secondary" className="py-3">
        Nothing is timetabled to leave from here. Try a stop close by.
      </Text>
    );
  }
  return (
    <DividedList>
      {departures.map((departure) => (
        <DepartureRow key={getDepartureKey(departure)} departure={departure} nowMs={nowMs} onPress={onDeparturePress} />
      ))}
    </DividedList>
  );
}

import { View } from 'react-native';

import { StopDepartures, type Departure } from '@/features/departures';
import { Notices } from '@/features/feed';
import { StarButton, formatStopDirection, formatStopLabel, listStopRoutes, useStops } from '@/features/stops';
import type { Schema } from '@/shared/api/types';
import { Button, Section, Sheet, type SheetProps } from '@/shared/ui';

import { ParkRideDetails } from './ParkRideDetails';
import { StationFacilities } from './StationFacilities';
import { StopRoutes } from './StopRoutes';

const DEPARTURE_COUNTS = { bus: 5, station: 3, parkride: 3 };
/** Leaves enough of the map to show the selected pin. */
const MAX_HEIGHT_FRACTION = 0.78;

interface StopSheetProps extends Pick<SheetProps, 'eyebrow' | 'onClose' | 'onHeightChange'> {
  stop: Schema<'Stop'>;
  onDeparturePress(departure: Departure): void;
  onPlan(endpoints: Partial<Record<'from' | 'to', Schema<'JourneyPoint'>>>): void;
  onTimetablePress(): void;
  onReportPress(): void;
}

/** The sheet of a bus stop, a station or a Park & Ride site. */
export function StopSheet(props: StopSheetProps) {
  const { stop, onDeparturePress, onPlan, onTimetablePress, onReportPress, ...sheetProps } = props;
  const { data: catalogue } = useStops();
  const routes = catalogue ? listStopRoutes(catalogue, stop) : [];
  const hasDepartures = stop.type !== 'parkride' || stop.boardingStopIds.length > 0;
  const point = { label: formatStopLabel(stop), lat: stop.lat, lon: stop.lon, stopId: stop.id };
  const departures = (
    <StopDepartures stop={stop} limit={DEPARTURE_COUNTS[stop.type]} onDeparturePress={onDeparturePress} />
  );

  return (
    <Sheet
      isOpen
      hasBackdrop={false}
      maxHeightFraction={MAX_HEIGHT_FRACTION}
      title={stop.name.replace('Park & Ride', 'Park\u00A0&\u00A0Ride')}
      subtitle={formatStopDirection(stop) ?? stop.locality}
      headerAction={hasDepartures && <StarButton stop={stop} />}
      {...sheetProps}
    >
      {stop.type === 'station' && <StationFacilities facilities={stop.facilities ?? []} />}
      {stop.parkRide && <ParkRideDetails parkRide={stop.parkRide} />}
      <StopRoutes routes={routes} />
      <Notices routeNumbers={routes.map(({ number }) => number)} stopIds={[stop.id, ...stop.boardingStopIds]} />
      {hasDepartures && (stop.type === 'bus' ? departures : <Section title="Next departures">{departures}</Section>)}
      <View className="gap-1">
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Plan from here"
            variant={stop.type === 'bus' ? 'primary' : 'secondary'}
            className="grow"
            onPress={() => onPlan({ from: point })}
          />
          <Button
            label="Plan to here"
            variant={stop.type === 'bus' ? 'secondary' : 'primary'}
            className="grow"
            onPress={() => onPlan({ to: point })}
          />
        </View>
        <View className="flex-row flex-wrap gap-x-2">
          {hasDepartures && (
            <Button label="Timetable" icon="time-outline" variant="quiet" className="grow" onPress={onTimetablePress} />
          )}
          {stop.type === 'bus' && (
            <Button
              label="Report damage"
              icon="construct-outline"
              variant="quiet"
              className="grow"
              onPress={onReportPress}
            />
          )}
        </View>
      </View>
    </Sheet>
  );
}

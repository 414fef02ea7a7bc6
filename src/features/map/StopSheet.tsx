import { View } from 'react-native';

import { StopDepartures, toTripParams } from '@/features/departures';
import { Notices } from '@/features/feed';
import { StarButton, formatStopDirection, formatStopLabel, listStopRoutes, useStops } from '@/features/stops';
import { openTab, useAppNavigation } from '@/navigation/routes';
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
}

/** The sheet of a bus stop, a station or a Park & Ride site. */
export function StopSheet({ stop, ...sheetProps }: StopSheetProps) {
  const navigation = useAppNavigation();
  const { data: catalogue } = useStops();
  const routes = catalogue ? listStopRoutes(catalogue, stop) : [];
  const hasDepartures = stop.type !== 'parkride' || stop.boardingStopIds.length > 0;
  const stopParams = { stopId: stop.id };
  const point = { label: formatStopLabel(stop), lat: stop.lat, lon: stop.lon, ...stopParams };
  const departures = (
    <StopDepartures
      stop={stop}
      limit={DEPARTURE_COUNTS[stop.type]}
      onDeparturePress={(departure) => navigation.navigate('Trip', toTripParams(departure))}
    />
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
            onPress={() => openTab(navigation, 'Plan', { from: point })}
          />
          <Button
            label="Plan to here"
            variant={stop.type === 'bus' ? 'secondary' : 'primary'}
            className="grow"
            onPress={() => openTab(navigation, 'Plan', { to: point })}
          />
        </View>
        <View className="flex-row flex-wrap gap-x-2">
          {hasDepartures && (
            <Button
              label="Timetable"
              icon="time-outline"
              variant="quiet"
              className="grow"
              onPress={() => navigation.navigate('StopTimetable', stopParams)}
            />
          )}
          {stop.type === 'bus' && (
            <Button
              label="Report damage"
              icon="construct-outline"
              variant="quiet"
              className="grow"
              onPress={() => navigation.navigate('ReportDamage', stopParams)}
            />
          )}
        </View>
      </View>
    </Sheet>
  );
}

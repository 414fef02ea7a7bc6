import { formatAvailability } from '@/features/car-club';
import { formatStopDirection, useStops } from '@/features/stops';
import { computeDistanceM, type Coordinate } from '@/shared/geo/coordinate';
import type { MapPin } from '@/shared/map/map-types';
import { DividedList, Section, Sheet, StateCard } from '@/shared/ui';

import { PIN_KINDS, LAYERS } from './pin-presentation';
import { PinRow } from './PinRow';

const ROW_COUNTS = { bus: 6, station: 4, parkride: 3, car: 3 };

interface PinListSheetProps {
  pins: MapPin[];
  center: Coordinate;
  onSelect(pinId: string): void;
  onClose(): void;
}

/** The nearest pins of each layer, for anyone who cannot see the map or press a pin. */
export function PinListSheet({ pins, center, onSelect, onClose }: PinListSheetProps) {
  const { data: catalogue } = useStops();
  const items = pins
    .map((pin) => ({ pin, distanceM: computeDistanceM(center, pin) }))
    .sort((a, b) => a.distanceM - b.distanceM);

  function getRowText(pin: MapPin) {
    const stop = catalogue?.stopsById.get(pin.id);
    if (!stop) return { title: pin.label, subtitle: formatAvailability({ available: !pin.isDimmed }) };
    return { title: stop.name, subtitle: formatStopDirection(stop) ?? stop.locality };
  }

  return (
    <Sheet
      isOpen
      title="On the map"
      subtitle="Nearest to the middle of the map first"
      maxHeightFraction={0.8}
      onClose={onClose}
    >
      {items.length === 0 && (
        <StateCard
          isPlain
          icon="layers-outline"
          title="Nothing to list"
          message="Turn on a layer, such as Bus stops, to see it here."
        />
      )}
      {PIN_KINDS.map((kind) => {
        const rows = items.filter(({ pin }) => pin.kind === kind).slice(0, ROW_COUNTS[kind]);
        return (
          rows.length > 0 && (
            <Section key={kind} title={LAYERS[kind].name}>
              <DividedList>
                {rows.map(({ pin, distanceM }) => (
                  <PinRow
                    key={pin.id}
                    kind={kind}
                    {...getRowText(pin)}
                    distanceM={distanceM}
                    onPress={() => onSelect(pin.id)}
                  />
                ))}
              </DividedList>
            </Section>
          )
        );
      })}
    </Sheet>
  );
}

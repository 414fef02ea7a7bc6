import { act, screen } from '@testing-library/react-native';
import { Pressable, View } from 'react-native';

import type { Coordinate } from '../../src/shared/geo/coordinate';
import type { MapAdapterProps } from '../../src/shared/map/map-types';

/** Draws each pin as a button labelled "Pin: <label>". */
export function FakeMapView({ pins, selectedPinId, onPinPress }: MapAdapterProps) {
  return (
    <View>
      {pins.map((pin) => (
        <Pressable
          key={pin.id}
          role="button"
          aria-label={`Pin: ${pin.label}`}
          aria-selected={pin.id === selectedPinId}
          onPress={() => onPinPress(pin.id)}
        />
      ))}
    </View>
  );
}

/** Returns what the most recently mounted map was asked to draw. */
export function getMapProps() {
  return screen.UNSAFE_getAllByType(FakeMapView).at(-1)?.props as MapAdapterProps;
}

export function pressMap(coordinate: Coordinate) {
  act(() => getMapProps().onPress(coordinate));
}

export function panMap(center: Coordinate) {
  act(() => getMapProps().onUserPan());
  act(() => getMapProps().onViewportChange({ center, zoom: getMapProps().cameraMove.zoom }));
}

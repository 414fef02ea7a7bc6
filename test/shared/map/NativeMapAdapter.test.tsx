import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { fakeRegionBundle } from '@test/fakes/fake-region-bundle';
import { Image, TurboModuleRegistry } from 'react-native';

import type { MapAdapterProps } from '@/shared/map/map-types';
import { NativeMapAdapter } from '@/shared/map/native/NativeMapAdapter';

// The library's own components run, including their conversion of each layer; only its native modules are replaced.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const mapModule = { setStop: jest.fn(), onLog: () => ({ remove: jest.fn() }) };
  return {
    ...registry,
    getEnforcing: (name: string) => (name.startsWith('MLRN') ? mapModule : registry.getEnforcing(name)),
  };
});

const { setStop } = TurboModuleRegistry.getEnforcing<{ setStop: jest.Mock; getConstants?: never }>('MLRNCameraModule');

jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({ uri: 'pin.png', width: 96, height: 96, scale: 1 });

const WEST_PIN = { id: 'west', kind: 'bus', label: 'West Gate', lat: 52, lon: -1.0002 } as const;
const EAST_PIN = { id: 'east', kind: 'bus', label: 'East Gate', lat: 52, lon: -0.9999 } as const;

function getNativeView(type: string, id?: string) {
  return screen.UNSAFE_root.find((node) => String(node.type) === type && (id === undefined || node.props.id === id));
}

function emitMapEvent(handlerName: string, nativeEvent: object | null) {
  act(() => getNativeView('MLRNMapView').props[handlerName]({ nativeEvent, stopPropagation: jest.fn() }));
}

function renderAdapter(overrides: Partial<MapAdapterProps> = {}) {
  const props: MapAdapterProps = {
    region: fakeRegionBundle,
    colorScheme: 'light',
    cameraMove: { center: { lat: 52, lon: -1 }, zoom: 14, durationMs: 0 },
    isInteractive: true,
    pins: [WEST_PIN, EAST_PIN],
    selectedPinId: undefined,
    lines: [],
    markers: [],
    userPosition: undefined,
    onPinPress: jest.fn(),
    onLinePress: jest.fn(),
    onPress: jest.fn(),
    onUserPan: jest.fn(),
    onViewportChange: jest.fn(),
    ...overrides,
  };
  render(<NativeMapAdapter {...props} />);
  fireEvent(screen.root, 'layout');
  return props;
}

function pressSource(sourceId: string, features: object[]) {
  const event = { nativeEvent: { lngLat: [-1, 52], features }, stopPropagation: jest.fn() };
  getNativeView('MLRNGeoJSONSource', sourceId).props.onPress(event);
  return event;
}

const createHit = (type: string, id?: string) => ({ geometry: { type }, properties: { id } });

beforeEach(() => setStop.mockClear());

test('the style reads tiles and glyphs from local files', () => {
  renderAdapter();

  expect(JSON.parse(getNativeView('MLRNMapView').props.mapStyle)).toMatchObject({
    glyphs: 'file:///region/glyphs/{fontstack}/{range}.pbf',
    sources: { base: { url: 'pmtiles://file:///region/tiles.pmtiles' } },
  });
});

test('no overlay layer has a scalar icon padding, which the Android bridge reads as an array', () => {
  renderAdapter();

  const layers = screen.UNSAFE_root.findAll((node) => String(node.type) === 'MLRNLayer');

  expect(layers.length).toBeGreaterThan(0);
  expect(layers.map((layer) => layer.props.reactStyle.iconPadding?.stylevalue.type)).not.toContain('number');
});

test('a pin label loses the characters whose glyph range is not bundled', () => {
  renderAdapter({ pins: [{ ...WEST_PIN, label: 'Tŷ Glas🚌' }] });

  expect(JSON.parse(getNativeView('MLRNGeoJSONSource', 'pins').props.data).features[0].properties.label).toBe(
    'Tŷ Glas',
  );
});

test('a press between two pins selects the nearer one', () => {
  const { onPinPress } = renderAdapter();

  pressSource('pins', [createHit('Point', 'west'), createHit('Point', 'east')]);

  expect(onPinPress).toHaveBeenCalledWith('east');
});

test('a press on a pin does not bubble to the map', () => {
  renderAdapter();

  expect(pressSource('pins', [createHit('Point', 'west')]).stopPropagation).toHaveBeenCalled();
});

test('a press on a line reports its id', () => {
  const { onLinePress } = renderAdapter();

  pressSource('lines', [createHit('LineString', 'option-2')]);

  expect(onLinePress).toHaveBeenCalledWith('option-2');
});

test('a press elsewhere reports its coordinate', () => {
  const { onPress } = renderAdapter();

  emitMapEvent('onPress', { lngLat: [-1.01, 52.02] });

  expect(onPress).toHaveBeenCalledWith({ lat: 52.02, lon: -1.01 });
});

test('only a gesture counts as a pan', () => {
  const { onUserPan } = renderAdapter();

  emitMapEvent('onRegionWillChange', { userInteraction: false });
  emitMapEvent('onRegionWillChange', { userInteraction: true });

  expect(onUserPan).toHaveBeenCalledTimes(1);
});

test('a camera move waits until the style has loaded', () => {
  renderAdapter({ cameraMove: { center: { lat: 52.01, lon: -1 }, zoom: 16, durationMs: 500 } });
  expect(setStop).not.toHaveBeenCalled();

  emitMapEvent('onDidFinishLoadingStyle', null);

  expect(setStop).toHaveBeenCalledWith(expect.any(Number), {
    center: [-1, 52.01],
    zoom: 16,
    duration: 500,
    easing: 'ease',
  });
});

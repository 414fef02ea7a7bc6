import type { Feature, FeatureCollection } from 'geojson';
import { useMemo } from 'react';

import { computeDistanceM, type Coordinate } from '../geo/coordinate';
import type { MapAdapterProps, MapLine } from './map-types';
import type { RegionBundle } from './region-bundle';

export const OVERLAY_SOURCE_IDS = ['lines', 'pins', 'markers', 'position', 'selection'] as const;
export type OverlaySourceId = (typeof OVERLAY_SOURCE_IDS)[number];

const GLYPH_RANGE_LENGTH = 256;

/** Each collection keeps its identity until its own input changes, so a new position does not resend every pin. */
export function useOverlaySources(props: MapAdapterProps): Record<OverlaySourceId, FeatureCollection> {
  const { region, pins, selectedPinId, lines, markers, userPosition } = props;
  return {
    lines: useMemo(() => collectLines(lines), [lines]),
    pins: useMemo(() => collectPoints(pins, region), [pins, region]),
    markers: useMemo(() => collectPoints(markers, region), [markers, region]),
    position: useMemo(() => collectPoints(userPosition ? [userPosition] : [], region), [userPosition, region]),
    selection: useMemo(
      () =>
        collectPoints(
          pins.filter(({ id }) => id === selectedPinId),
          region,
        ),
      [pins, selectedPinId, region],
    ),
  };
}

/** Reports a press to the nearest pin among `features`, else to a pressable line, else to the map. */
export function dispatchPress(features: Feature[], coordinate: Coordinate, props: MapAdapterProps) {
  const getIds = (geometryTypes: string[]): unknown[] =>
    features.filter(({ geometry }) => geometryTypes.includes(geometry.type)).map(({ properties }) => properties?.id);
  const pinIds = getIds(['Point']);
  const [nearestPin] = props.pins
    .filter((pin) => pinIds.includes(pin.id))
    .sort((a, b) => computeDistanceM(a, coordinate) - computeDistanceM(b, coordinate));
  const lineId = getIds(['LineString', 'MultiLineString']).find((id) => typeof id === 'string');

  if (nearestPin) props.onPinPress(nearestPin.id);
  else if (lineId !== undefined) props.onLinePress(lineId);
  else props.onPress(coordinate);
}

export function toLngLat({ lat, lon }: Coordinate): [number, number] {
  return [lon, lat];
}

function collectLines(lines: readonly MapLine[]): FeatureCollection {
  const features = lines
    .filter(({ coordinates }) => coordinates.length >= 2)
    .map(({ coordinates, ...properties }): Feature => ({
      type: 'Feature',
      properties,
      geometry: { type: 'LineString', coordinates: coordinates.map(toLngLat) },
    }));
  return { type: 'FeatureCollection', features };
}

function collectPoints(points: readonly (Coordinate & { label?: string })[], region: RegionBundle): FeatureCollection {
  const features = points.map(({ lat, lon, label = '', ...properties }): Feature => ({
    type: 'Feature',
    properties: { ...properties, label: removeUnbundledCharacters(label, region) },
    geometry: { type: 'Point', coordinates: [lon, lat] },
  }));
  return { type: 'FeatureCollection', features };
}

/** One label in a missing glyph range would stop MapLibre Native from drawing every pin of its tile. */
function removeUnbundledCharacters(label: string, { glyphRangeStarts }: RegionBundle): string {
  return label.replace(/[^ -~]/g, (character) => {
    const code = character.charCodeAt(0);
    return glyphRangeStarts.includes(code - (code % GLYPH_RANGE_LENGTH)) ? character : '';
  });
}

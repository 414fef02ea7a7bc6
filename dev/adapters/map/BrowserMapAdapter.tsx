import type { FeatureCollection } from 'geojson';
import type { GeoJSONSource, Map, MapLibreEvent, MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import type { MapAdapterProps, MapViewport } from '@/shared/map/map-types';
import { dispatchPress, toLngLat, useOverlaySources, type OverlaySourceId } from '@/shared/map/overlay-sources';

import { createBrowserMap } from './create-browser-map';

/** Half of the 44-point hit box that MapLibre Native uses. */
const HIT_RADIUS = 22;

export function BrowserMapAdapter(props: MapAdapterProps) {
  const { region, colorScheme, isInteractive, cameraMove } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const viewportRef = useRef<MapViewport>(cameraMove);
  const options = useMemo(() => ({ region, colorScheme, isInteractive }), [region, colorScheme, isInteractive]);
  const [ready, setReady] = useState<{ map: Map; options: typeof options }>();
  // A map made with earlier options is removed before the other effects of this render run.
  const map = ready?.options === options ? ready.map : undefined;

  const handleClick = useEffectEvent(({ target, point: { x, y }, lngLat }: MapMouseEvent) => {
    const features = target
      .queryRenderedFeatures([
        [x - HIT_RADIUS, y - HIT_RADIUS],
        [x + HIT_RADIUS, y + HIT_RADIUS],
      ])
      .filter(({ source }) => source === 'pins' || source === 'lines');
    dispatchPress(features, { lat: lngLat.lat, lon: lngLat.lng }, props);
  });
  const handleMoveStart = useEffectEvent(({ originalEvent }: MapLibreEvent) => originalEvent && props.onUserPan());
  const handleMoveEnd = useEffectEvent(({ target }: MapLibreEvent) => {
    const { lat, lng } = target.getCenter();
    viewportRef.current = { center: { lat, lon: lng }, zoom: target.getZoom() };
    props.onViewportChange(viewportRef.current);
  });

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    let createdMap: Map | undefined;
    // In a task of its own, so that the profile does not charge the map's start-up to the app's render.
    const timer = setTimeout(() => {
      createdMap = createBrowserMap(container, { ...options, viewport: viewportRef.current }, (map) =>
        setReady({ map, options }),
      );
      createdMap.on('click', (event) => handleClick(event));
      createdMap.on('movestart', (event) => handleMoveStart(event));
      createdMap.on('moveend', (event) => handleMoveEnd(event));
    });
    return () => {
      setReady(undefined);
      clearTimeout(timer);
      createdMap?.remove();
    };
  }, [options]);

  // Each move is made once, so that a change of theme keeps the traveller's panning.
  const appliedMoveRef = useRef(cameraMove);
  useEffect(() => {
    if (!map || appliedMoveRef.current === cameraMove) return;
    appliedMoveRef.current = cameraMove;
    map.easeTo({ center: toLngLat(cameraMove.center), zoom: cameraMove.zoom, duration: cameraMove.durationMs });
  }, [map, cameraMove]);

  const sources = useOverlaySources(props);
  useSourceData(map, 'lines', sources.lines);
  useSourceData(map, 'pins', sources.pins);
  useSourceData(map, 'markers', sources.markers);
  useSourceData(map, 'position', sources.position);
  useSourceData(map, 'selection', sources.selection);

  // A canvas has no elements to inspect, so the end-to-end tests query the map itself.
  useEffect(() => {
    if (containerRef.current) Object.assign(containerRef.current, { map });
  }, [map]);

  return <div ref={containerRef} data-testid="map" style={{ position: 'absolute', inset: 0, overflow: 'hidden' }} />;
}

function useSourceData(map: Map | undefined, sourceId: OverlaySourceId, data: FeatureCollection) {
  useEffect(() => {
    void map?.getSource<GeoJSONSource>(sourceId)?.setData(data);
  }, [map, sourceId, data]);
}

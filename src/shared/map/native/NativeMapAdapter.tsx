import {
  Camera,
  GeoJSONSource,
  Images,
  Layer,
  Map,
  type CameraRef,
  type GeoJSONSourceProps,
  type LayerSpecification,
  type MapProps,
} from '@maplibre/maplibre-react-native';
import type { FeatureCollection } from 'geojson';
import { useEffect, useMemo, useRef, useState } from 'react';

import { getCameraLimits } from '../camera';
import type { MapAdapterProps } from '../map-types';
import {
  OVERLAY_SOURCE_IDS,
  dispatchPress,
  toLngLat,
  useOverlaySources,
  type OverlaySourceId,
} from '../overlay-sources';
import { PIN_IMAGES } from '../pin-images';
import { createBaseStyle, getAnchorLayerId } from '../style/base-style';
import { createOverlayLayers } from '../style/overlay-layers';

export function NativeMapAdapter(props: MapAdapterProps) {
  const { region, colorScheme, cameraMove, isInteractive } = props;
  const mapStyle = useMemo(() => JSON.stringify(createBaseStyle(region, colorScheme)), [region, colorScheme]);
  const layers = useMemo(() => createOverlayLayers(colorScheme), [colorScheme]);
  const limits = useMemo(() => getCameraLimits(region), [region]);
  const sources = useOverlaySources(props);

  const cameraRef = useRef<CameraRef>(null);
  const [initialViewState] = useState({ center: toLngLat(cameraMove.center), zoom: cameraMove.zoom });
  // The camera's methods throw until the native view exists.
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    if (!isLoaded) return;
    const stop = { center: toLngLat(cameraMove.center), zoom: cameraMove.zoom };
    if (cameraMove.durationMs === 0) cameraRef.current?.jumpTo(stop);
    else cameraRef.current?.easeTo({ ...stop, duration: cameraMove.durationMs });
  }, [cameraMove, isLoaded]);

  const handlePress: MapProps['onPress'] = (event) => {
    // A source's press would otherwise bubble to the map and be handled twice.
    event.stopPropagation();
    const [lon, lat] = event.nativeEvent.lngLat;
    dispatchPress('features' in event.nativeEvent ? event.nativeEvent.features : [], { lat, lon }, props);
  };

  return (
    <Map
      mapStyle={mapStyle}
      // A SurfaceView ignores the rounded corners of a card and the transitions of a stack.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      touchRotate={false}
      touchPitch={false}
      onPress={handlePress}
      onDidFinishLoadingStyle={() => setIsLoaded(true)}
      onRegionWillChange={({ nativeEvent }) => nativeEvent.userInteraction && props.onUserPan()}
      onRegionDidChange={({ nativeEvent: { center, zoom } }) =>
        props.onViewportChange({ center: { lat: center[1], lon: center[0] }, zoom })
      }
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialViewState}
        minZoom={limits.minZoom}
        maxZoom={limits.maxZoom}
        maxBounds={limits.centerBounds}
      />
      <Images images={PIN_IMAGES} />
      {OVERLAY_SOURCE_IDS.map((id) => (
        <OverlaySource
          key={id}
          id={id}
          data={sources[id]}
          layers={layers[id]}
          onPress={id === 'pins' || id === 'lines' ? handlePress : undefined}
        />
      ))}
    </Map>
  );
}

interface OverlaySourceProps {
  id: OverlaySourceId;
  data: FeatureCollection;
  layers: LayerSpecification[];
  onPress: GeoJSONSourceProps['onPress'];
}

function OverlaySource({ id, data, layers, onPress }: OverlaySourceProps) {
  // GeoJSONSource serialises an object on every render, and each Layer converts its style.
  const json = useMemo(() => JSON.stringify(data), [data]);
  const children = useMemo(
    () => layers.map((layer) => <Layer key={layer.id} {...layer} beforeId={getAnchorLayerId(id, layer)} />),
    [id, layers],
  );
  return (
    <GeoJSONSource id={id} data={json} onPress={onPress}>
      {children}
    </GeoJSONSource>
  );
}

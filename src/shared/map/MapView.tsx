import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Coordinate } from '../geo/coordinate';
import { usePlatform, useRegion } from '../platform/PlatformProvider';
import { MAP_PALETTE } from '../theme/palette';
import { useTheme } from '../theme/ThemeScope';
import { overlayStyles } from '../ui/overlay-styles';
import { getVisibleCenter } from './camera';
import type { MapCamera, MapOverlay, MapPadding, MapViewport } from './map-types';
import { MapAttribution } from './MapAttribution';
import { useMapCamera } from './useMapCamera';
import { ZoomButtons } from './ZoomButtons';

const NO_ITEMS: never[] = [];
/** Below this uncovered height, in points, the zoom buttons would hide most of what is left of the map. */
const MIN_CONTROLS_HEIGHT = 140;
const CONTROLS_INSET = 44;

export interface MapViewHandle {
  moveCamera(camera: MapCamera): void;
}

export interface MapViewProps extends Partial<MapOverlay> {
  accessibilityLabel: string;
  /** Compared by value. The map moves when this or `padding` changes, and stays where it is while this is absent. */
  camera?: MapCamera;
  /** The camera, the controls and the attribution keep clear of these edges. */
  padding?: Partial<MapPadding>;
  /** False gives a picture, with no gestures or controls. */
  isInteractive?: boolean;
  /** Buttons to stack under the zoom buttons. */
  controls?: ReactNode;
  /** A button for the bottom left corner. */
  primaryControl?: ReactNode;
  /** Drawn over the uncovered part of the map. */
  children?: ReactNode;
  ref?: Ref<MapViewHandle>;
  onPinPress?(pinId: string): void;
  onLinePress?(lineId: string): void;
  /** A press away from any pin or pressable line. */
  onPress?(coordinate: Coordinate): void;
  /** The traveller moved the map, by a gesture or a zoom button. */
  onUserPan?(): void;
  /** Reports the middle of the uncovered part of the map when it comes to rest. */
  onCenterChange?(center: Coordinate): void;
}

export function MapView({ ref, camera, isInteractive = true, ...props }: MapViewProps) {
  const { MapAdapter } = usePlatform();
  const region = useRegion();
  const { scheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const { width, height } = useWindowDimensions();
  const [size, setSize] = useState({ width, height });
  const { top = 0, right = 0, bottom = 0, left = 0 } = props.padding ?? {};
  const padding = { top, right, bottom, left };
  const hasControls = isInteractive && size.height - top - bottom >= MIN_CONTROLS_HEIGHT;
  const { cameraMove, moveCamera, changeZoom, setViewport } = useMapCamera({
    region,
    camera,
    frame: { ...size, padding, controlsInset: hasControls ? CONTROLS_INSET : 0 },
    isMotionReduced,
  });
  useImperativeHandle(ref, () => ({ moveCamera }));

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that is hidden behind another can report a size of zero.
    if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  function handleViewportChange(viewport: MapViewport) {
    setViewport(viewport);
    props.onCenterChange?.(getVisibleCenter(viewport, padding));
  }

  function handleZoom(zoomStep: number) {
    props.onUserPan?.();
    changeZoom(zoomStep);
  }

  return (
    <View
      className="flex-1 overflow-hidden"
      style={{ backgroundColor: MAP_PALETTE[scheme].land }}
      onLayout={handleLayout}
    >
      <View
        accessible
        role="img"
        aria-label={props.accessibilityLabel}
        className="flex-1"
        style={{ pointerEvents: isInteractive ? 'auto' : 'none' }}
      >
        <MapAdapter
          region={region}
          colorScheme={scheme}
          cameraMove={cameraMove}
          isInteractive={isInteractive}
          pins={props.pins ?? NO_ITEMS}
          selectedPinId={props.selectedPinId}
          lines={props.lines ?? NO_ITEMS}
          markers={props.markers ?? NO_ITEMS}
          userPosition={props.userPosition}
          onPinPress={(pinId) => props.onPinPress?.(pinId)}
          onLinePress={(lineId) => props.onLinePress?.(lineId)}
          onPress={(coordinate) => props.onPress?.(coordinate)}
          onUserPan={() => props.onUserPan?.()}
          onViewportChange={handleViewportChange}
        />
      </View>
      <View className="absolute items-end justify-end" style={[overlayStyles.passThrough, padding]}>
        {props.children}
        {hasControls && (
          <View className="w-full flex-row items-end gap-3 px-4 pb-1" style={overlayStyles.passThrough}>
            <View className="flex-1 items-start" style={overlayStyles.passThrough}>
              {props.primaryControl}
            </View>
            <View className="gap-3" style={overlayStyles.passThrough}>
              <ZoomButtons onZoom={handleZoom} />
              {props.controls}
            </View>
          </View>
        )}
        <MapAttribution attributions={region.attributions} isInteractive={isInteractive} />
      </View>
    </View>
  );
}

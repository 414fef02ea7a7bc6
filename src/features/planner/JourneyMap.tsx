import { useMemo } from 'react';

import { useUserLocation } from '@/shared/location/useUserLocation';
import { MapView, type MapViewProps } from '@/shared/map/MapView';
import { useTheme } from '@/shared/theme/ThemeScope';

import { buildJourneyOverlay } from './journey-overlay';
import type { JourneyOption, JourneyRequest, Step } from './types';

const STEP_ZOOM = 17;

interface JourneyMapProps extends Pick<MapViewProps, 'padding'> {
  request: JourneyRequest;
  option: JourneyOption | undefined;
  /** Every option; those other than `option` are drawn dimmed and can be pressed. */
  options?: JourneyOption[];
  /** Marked and shown close up, in place of the whole journey. */
  shownStep?: Step;
  onOptionPress?(optionId: string): void;
}

export function JourneyMap({ request, option, options, padding, shownStep, onOptionPress }: JourneyMapProps) {
  const { colors } = useTheme();
  const { position } = useUserLocation();

  const { lines, markers, coordinates } = useMemo(() => {
    const overlay = option
      ? buildJourneyOverlay(option, colors)
      : { lines: [], markers: [], coordinates: [request.from, request.to] };
    const alternativeLines = (options ?? [])
      .filter(({ id }) => id !== option?.id)
      .flatMap((alternative) =>
        buildJourneyOverlay(alternative, colors).lines.map((line) => ({
          ...line,
          id: alternative.id,
          color: colors.outline,
          isDimmed: true,
        })),
      );
    return { ...overlay, lines: [...alternativeLines, ...overlay.lines] };
  }, [request, option, options, colors]);

  return (
    <MapView
      accessibilityLabel={`Map of the route from ${request.from.label} to ${request.to.label}`}
      lines={lines}
      markers={
        shownStep
          ? [...markers, { kind: 'transfer', lat: shownStep.lat, lon: shownStep.lon, color: colors.accent }]
          : markers
      }
      userPosition={position}
      camera={shownStep ? { center: shownStep, zoom: STEP_ZOOM } : { fit: coordinates }}
      padding={padding}
      onLinePress={onOptionPress}
    />
  );
}

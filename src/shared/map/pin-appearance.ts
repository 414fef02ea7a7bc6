import type { ColorToken } from '../theme/palette';
import type { PinKind } from './map-types';

export const PIN_COLOR_TOKENS = {
  bus: 'accent',
  station: 'info',
  parkride: 'park-and-ride',
  car: 'car-club',
} as const satisfies Record<PinKind, ColorToken>;

/** Pixels per point in the files of assets/pins/. */
export const PIN_IMAGE_SCALE = 3;

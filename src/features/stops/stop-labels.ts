import { uppercaseInitial } from '@/shared/text/letter-case';
import type { IconName } from '@/shared/ui';

import type { Stop } from './types';

export const STOP_TYPE_NAMES: Record<Stop['type'], string> = {
  bus: 'Bus stop',
  station: 'Station',
  parkride: 'Park & Ride',
};

export const STOP_TYPE_ICONS: Record<Stop['type'], IconName> = {
  bus: 'bus-outline',
  station: 'train-outline',
  parkride: 'car-outline',
};

/** "Market Square, Stand C". Neighbouring stops of one name get different labels. */
export function formatStopLabel({ name, directionLabel }: Stop): string {
  return directionLabel ? `${name}, ${directionLabel}` : name;
}

/** "Towards Maindee" or "Stand C", for the line under a stop's name. */
export function formatStopDirection({ directionLabel }: Stop): string | undefined {
  return directionLabel && uppercaseInitial(directionLabel);
}

import type { RouteTimetable } from '@/features/departures';

export function formatRouteTitle({ number, mode }: RouteTimetable): string {
  if (number) return `Route ${number}`;
  return mode === 'train' ? 'Train times' : 'Bus times';
}

export function formatRouteDescription({ name, directions }: RouteTimetable): string {
  return name.replace(/^From /, '') || (directions[0] ?? '');
}

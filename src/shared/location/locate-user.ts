import type { MultiPolygon } from 'geojson';

import { containsCoordinate } from '../geo/coverage';
import type { LocationAdapter, PositionFix } from '../platform/platform';

export const FIX_TIMEOUT_MS = 12_000;

export type LocationFailure = 'notAsked' | 'denied' | 'servicesOff' | 'noFix' | 'outside';

export type LocationResult =
  { status: 'inside'; position: PositionFix } | { status: LocationFailure; position?: undefined };

export const LOCATION_FAILURE_MESSAGES: Record<LocationFailure, string> = {
  notAsked: "Hereabouts doesn't have permission to use your location yet",
  denied: 'Location access is off for Hereabouts. You can turn it on in Settings.',
  servicesOff: "Your phone's location is switched off",
  noFix: "We couldn't find where you are. Try again in the open.",
  outside: "You're outside the covered area",
};

async function getPositionWithTimeout(location: LocationAdapter): Promise<PositionFix | undefined> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<undefined>((resolve) => {
    timer = setTimeout(() => resolve(undefined), FIX_TIMEOUT_MS);
  });
  try {
    return await Promise.race([location.getPosition().catch(() => undefined), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/** A position outside `coverage` is withheld, so that no screen can draw or use it. */
export async function locateUser(
  location: LocationAdapter,
  coverage: MultiPolygon,
  { shouldPrompt }: { shouldPrompt: boolean },
): Promise<LocationResult> {
  if (!(await location.hasServicesEnabled())) return { status: 'servicesOff' };

  const permission = await location.getPermission();
  if (permission !== 'granted') {
    if (!shouldPrompt) return { status: permission === 'denied' ? 'denied' : 'notAsked' };
    // Android reports a prompt that was dismissed without an answer as denied, yet shows it again.
    if ((await location.requestPermission()) !== 'granted') return { status: 'denied' };
  }

  const position = await getPositionWithTimeout(location);
  if (!position) return { status: 'noFix' };
  return containsCoordinate(coverage, position) ? { status: 'inside', position } : { status: 'outside' };
}

/** Formats seconds from a service date's origin as HH:MM:SS, in which the hours may exceed 24. */
export function formatGtfsTime(seconds: number): string {
  const parts = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** Value of an empty `arrival_time` or `departure_time`. */
export const NO_TIME = -1;

const GTFS_TIME = /^\d{1,2}:[0-5]\d:[0-5]\d$/;
const ZERO = '0'.charCodeAt(0);

/** Converts `H:MM:SS` or `HH:MM:SS`, where the hours may exceed 24, to seconds. */
export function parseGtfsTime(text: string): number | undefined {
  if (!GTFS_TIME.test(text)) return undefined;
  const paddedText = text.padStart(8, '0');
  return readTwoDigits(paddedText, 0) * 3600 + readTwoDigits(paddedText, 3) * 60 + readTwoDigits(paddedText, 6);
}

function readTwoDigits(text: string, index: number): number {
  return (text.charCodeAt(index) - ZERO) * 10 + text.charCodeAt(index + 1) - ZERO;
}

export interface Measure {
  value: string;
  unit: string;
}

/** Rounds to 10 m below 1 km and to 100 m above it. */
export function getDistanceMeasure(distanceM: number): Measure {
  const roundedM = Math.round(distanceM / 10) * 10;
  return roundedM < 1000
    ? { value: String(roundedM), unit: 'm' }
    : { value: (distanceM / 1000).toFixed(1), unit: 'km' };
}

/** "380 m", "3.1 km". The space is non-breaking. */
export function formatDistance(distanceM: number): string {
  const { value, unit } = getDistanceMeasure(distanceM);
  return `${value}\u00A0${unit}`;
}

/** "380 metres", "3.1 kilometres". */
export function formatSpokenDistance(distanceM: number): string {
  const { value, unit } = getDistanceMeasure(distanceM);
  return `${value} ${unit === 'm' ? 'metres' : 'kilometres'}`;
}

export const START_TIME = '2027-01-12T08:00:00Z';

export function createTestClock(initialTime = START_TIME) {
  let currentTime = new Date(initialTime);
  return {
    now: () => currentTime,
    setTime: (time: string | Date) => void (currentTime = new Date(time)),
    advanceMinutes: (minutes: number) => void (currentTime = new Date(currentTime.getTime() + minutes * 60_000)),
  };
}

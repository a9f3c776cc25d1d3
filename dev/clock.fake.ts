import type { Clock } from '@/services/services';

export interface FakeClock extends Clock {
  setTime(timestamp: string): void;
  advanceTime(milliseconds: number): void;
}

/** A clock that changes only through setTime and advanceTime. */
export function createFakeClock(initialTimestamp = '2027-01-09T10:00:00.000Z'): FakeClock {
  let time = Date.parse(initialTimestamp);
  return {
    getCurrentTime: () => new Date(time),
    setTime(timestamp) {
      time = Date.parse(timestamp);
    },
    advanceTime(milliseconds) {
      time += milliseconds;
    },
  };
}

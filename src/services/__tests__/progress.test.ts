import { createProgressTracker } from '../progress';

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

/** Returns a tracker at the start of a phase that spreads 10 units from 0.5 to 1. */
async function startSecondPhase(onProgress) {
  const tracker = createProgressTracker(onProgress);
  tracker.startPhase(0.5, 0);
  tracker.startPhase(1, 10);
  await jest.runAllTimersAsync();
  return tracker;
}

describe('createProgressTracker', () => {
  it('sets no timer within 100 ms of the last yield', async () => {
    const tracker = await startSecondPhase();
    jest.advanceTimersByTime(99);

    tracker.addUnits(1);

    expect(jest.getTimerCount()).toBe(0);
  });

  it('yields through a timer after 100 ms', async () => {
    const tracker = await startSecondPhase();
    jest.advanceTimersByTime(100);

    tracker.addUnits(1);

    expect(jest.getTimerCount()).toBe(1);
  });

  it('reports the completed units as a part of their phase', async () => {
    const fractions = [];
    const tracker = await startSecondPhase((fraction) => fractions.push(fraction));

    tracker.addUnits(2);
    jest.advanceTimersByTime(100);
    tracker.addUnits(3);

    expect(fractions).toEqual([0, 0.5, 0.75]);
  });
});

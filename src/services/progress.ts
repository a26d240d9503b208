const YIELD_INTERVAL_MS = 100;

/** `fraction` runs from 0 to 1 and never decreases. */
export type ProgressListener = (fraction: number) => void;

/** Reports the progress of a long task and lets the screen draw it. */
export interface ProgressTracker {
  /** Yields, then spreads `unitCount` units of work from the last phase's end to `endFraction`. */
  startPhase(endFraction: number, unitCount: number): Promise<void>;
  /** Counts completed units, and yields if `YIELD_INTERVAL_MS` has passed since the last yield. */
  addUnits(unitCount: number): Promise<void>;
  reportCompletion(): void;
}

/** Promises and `setImmediate` are microtasks on Hermes, so only a timer lets the screen update. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export function createProgressTracker(onProgress?: ProgressListener): ProgressTracker {
  let phase = { startFraction: 0, endFraction: 0, unitCount: 0, completedCount: 0 };
  let lastYieldTime = Date.now();
  let lastYield = Promise.resolve();

  function reportAndYield(): void {
    const { startFraction, endFraction, unitCount, completedCount } = phase;
    const phaseFraction = completedCount / Math.max(1, unitCount);
    onProgress?.(
      Math.min(endFraction, startFraction + (endFraction - startFraction) * phaseFraction),
    );
    lastYieldTime = Date.now();
    lastYield = yieldToEventLoop().then(() => {
      lastYieldTime = Date.now();
    });
  }

  return {
    startPhase(endFraction, unitCount) {
      phase = { startFraction: phase.endFraction, endFraction, unitCount, completedCount: 0 };
      reportAndYield();
      return lastYield;
    },

    addUnits(unitCount) {
      phase.completedCount += unitCount;
      if (Date.now() - lastYieldTime >= YIELD_INTERVAL_MS) reportAndYield();
      return lastYield;
    },

    reportCompletion: () => onProgress?.(1),
  };
}

const MAX_SECTION_COUNT = 5;
const STEP_FACTORS = [1, 2, 3, 5];

export interface ChartScale {
  /** Minor units between two grid lines. */
  step: number;
  positiveSectionCount: number;
  negativeSectionCount: number;
}

/** Returns the scale with the smallest round step of at least `minStep` that covers all `values`. */
export function calculateChartScale(values: readonly number[], minStep: number): ChartScale {
  const maxGain = Math.max(0, ...values);
  const maxLoss = Math.abs(Math.min(0, ...values));
  for (let magnitude = minStep; ; magnitude *= 10) {
    for (const factor of STEP_FACTORS) {
      const step = factor * magnitude;
      // The chart library derives its scale from the positive sections, so it needs at least one.
      const positiveSectionCount = Math.max(1, Math.ceil(maxGain / step));
      const negativeSectionCount = Math.ceil(maxLoss / step);
      if (positiveSectionCount + negativeSectionCount <= MAX_SECTION_COUNT) {
        return { step, positiveSectionCount, negativeSectionCount };
      }
    }
  }
}

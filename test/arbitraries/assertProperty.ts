import fc from 'fast-check';

const SEED = 20261121;

/** Checks `property` on the same `runCount` inputs in every run. Await it for an async property. */
export function assertProperty(property, runCount = 100) {
  return fc.assert(property, { seed: SEED, numRuns: runCount });
}

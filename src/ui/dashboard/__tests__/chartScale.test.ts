import { calculateChartScale } from '../chartScale';

describe('calculateChartScale', () => {
  it.each([
    { values: [0, 0], step: 100, positiveSectionCount: 1, negativeSectionCount: 0 },
    { values: [500], step: 100, positiveSectionCount: 5, negativeSectionCount: 0 },
    { values: [501], step: 200, positiveSectionCount: 3, negativeSectionCount: 0 },
    { values: [1500, -500, 1000], step: 500, positiveSectionCount: 3, negativeSectionCount: 1 },
    { values: [-500, -1000], step: 300, positiveSectionCount: 1, negativeSectionCount: 4 },
    { values: [500, -50_000], step: 20_000, positiveSectionCount: 1, negativeSectionCount: 3 },
    { values: [9e12], step: 2e12, positiveSectionCount: 5, negativeSectionCount: 0 },
  ])('covers $values with steps of $step', ({ values, ...expectedScale }) => {
    expect(calculateChartScale(values, 100)).toEqual(expectedScale);
  });
});

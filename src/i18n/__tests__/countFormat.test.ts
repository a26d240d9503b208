import { formatCount } from '../countFormat';

describe('formatCount', () => {
  it.each([
    [0, 'sales'],
    [1, 'sale'],
    [1200, 'sales'],
  ])('formats %i in the system locale, followed by "%s"', (count, expectedNoun) => {
    expect(formatCount(count, 'sale')).toBe(`${count.toLocaleString()} ${expectedNoun}`);
  });
});

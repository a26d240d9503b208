import { buildSearchIndex, searchRecords } from '../search';

function searchNames(names, query) {
  return searchRecords(buildSearchIndex(names, String), query);
}

describe('searchRecords', () => {
  it.each([
    ['WIRE', 'Silver wire'],
    [' wire  sil ', 'Silver wire'],
    ['creme', 'Crème ribbon'],
    ['crème', 'Creme ribbon'],
    ['(', 'Hoops (copy)'],
    ['.*', 'Beads .* mix'],
    ['potter’s', "Potter's clay"],
    ['18"', '18” chain'],
    ['ﾋﾟｱｽ', 'ピアス'],
    ['14k', '１４Ｋ gold'],
    ['no5', '№5 thread'],
    ['weiss', 'Weiß'],
    ['kırmızı', 'KIRMIZI'],
    ['ΚΟΣ', 'κόσμημα'],
    ['solv', 'Sølv'],
    ['welna', 'Wełna'],
  ])('finds "%s" in "%s"', (query, name) => {
    expect(searchNames(['Jar', name], query)).toEqual([name]);
  });

  it('requires every word of the query', () => {
    expect(searchNames(['Silver wire', 'Gold leaf'], 'gold wire')).toEqual([]);
  });

  it('returns every record for a blank query', () => {
    expect(searchNames(['Wax', 'Jar'], ' ')).toEqual(['Wax', 'Jar']);
  });
});

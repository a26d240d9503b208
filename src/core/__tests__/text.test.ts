import { sortByText } from '../text';

it.each([
  ['whole numbers', ['Bead 2 mm', 'Bead 10 mm']],
  ['decimals', ['Wire 0.25 mm', 'Wire 0.5 mm', 'Wire 1 mm', 'Wire 1.2 mm']],
  ['case and accents', ['amber', 'Écru', 'Felt']],
])('sortByText orders names with %s', (_description, sortedNames) => {
  expect(sortByText([...sortedNames].reverse(), (name) => name)).toEqual(sortedNames);
});

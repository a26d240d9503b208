import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createStorage } from '../storage';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));

const entries = Object.fromEntries(
  Array.from({ length: 2500 }, (_, index) => [`key-${index}`, `value-${index}`]),
);

it('reads more keys than the SQLite variable limit', async () => {
  createAsyncStorage.mockReturnValue({
    async getMany(keys) {
      if (keys.length > 999) throw new Error('too many SQL variables');
      return Object.fromEntries(keys.map((key) => [key, entries[key]]));
    },
  });

  expect(await createStorage('records').getMany(Object.keys(entries))).toEqual(entries);
});

it('writes any number of keys in one transaction', async () => {
  const setMany = jest.fn();
  createAsyncStorage.mockReturnValue({ setMany });

  await createStorage('records').setMany(entries);

  expect(setMany.mock.calls).toEqual([[entries]]);
});

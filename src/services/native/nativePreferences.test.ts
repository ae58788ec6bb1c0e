import { nativePreferences } from './nativePreferences';

jest.mock('@react-native-async-storage/async-storage', () => {
  const values = new Map();
  return {
    getAllKeys: async () => [...values.keys(), 'removed meanwhile'],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setItem: async (key, value) => values.set(key, value),
    clear: async () => values.clear(),
  };
});

it('reads what was written, without the null of a missing key', async () => {
  await nativePreferences.write('distanceUnit', '"ft"');
  expect(await nativePreferences.readAll()).toEqual({ distanceUnit: '"ft"' });
});

it('reads nothing after clear', async () => {
  await nativePreferences.write('distanceUnit', '"ft"');
  await nativePreferences.clear();
  expect(await nativePreferences.readAll()).toEqual({});
});

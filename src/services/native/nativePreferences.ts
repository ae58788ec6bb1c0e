// The default export's iOS store is excluded from backups; a created one is not.
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Preferences } from '../Services';

export const nativePreferences: Preferences = {
  async readAll() {
    const values = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
    return Object.fromEntries(
      Object.entries(values).filter(
        (entry): entry is [string, string] => entry[1] !== null,
      ),
    );
  },
  write: (key, json) => AsyncStorage.setItem(key, json),
  clear: () => AsyncStorage.clear(),
};

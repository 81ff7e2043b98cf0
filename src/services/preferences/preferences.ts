import AsyncStorage from '@react-native-async-storage/async-storage';

import type {Preferences} from './types';

export function createPreferences(): Preferences {
  return {
    get: async key => JSON.parse((await AsyncStorage.getItem(key)) ?? 'null'),
    set: (key, value) =>
      value === null
        ? AsyncStorage.removeItem(key)
        : AsyncStorage.setItem(key, JSON.stringify(value)),
  };
}

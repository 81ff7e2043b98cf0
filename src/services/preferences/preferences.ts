import AsyncStorage from '@react-native-async-storage/async-storage';

import {preferencesIn} from './preferencesIn';
import type {Preferences} from './types';

export const createPreferences = (): Preferences => preferencesIn(AsyncStorage);

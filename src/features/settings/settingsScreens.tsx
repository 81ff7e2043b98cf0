import type {ReactNode} from 'react';

import {SettingsScreen} from './SettingsScreen';
import {Stack} from '../../app/Stack';

declare module '../../app/routes' {
  interface RouteParams {
    Settings: undefined;
  }
}

export const settingsScreens: ReactNode = (
  <Stack.Screen name="Settings" component={SettingsScreen} />
);

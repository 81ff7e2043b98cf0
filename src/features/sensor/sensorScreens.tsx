import type {ReactNode} from 'react';

import {ImportScreen} from './ImportScreen';
import {Stack} from '../../app/Stack';
import type {Owner} from '../../data/log/logRules';

declare module '../../app/routes' {
  interface RouteParams {
    ImportReadings: Owner;
  }
}

export const sensorScreens: ReactNode = (
  <Stack.Screen name="ImportReadings" component={ImportScreen} />
);

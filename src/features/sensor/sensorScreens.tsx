import type {ReactNode} from 'react';

import {ImportScreen} from './ImportScreen';
import {Stack} from '../../app/Stack';

declare module '../../app/routes' {
  interface RouteParams {
    ImportReadings: {batchId: string};
  }
}

export const sensorScreens: ReactNode = (
  <Stack.Screen name="ImportReadings" component={ImportScreen} />
);

import type {ReactNode} from 'react';

import {TastingFormScreen} from './TastingFormScreen';
import {Stack} from '../../app/Stack';

declare module '../../app/routes' {
  interface RouteParams {
    TastingForm: {batchId: string};
  }
}

export const tastingScreens: ReactNode = (
  <Stack.Screen name="TastingForm" component={TastingFormScreen} />
);

import type {ReactNode} from 'react';

import {BatchFormScreen} from './BatchFormScreen';
import {Stack} from '../../app/Stack';

declare module '../../app/routes' {
  interface RouteParams {
    BatchForm: {batchId?: string};
  }
}

export const batchScreens: ReactNode = (
  <Stack.Screen name="BatchForm" component={BatchFormScreen} />
);

import type {ReactNode} from 'react';

import {CardScreen} from './CardScreen';
import {Stack} from '../../app/Stack';

declare module '../../app/routes' {
  interface RouteParams {
    Card: {batchId: string};
  }
}

export const cardScreens: ReactNode = <Stack.Screen name="Card" component={CardScreen} />;

import type {ReactNode} from 'react';

import {TimerScreen} from './TimerScreen';
import {Stack} from '../../app/Stack';

declare module '../../app/routes' {
  interface RouteParams {
    Timer: {batchId: string};
  }
}

export const timerScreens: ReactNode = <Stack.Screen name="Timer" component={TimerScreen} />;

import type {ReactNode} from 'react';

import {MakeLogScreen} from './MakeLogScreen';
import {Stack} from '../../app/Stack';

declare module '../../app/routes' {
  interface RouteParams {
    MakeLog: {batchId: string};
  }
}

export const makeLogScreens: ReactNode = <Stack.Screen name="MakeLog" component={MakeLogScreen} />;

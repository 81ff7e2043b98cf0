import type {ReactNode} from 'react';

import {TargetsScreen} from './TargetsScreen';
import {Stack} from '../../app/Stack';

declare module '../../app/routes' {
  interface RouteParams {
    /** Where a wheel has been, and its targets. */
    Targets: {batchId: string};
    Move: {batchId: string};
    Cave: {caveId: string};
    /** Without a `readingId`, a new reading. */
    CaveReading: {caveId: string; readingId?: string};
  }
}

export const caveScreens: ReactNode = <Stack.Screen name="Targets" component={TargetsScreen} />;

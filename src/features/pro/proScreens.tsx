import type {ReactNode} from 'react';

import {ProScreen} from './ProScreen';
import {Stack} from '../../app/Stack';

declare module '../../app/routes' {
  interface RouteParams {
    Pro: undefined;
  }
}

export const proScreens: ReactNode = <Stack.Screen name="Pro" component={ProScreen} />;

import type {ReactNode} from 'react';

import {TaskFormScreen} from './TaskFormScreen';
import {Stack} from '../../app/Stack';

declare module '../../app/routes' {
  interface RouteParams {
    TaskForm: {batchId: string; taskId?: string};
  }
}

export const careScreens: ReactNode = <Stack.Screen name="TaskForm" component={TaskFormScreen} />;

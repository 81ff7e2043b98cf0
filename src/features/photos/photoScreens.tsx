import type {ReactNode} from 'react';

import {PhotoViewerScreen} from './PhotoViewer';
import type {LabelledPhoto} from './labelledPhoto';
import {Stack} from '../../app/Stack';

declare module '../../app/routes' {
  interface RouteParams {
    PhotoViewer: {photos: LabelledPhoto[]; index?: number};
  }
}

export const photoScreens: ReactNode = (
  <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
);

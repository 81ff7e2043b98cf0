import type {ReactNode} from 'react';

import {AgingPhotosScreen} from './AgingPhotosScreen';
import {CompareScreen} from './CompareScreen';
import {EntryFormScreen} from './EntryFormScreen';
import {TargetsScreen} from './TargetsScreen';
import {Stack} from '../../app/Stack';
import {PhotoViewerScreen} from '../photos/PhotoViewer';
import {ImportScreen} from '../sensor/ImportScreen';

export const agingScreens: ReactNode = (
  <>
    <Stack.Screen name="EntryForm" component={EntryFormScreen} />
    <Stack.Screen name="Targets" component={TargetsScreen} />
    <Stack.Screen name="ImportReadings" component={ImportScreen} />

    <Stack.Screen name="AgingPhotos" component={AgingPhotosScreen} />
    <Stack.Screen name="ComparePhotos" component={CompareScreen} />
    <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
  </>
);

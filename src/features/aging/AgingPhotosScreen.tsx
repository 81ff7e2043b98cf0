import type {ReactElement} from 'react';

import {WheelPhotos} from './WheelPhotos';
import type {ScreenProps} from '../../app/routes';
import {Button} from '../../components/Button';
import {PhotoViewer} from '../photos/PhotoViewer';

export function AgingPhotosScreen({navigation, route}: ScreenProps<'AgingPhotos'>): ReactElement {
  const {batchId, entryId} = route.params;
  return (
    <WheelPhotos batchId={batchId}>
      {(photos, describe) => (
        <PhotoViewer
          items={photos}
          describe={describe}
          initialIndex={Math.max(
            0,
            photos.findIndex(photo => photo.id === entryId),
          )}
          actions={({id}) =>
            photos.length > 1 && (
              <Button
                icon="compare"
                onPress={() => navigation.navigate('ComparePhotos', {batchId, entryId: id})}>
                Compare
              </Button>
            )
          }
        />
      )}
    </WheelPhotos>
  );
}

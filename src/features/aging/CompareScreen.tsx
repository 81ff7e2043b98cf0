import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {ComparePane} from './ComparePane';
import {WheelPhotos} from './WheelPhotos';
import type {ScreenProps} from '../../app/routes';
import {Screen} from '../../components/Screen';
import {Note} from '../../components/Typography';
import {SPACE} from '../../components/theme';

export function CompareScreen({route}: ScreenProps<'ComparePhotos'>): ReactElement {
  const {batchId, entryId} = route.params;
  return (
    <WheelPhotos batchId={batchId}>
      {(photos, describe) => {
        const asked = photos.findIndex(photo => photo.id === entryId);
        const earlier = asked > 0 ? asked : photos.length - 1;
        return (
          <Screen title="Compare photos">
            <View style={styles.panes}>
              <ComparePane side="Left" photos={photos} describe={describe} initialIndex={earlier} />
              <ComparePane side="Right" photos={photos} describe={describe} initialIndex={0} />
            </View>
            <Note style={styles.help}>Pinch or double-tap a photo to zoom.</Note>
          </Screen>
        );
      }}
    </WheelPhotos>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row', gap: SPACE.xs},
  help: {textAlign: 'center', padding: SPACE.s},
});

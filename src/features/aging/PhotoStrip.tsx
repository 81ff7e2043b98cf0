import type {ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';

import {usePhotoPages} from './agingViews';
import {useAddPhotos} from './useAddPhotos';
import {useAppNavigation} from '../../app/routes';
import {Button} from '../../components/Button';
import {Heading} from '../../components/Typography';
import {SPACE, TOUCH} from '../../components/theme';
import type {Batch} from '../../data/batches/batchTables';
import {dayOrDate} from '../../data/entries/entryRules';
import type {AgingEntry} from '../../data/entries/entryTables';
import {Thumbnail} from '../photos/Thumbnail';

/** The wheel's photos, newest first. */
export function PhotoStrip({batch}: {batch: Batch}): ReactElement {
  const batchId = batch.id;
  const navigation = useAppNavigation();
  const {data = [], loadMore} = usePhotoPages(batchId);
  const addPhotos = useAddPhotos(batchId);

  function renderItem({item: {id, takenAt, photoPath}}: {item: AgingEntry}): ReactElement | null {
    const day = dayOrDate(batch, takenAt);
    const open = (): void => navigation.navigate('AgingPhotos', {batchId, entryId: id});
    return photoPath ? (
      <Thumbnail path={photoPath} label={`View photo, ${day}`} caption={day} onPress={open} />
    ) : null;
  }

  return (
    <View>
      <View style={styles.title}>
        <Heading style={styles.heading}>Photos</Heading>
        {data.length > 1 && (
          <Button compact onPress={() => navigation.navigate('ComparePhotos', {batchId})}>
            Compare
          </Button>
        )}
        <Button compact onPress={() => addPhotos()}>
          Add photos
        </Button>
      </View>
      {/* Unlike a FlashList, this takes its height from the captions, whatever their text size. */}
      <FlatList
        horizontal
        data={data}
        renderItem={renderItem}
        initialNumToRender={5}
        windowSize={3}
        onEndReached={loadMore}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    columnGap: SPACE.s,
    paddingLeft: SPACE.l,
    paddingRight: SPACE.s,
  },
  heading: {flexGrow: 1},
  strip: {paddingHorizontal: SPACE.l, gap: SPACE.s},
});

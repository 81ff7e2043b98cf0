import type {ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';

import {usePhotoPages} from './agingViews';
import {useAppNavigation} from '../../app/routes';
import {Button} from '../../components/Button';
import {Heading} from '../../components/Typography';
import {SPACE, TOUCH} from '../../components/theme';
import type {Batch} from '../../data/batches/batchTables';
import {dayOrDate} from '../../data/entries/entryRules';
import type {AgingEntry} from '../../data/entries/entryTables';
import {Thumbnail} from '../photos/Thumbnail';

/** The wheel's photos, newest first. */
export function PhotoStrip({batch}: {batch: Batch}): ReactElement | null {
  const batchId = batch.id;
  const navigation = useAppNavigation();
  const {data, loadMore} = usePhotoPages(batchId);
  if (!data?.length) return null;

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
        <Heading>Photos</Heading>
        {data.length > 1 && (
          <Button icon="compare" onPress={() => navigation.navigate('ComparePhotos', {batchId})}>
            Compare
          </Button>
        )}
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
    justifyContent: 'space-between',
    paddingLeft: SPACE.l,
    paddingRight: SPACE.xs,
  },
  strip: {paddingHorizontal: SPACE.l, gap: SPACE.s},
});

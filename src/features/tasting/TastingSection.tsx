import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {PHOTO_KINDS, SCORES, outOf} from '../../data/tastings/scores';
import {useTastingQuery, type TastingView} from './tastingViews';
import {useAppNavigation} from '../../app/routes';
import {SPACE} from '../../components/theme';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Loaded} from '../../components/Loaded';
import {Footer, Scroll} from '../../components/Screen';
import {ValueRow} from '../../components/ValueRow';
import type {Batch} from '../../model/entities';
import {formatDate} from '../../utils/dateFormat';
import {Thumbnail} from '../photos/Thumbnail';

function Result({batch, view: {tasting, photos}}: {batch: Batch; view: TastingView}): ReactElement {
  const navigation = useAppNavigation();
  if (!tasting) {
    return (
      <EmptyState
        icon="silverware-fork-knife"
        title="Not tasted yet"
        text="When you cut the wheel, score it here. That completes the batch."
      />
    );
  }
  const labelled = photos.map(({path, kind}) => ({path, label: PHOTO_KINDS[kind]}));
  return (
    <Scroll>
      <View>
        <ValueRow
          label="Completed"
          value={batch.completedDate && formatDate(batch.completedDate)}
        />
        {SCORES.map(({key, label, max}) => (
          <ValueRow key={key} label={label} value={outOf(tasting[key], max)} />
        ))}
        <ValueRow label="Notes" value={tasting.notes} />
      </View>
      <View style={styles.photos}>
        {labelled.map(({path, label}, index) => (
          <Thumbnail
            key={path}
            path={path}
            label={`${label} photo`}
            caption={label}
            onPress={() => navigation.navigate('PhotoViewer', {photos: labelled, index})}
          />
        ))}
      </View>
    </Scroll>
  );
}

export function TastingSection({batch}: {batch: Batch}): ReactElement {
  const navigation = useAppNavigation();
  const query = useTastingQuery(batch.id);
  return (
    <Loaded query={query}>
      {view => (
        <>
          <Result batch={batch} view={view} />
          <Footer>
            <Button
              mode="contained"
              icon={view.tasting ? 'pencil-outline' : 'plus'}
              onPress={() => navigation.navigate('TastingForm', {batchId: batch.id})}>
              {view.tasting ? 'Edit tasting' : 'Add tasting'}
            </Button>
          </Footer>
        </>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({photos: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.m}});

import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';

import {PlannedPhotoRow} from './PlannedPhotoRow';
import {useEntryPhotosQuery} from './agingViews';
import {planPhotos, type PhotoChoice} from './photoDayRules';
import {useMoveDatesOffer} from './useMoveDatesOffer';
import {useBatch} from '../../app/heldSelectors';
import {useServices} from '../../app/hooks';
import type {ScreenProps} from '../../app/routes';
import {BatchGone} from '../../components/BatchGone';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Footer, Screen, Scroll} from '../../components/Screen';
import {Note} from '../../components/Typography';
import {useLeaveGuard} from '../../components/form/useLeaveGuard';
import {showUndoable} from '../../components/messages';
import {SPACE} from '../../components/theme';
import {useAction} from '../../components/useAction';
import type {Batch} from '../../data/batches/batchTables';
import {addEntries, takeBackEntries} from '../../data/entries/entryWrites';
import {countOf} from '../../utils/numbers';
import {useSeveralPhotos} from '../photos/useSeveralPhotos';

const PHOTO_ALONE = {tempC: null, humidityPct: null, weightG: null, memo: null};

const entries = (count: number): string => countOf(count, 'entry', 'entries');

function Preview({batch, uris}: {batch: Batch; uris: string[]}): ReactElement {
  const services = useServices();
  const {photos, failures} = useSeveralPhotos(uris);
  const [now] = useState(services.now);
  const [choices, setChoices] = useState<Record<string, PhotoChoice>>({});
  const logged = (useEntryPhotosQuery(batch.id).data ?? []).filter(
    ({photoPath}) => !photos.some(({path}) => path === photoPath),
  );
  const planned = planPhotos(photos, choices, logged, now);
  const wanted = planned.filter(photo => photo.wanted);
  const prepared = photos.length + failures.length;
  const preparing = prepared < uris.length;
  const {leave, leaving} = useLeaveGuard(preparing || wanted.length > 0);
  const offerToMoveDates = useMoveDatesOffer(batch);

  const save = useAction('Not saved', async () => {
    const added = await addEntries(
      services,
      batch.id,
      wanted.map(({path, takenAt}) => ({...PHOTO_ALONE, takenAt, photoPath: path})),
    );
    leave();
    showUndoable(`${entries(added.length)} added`, () => takeBackEntries(services, added));
    offerToMoveDates(Math.min(...wanted.map(photo => photo.takenAt)));
  });

  return (
    <Screen title="Add photos">
      <Scroll>
        <Note>Each ticked photo becomes an entry, dated when it was taken.</Note>
        {failures.length > 0 && (
          <Notice text={`${countOf(failures.length, 'photo')} left out. ${failures[0]}`} />
        )}
        {planned.map(photo => (
          <PlannedPhotoRow
            key={photo.path}
            batch={batch}
            photo={photo}
            onChoose={choice =>
              setChoices(all => ({...all, [photo.path]: {...all[photo.path], ...choice}}))
            }
          />
        ))}
      </Scroll>
      <Footer>
        {preparing && (
          <View role="status" style={styles.status}>
            <ActivityIndicator size={20} aria-label="Preparing the photos" />
            <Note>{`Preparing photo ${prepared + 1} of ${uris.length}…`}</Note>
          </View>
        )}
        <Button
          mode="contained"
          disabled={preparing || leaving || wanted.length === 0}
          onPress={() => save()}>
          {`Add ${entries(wanted.length)}`}
        </Button>
      </Footer>
    </Screen>
  );
}

/** Shows the entries that several photos from the library would make, before any is saved. */
export function AddPhotosScreen({route: {params}}: ScreenProps<'AddPhotos'>): ReactElement {
  const batch = useBatch(params.batchId);
  return batch ? <Preview batch={batch} uris={params.uris} /> : <BatchGone />;
}

const styles = StyleSheet.create({
  status: {flexDirection: 'row', alignItems: 'center', gap: SPACE.m},
});

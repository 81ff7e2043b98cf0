import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {LatestReading} from './LatestReading';
import {PhotoStrip} from './PhotoStrip';
import {TargetsRow} from './TargetsRow';
import {Heading} from '../../components/Typography';
import {SPACE} from '../../components/theme';
import type {Batch} from '../../data/batches/batchTables';
import {ChartCard} from '../chart/ChartCard';
import {ReadingFilesRow} from '../sensor/ReadingFilesRow';

interface Props {
  batch: Batch;
  hasEntries: boolean;
}

/** All that stands above the list of entries. */
export function AgingHeader({batch, hasEntries}: Props): ReactElement {
  return (
    <View>
      <LatestReading batch={batch} />
      <ChartCard batch={batch} />
      <TargetsRow batch={batch} />
      <ReadingFilesRow batch={batch} hasEntries={hasEntries} />
      <PhotoStrip batch={batch} />
      {hasEntries && <Heading style={styles.heading}>Entries</Heading>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {paddingHorizontal: SPACE.l, paddingTop: SPACE.l, paddingBottom: SPACE.s},
});

import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {exportReadings} from './exportReadings';
import {useAppSelector, useServices} from '../../app/hooks';
import {useAppNavigation} from '../../app/routes';
import {selectUnit} from '../../app/settingsSlice';
import {Button} from '../../components/Button';
import {SPACE, useColors} from '../../components/theme';
import {useAction} from '../../components/useAction';
import type {Batch} from '../../data/batches/batchTables';

interface Props {
  batch: Batch;
  hasEntries: boolean;
}

export function ReadingFilesRow({batch, hasEntries}: Props): ReactElement {
  const services = useServices();
  const navigation = useAppNavigation();
  const unit = useAppSelector(selectUnit);
  const share = useAction('Not exported', () => exportReadings(services, batch, unit));
  return (
    <View style={[styles.row, {borderColor: useColors().outlineVariant}]}>
      <Button onPress={() => navigation.navigate('ImportReadings', {batchId: batch.id})}>
        Import readings
      </Button>
      {hasEntries && <Button onPress={() => share()}>Export readings</Button>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});

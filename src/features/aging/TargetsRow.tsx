import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useStays} from '../../app/heldSelectors';
import {useAppSelector} from '../../app/hooks';
import {useAppNavigation} from '../../app/routes';
import {selectUnit} from '../../app/settingsSlice';
import {Button} from '../../components/Button';
import {Note} from '../../components/Typography';
import {SPACE, useColors} from '../../components/theme';
import type {Batch} from '../../data/batches/batchTables';
import {describeTargets, NO_TARGETS} from '../../data/caves/targetRules';

export function TargetsRow({batch}: {batch: Batch}): ReactElement {
  const navigation = useAppNavigation();
  const targets = describeTargets(
    useStays(batch.id).at(-1) ?? NO_TARGETS,
    useAppSelector(selectUnit),
  );
  return (
    <View style={[styles.row, {borderColor: useColors().outlineVariant}]}>
      <Note style={styles.text}>{targets ? `Target ${targets}` : 'No targets'}</Note>
      <Button onPress={() => navigation.navigate('Targets', {batchId: batch.id})}>
        {targets ? 'Edit targets' : 'Set targets'}
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.l,
    paddingRight: SPACE.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  text: {flex: 1},
});

import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {describeTargets} from '../../data/batches/targetRules';
import {useAppSelector} from '../../app/hooks';
import {useAppNavigation} from '../../app/routes';
import {SPACE, useColors} from '../../components/theme';
import {Button} from '../../components/Button';
import {Note} from '../../components/Typography';
import type {Batch} from '../../model/entities';
import {selectUnit} from '../../app/settingsSlice';

export function TargetsRow({batch}: {batch: Batch}): ReactElement {
  const navigation = useAppNavigation();
  const targets = describeTargets(batch, useAppSelector(selectUnit));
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

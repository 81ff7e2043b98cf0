import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {STATUS_LABELS, cheeseTypeLabel, dayCount} from '../../data/batches/batchRules';
import {useAppSelector} from '../../app/hooks';
import {SPACE} from '../../components/theme';
import {selectToday} from '../../app/todaySlice';
import {Note} from '../../components/Typography';
import type {Batch} from '../../model/entities';

export function BatchHeader({batch}: {batch: Batch}): ReactElement {
  const today = useAppSelector(selectToday);
  return (
    <View style={styles.row}>
      <Note style={styles.facts}>
        {STATUS_LABELS[batch.status]} · {cheeseTypeLabel(batch.cheeseType)}
      </Note>
      <Text variant="titleMedium">Day {dayCount(batch, today)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACE.m, paddingHorizontal: SPACE.l},
  facts: {flex: 1},
});

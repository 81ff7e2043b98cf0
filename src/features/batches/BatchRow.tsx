import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text, TouchableRipple} from 'react-native-paper';

import {cheeseTypeLabel, dayCount} from './batchRules';
import {useAppSelector} from '../../app/hooks';
import {useAppNavigation} from '../../app/navigation/routes';
import {SPACE, useColors} from '../../app/theme';
import {selectToday} from '../../app/todaySlice';
import {Note} from '../../components/Typography';
import type {Batch} from '../../model/entities';
import {TimerStrip} from '../timer/TimerStrip';

export const BatchRow = memo(function BatchRow({batch}: {batch: Batch}): ReactElement {
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  return (
    <View style={[styles.item, {borderColor: useColors().outlineVariant}]}>
      <TouchableRipple
        role="button"
        onPress={() => navigation.navigate('BatchDetail', {batchId: batch.id})}>
        <View style={styles.row}>
          <View style={styles.names}>
            <Text variant="titleMedium">{batch.name}</Text>
            <Note>{cheeseTypeLabel(batch.cheeseType)}</Note>
          </View>
          <Text variant="titleMedium">Day {dayCount(batch, today)}</Text>
        </View>
      </TouchableRipple>
      <TimerStrip batch={batch} />
    </View>
  );
});

const styles = StyleSheet.create({
  item: {borderBottomWidth: StyleSheet.hairlineWidth},
  row: {flexDirection: 'row', gap: SPACE.m, paddingHorizontal: SPACE.l, paddingVertical: SPACE.m},
  names: {flex: 1},
});

import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text, TouchableRipple} from 'react-native-paper';

import {useAppSelector} from '../../app/hooks';
import {useAppNavigation} from '../../app/routes';
import {selectUnit} from '../../app/settingsSlice';
import {Note} from '../../components/Typography';
import {SPACE, TOUCH, useColors} from '../../components/theme';
import type {Batch} from '../../data/batches/batchTables';
import type {Weighing} from '../../data/entries/entryQueries';
import {dayLabel, dayOrDate, weightChange} from '../../data/entries/entryRules';
import type {AgingEntry} from '../../data/entries/entryTables';
import {formatDateTime} from '../../utils/dateFormat';
import {formatTemperature, withUnit} from '../../utils/units';
import {Photo} from '../photos/Photo';

/** More than two lines can show. A screen reader would otherwise read a long memo whole. */
const MEMO_START = 240;

interface Props {
  batch: Batch;
  entry: AgingEntry;
  firstWeighing: Weighing | undefined;
}

function weightWords({id, weightG}: AgingEntry, first: Weighing | undefined): string | null {
  if (weightG === null) return null;
  const grams = withUnit(weightG, 'g');
  return first && first.id !== id ? `${grams} (${weightChange(first.weightG, weightG)})` : grams;
}

const line = (...parts: (string | null)[]): string => parts.filter(Boolean).join(' · ');

export const EntryRow = memo(function EntryRow({batch, entry, firstWeighing}: Props): ReactElement {
  const navigation = useAppNavigation();
  const unit = useAppSelector(selectUnit);
  const {id, takenAt, photoPath, memo} = entry;
  const climate = line(formatTemperature(entry.tempC, unit), withUnit(entry.humidityPct, '%'));
  const weight = weightWords(entry, firstWeighing);
  return (
    <TouchableRipple
      role="button"
      onPress={() => navigation.navigate('EntryForm', {batchId: batch.id, entryId: id})}>
      <View style={[styles.row, {borderColor: useColors().outlineVariant}]}>
        <View style={styles.texts}>
          <Note>{line(dayLabel(batch, takenAt), formatDateTime(takenAt))}</Note>
          <View style={styles.values}>
            {climate ? <Text variant="titleMedium">{climate}</Text> : null}
            {weight ? <Text variant="bodyLarge">{weight}</Text> : null}
          </View>
          {memo ? (
            <Text variant="bodyMedium" numberOfLines={2}>
              {memo.slice(0, MEMO_START)}
            </Text>
          ) : null}
        </View>
        {photoPath ? (
          <Photo
            path={photoPath}
            label={`Photo, ${dayOrDate(batch, takenAt)}`}
            style={styles.photo}
          />
        ) : null}
      </View>
    </TouchableRipple>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  texts: {flex: 1},
  values: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.m},
  photo: {width: 56, height: 56, borderRadius: 8},
});

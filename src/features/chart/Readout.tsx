import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, IconButton, Text, TouchableRipple} from 'react-native-paper';

import type {ChartPoint} from './chartPoint';
import {measureOf, valueIn} from './measures';
import {useAppNavigation} from '../../app/routes';
import {SPACE, TOUCH, useColors} from '../../components/theme';
import type {Batch} from '../../data/batches/batchTables';
import {CHART_FIELDS} from '../../data/chart/chartQueries';
import {formatDateTime} from '../../utils/dateFormat';
import {dateOf, daysBetween} from '../../utils/dates';
import {countOf} from '../../utils/numbers';
import type {TemperatureUnit} from '../../utils/units';
import {Photo} from '../photos/Photo';

interface Props {
  batch: Batch;
  point: ChartPoint;
  unit: TemperatureUnit;
  onClose(): void;
}

/** The touched point in words. Pressing an entry's opens it. */
export function Readout({batch, point, unit, onClose}: Props): ReactElement {
  const navigation = useAppNavigation();
  const colors = useColors();
  const {entry} = point;
  const at = entry ? point.at : point.since;
  const day = daysBetween(batch.makeDate, dateOf(at));
  const when = `${day < 0 ? '' : `Day ${day} · `}${formatDateTime(at)}`;
  const note = entry ? entry.memo : `Sensor, mean of ${countOf(point.hours, 'hour')}`;
  const values = CHART_FIELDS.flatMap(field => {
    const [measure, value] = [measureOf(field, unit), point.values[field] ?? null];
    return value === null ? [] : {text: valueIn(measure, value), color: colors[measure.color]};
  });
  const spoken = [when, ...values.map(({text}) => text), note].filter(Boolean).join(', ');
  const quiet = {color: colors.onSurfaceVariant};

  const content = (
    <View style={styles.content}>
      {entry?.photoPath ? (
        <Photo path={entry.photoPath} label="Photo of this entry" style={styles.photo} />
      ) : null}
      <View style={styles.words}>
        <Text variant="bodySmall" numberOfLines={1} style={quiet}>
          {when}
        </Text>
        <Text variant="titleSmall" numberOfLines={1}>
          {values.map(({text, color}, index) => (
            <Text key={color} variant="titleSmall" style={[styles.value, {color}]}>
              {index > 0 ? `\u2002${text}` : text}
            </Text>
          ))}
        </Text>
        {note ? (
          <Text variant="bodySmall" numberOfLines={1} style={quiet}>
            {note}
          </Text>
        ) : null}
      </View>
      {entry && !entry.photoPath ? (
        <Icon source="chevron-right" size={20} color={colors.primary} />
      ) : null}
    </View>
  );

  return (
    <View style={[styles.box, {backgroundColor: colors.surfaceVariant}]}>
      {entry ? (
        <TouchableRipple
          role="button"
          aria-label={`Open entry: ${spoken}`}
          style={styles.words}
          onPress={() => navigation.navigate('EntryForm', {batchId: batch.id, entryId: entry.id})}>
          {content}
        </TouchableRipple>
      ) : (
        <View accessible style={styles.words}>
          {content}
        </View>
      )}
      <IconButton
        icon="close"
        size={20}
        accessibilityLabel="Close the reading"
        style={styles.close}
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 8,
    overflow: 'hidden',
  },
  content: {
    minHeight: TOUCH + SPACE.m,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingLeft: SPACE.s,
  },
  words: {flex: 1},
  photo: {width: 44, height: 44, borderRadius: 4},
  value: {fontVariant: ['tabular-nums']},
  close: {width: TOUCH, height: TOUCH, margin: 0},
});

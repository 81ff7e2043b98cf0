import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton, Text, TouchableRipple} from 'react-native-paper';

import type {ChartPoint} from './chartPoint';
import {noteOn, readValues} from './readoutRules';
import {MAX_SCALE} from './useChartSize';
import {useBatch, useCave} from '../../app/heldSelectors';
import {useAppNavigation} from '../../app/routes';
import {SPACE, TOUCH, useColors} from '../../components/theme';
import type {TypedRow} from '../../data/chart/chartQueries';
import type {Log} from '../../data/log/logRules';
import {formatDateTime} from '../../utils/dateFormat';
import {dateOf, daysBetween} from '../../utils/dates';
import type {TemperatureUnit} from '../../utils/units';
import {Photo} from '../photos/Photo';

interface Props {
  log: Log;
  point: ChartPoint;
  unit: TemperatureUnit;
  onClose(): void;
}

function Small({color, children}: {color?: string; children: string}): ReactElement {
  const quiet = useColors().onSurfaceVariant;
  return (
    <Text
      variant="bodySmall"
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_SCALE}
      style={{color: color ?? quiet}}>
      {children}
    </Text>
  );
}

/** The touched point in words. Pressing a typed one's opens it. */
export function Readout({log, point, unit, onClose}: Props): ReactElement {
  const navigation = useAppNavigation();
  const colors = useColors();
  const {row} = point;
  const batch = useBatch(log.batchId ?? undefined);
  const cave = useCave(row && 'caveId' in row ? row.caveId : null);
  const at = row ? point.at : point.since;
  const day = batch ? daysBetween(batch.makeDate, dateOf(at)) : -1;
  const when = [...(day < 0 ? [] : [`Day ${day}`]), formatDateTime(at)];
  const values = readValues(point, log.targets, unit);
  const note = noteOn(point, cave?.name);
  const photoPath = row && 'photoPath' in row ? row.photoPath : null;
  const misses = values.flatMap(({standing}) =>
    standing?.onTarget === false ? standing.words : [],
  );
  const spoken = [when.join(' · '), ...values.map(({text}) => text), ...misses, note];

  function open(typed: TypedRow): void {
    if ('caveId' in typed) {
      navigation.navigate('CaveReading', {caveId: typed.caveId, readingId: typed.id});
    } else navigation.navigate('EntryForm', {batchId: typed.batchId, entryId: typed.id});
  }

  const content = (
    <View style={styles.content}>
      <View style={styles.when}>
        {when.map(words => (
          <Small key={words}>{words}</Small>
        ))}
      </View>
      {values.map(({measure, text, spread, standing}) => (
        <View key={measure.name} style={styles.value}>
          <Text
            variant="titleSmall"
            maxFontSizeMultiplier={MAX_SCALE}
            style={[styles.digits, {color: colors[measure.color]}]}>
            {text}
          </Text>
          {spread ? <Small>{`(${spread})`}</Small> : null}
          {standing?.onTarget === false ? (
            <Small color={colors.warning}>{standing.words}</Small>
          ) : null}
        </View>
      ))}
      <View style={styles.note}>
        {photoPath ? (
          <Photo path={photoPath} label="Photo of this entry" style={styles.photo} />
        ) : null}
        <View style={styles.rest}>
          {note ? <Small>{note}</Small> : null}
          {row ? <Small color={colors.primary}>Open ›</Small> : null}
        </View>
      </View>
    </View>
  );

  return (
    <View
      style={[styles.box, {backgroundColor: colors.surfaceVariant, borderColor: colors.outline}]}>
      {row ? (
        <TouchableRipple
          role="button"
          aria-label={`Open ${'caveId' in row ? 'reading' : 'entry'}: ${spoken.filter(Boolean).join(', ')}`}
          onPress={() => open(row)}>
          {content}
        </TouchableRipple>
      ) : (
        <View accessible>{content}</View>
      )}
      <IconButton
        icon="close"
        size={18}
        accessibilityLabel="Close the reading"
        style={styles.close}
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {borderRadius: 8, borderWidth: StyleSheet.hairlineWidth, overflow: 'hidden'},
  content: {padding: SPACE.s, gap: 2},
  when: {paddingRight: TOUCH - SPACE.l - SPACE.xs},
  value: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.xs},
  digits: {fontVariant: ['tabular-nums']},
  note: {flexDirection: 'row', alignItems: 'center', gap: SPACE.s},
  rest: {flex: 1},
  photo: {width: 44, height: 44, borderRadius: 4},
  close: {position: 'absolute', top: 0, right: 0, width: TOUCH, height: TOUCH, margin: 0},
});

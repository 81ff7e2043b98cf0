import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {useLatestQuery} from './agingViews';
import {useStays} from '../../app/heldSelectors';
import {useAppSelector} from '../../app/hooks';
import {selectUnit} from '../../app/settingsSlice';
import {Note} from '../../components/Typography';
import {SPACE, useColors} from '../../components/theme';
import type {Batch} from '../../data/batches/batchTables';
import {targetsAt} from '../../data/caves/stayRules';
import {humidityStanding, temperatureStanding, type Standing} from '../../data/caves/targetRules';
import {weightChange} from '../../data/entries/entryRules';
import {formatDateTime} from '../../utils/dateFormat';
import {formatTemperature, withUnit} from '../../utils/units';

interface FigureProps {
  name: string;
  value: string;
  /** A verdict, or words that give none. */
  remark: Standing | string | null;
}

function Figure({name, value, remark}: FigureProps): ReactElement {
  const {good, warning} = useColors();
  const judged = typeof remark === 'object' ? remark : null;
  const words = typeof remark === 'string' ? remark : (judged?.words ?? name);
  return (
    <View
      accessible
      role="group"
      aria-label={remark ? `${name} ${value}, ${words}` : `${name} ${value}`}
      style={styles.figure}>
      <Text variant="titleLarge">{value}</Text>
      <Note style={judged && {color: judged.onTarget ? good : warning}}>{words}</Note>
    </View>
  );
}

/** How the cave and the wheel last stood. */
export function LatestReading({batch}: {batch: Batch}): ReactElement | null {
  const unit = useAppSelector(selectUnit);
  const {reading, weighings} = useLatestQuery(batch.id).data ?? {};
  const stays = useStays(batch.id);
  const newest = reading ?? weighings?.last;
  if (!newest) return null;
  const {tempC = null, humidityPct = null} = reading ?? {};
  const targets = targetsAt(stays, newest.takenAt);
  return (
    <View style={styles.box}>
      <Note>Latest reading, {formatDateTime(newest.takenAt)}</Note>
      <View style={styles.figures}>
        {tempC !== null && (
          <Figure
            name="Temperature"
            value={formatTemperature(tempC, unit)}
            remark={temperatureStanding(tempC, targets, unit)}
          />
        )}
        {humidityPct !== null && (
          <Figure
            name="Humidity"
            value={withUnit(humidityPct, '%')}
            remark={humidityStanding(humidityPct, targets)}
          />
        )}
        {weighings && (
          <Figure
            name="Weight"
            value={withUnit(weighings.last.weightG, 'g')}
            remark={
              weighings.first.id === weighings.last.id
                ? 'First weighing'
                : weightChange(weighings.first.weightG, weighings.last.weightG)
            }
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {paddingHorizontal: SPACE.l, paddingTop: SPACE.m, gap: SPACE.xs},
  figures: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.m, rowGap: SPACE.xs},
  figure: {flexGrow: 1},
});

import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {Text} from 'react-native-paper';

import {AgingChart} from './AgingChart';
import {ChartCursor} from './ChartCursor';
import {Readout} from './Readout';
import {layOut, naturalHeight} from './chartLayout';
import {entryPoint, sensorPoint, type ChartPoint} from './chartPoint';
import {useTouchedEntryQuery} from './chartViews';
import {touchAt, type Touch} from './touchRules';
import {Note} from '../../components/Typography';
import {SPACE, TOUCH, useColors} from '../../components/theme';
import type {Batch} from '../../data/batches/batchTables';
import type {ChartData} from '../../data/chart/chartData';
import {describePeriod} from '../../data/chart/rangeRules';
import type {TemperatureUnit} from '../../utils/units';

interface Props {
  batch: Batch;
  data: ChartData;
  width: number;
  unit: TemperatureUnit;
  scale: number;
}

function usePoint(batchId: string, data: ChartData, touch: Touch | null): ChartPoint | null {
  const {data: entry} = useTouchedEntryQuery(
    touch && touch.wish !== 'sensor' ? {batchId, touch} : skipToken,
  );
  if (touch?.wish === 'sensor') return sensorPoint(data, touch.period);
  return touch && entry ? entryPoint(entry) : null;
}

/** The chart under its dates, which give way to a readout when it is touched. */
export function TouchChart({batch, data, width, unit, scale}: Props): ReactElement {
  const colors = useColors();
  const [touch, setTouch] = useState<Touch | null>(null);
  const point = usePoint(batch.id, data, touch);
  const frame = useMemo(
    () => ({data, width, height: naturalHeight(data, scale), unit, scale}),
    [data, width, unit, scale],
  );
  const layout = useMemo(() => layOut(frame), [frame]);

  const gesture = useMemo(() => {
    const read = ({x, y}: {x: number; y: number}): void => setTouch(touchAt(data, layout, x, y));
    return Gesture.Race(
      // Only a sideways drag is the chart's. An upright one scrolls the list.
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-6, 6])
        .failOffsetY([-10, 10])
        .onStart(read)
        .onUpdate(read),
      Gesture.Tap().runOnJS(true).maxDuration(10_000).maxDistance(10).onStart(read),
    );
  }, [data, layout]);

  return (
    <View style={styles.box}>
      <View style={[styles.top, {minHeight: (TOUCH + SPACE.m) * scale}]}>
        {point ? (
          <Readout batch={batch} point={point} unit={unit} onClose={() => setTouch(null)} />
        ) : (
          <>
            <Text variant="titleSmall">{describePeriod(data.grid)}</Text>
            <Note>Touch or drag to read a point.</Note>
          </>
        )}
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false}>
          <AgingChart {...frame} colors={colors} />
          {point ? <ChartCursor frame={frame} layout={layout} point={point} /> : null}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({box: {gap: SPACE.s}, top: {justifyContent: 'center'}});

import {useState, type ReactElement} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';

import {OutsideNotice} from './OutsideNotice';
import {SummaryTable} from './SummaryTable';
import {TouchChart} from './TouchChart';
import {useChart} from './chartViews';
import {useAppSelector} from '../../app/hooks';
import {selectUnit} from '../../app/settingsSlice';
import {Button} from '../../components/Button';
import {Choices} from '../../components/Choices';
import {EmptyState} from '../../components/EmptyState';
import {Loaded} from '../../components/Loaded';
import {SPACE} from '../../components/theme';
import type {Batch} from '../../data/batches/batchTables';
import type {ChartData} from '../../data/chart/chartData';
import {CHART_RANGES, describePeriod, type ChartRange} from '../../data/chart/rangeRules';

const OPTIONS = CHART_RANGES.map(range => ({value: range, label: range}));

/** Past this, labels would leave the lines no room. The figures below the chart keep growing. */
const MAX_SCALE = 1.35;

export function ChartCard({batch}: {batch: Batch}): ReactElement {
  const unit = useAppSelector(selectUnit);
  const screen = useWindowDimensions();
  const [measured, setMeasured] = useState(0);
  const [range, setRange] = useState<ChartRange>('All');
  const width = Math.floor(measured || screen.width) - 2 * SPACE.l;
  const scale = Math.min(MAX_SCALE, Math.max(1, screen.fontScale));
  const query = useChart(batch, range, width, scale);

  function content(data: ChartData): ReactElement {
    if (data.state === 'unused') {
      return (
        <EmptyState
          icon="chart-line"
          title="Add your first reading"
          text="The cave’s temperature and humidity will be charted here."
        />
      );
    }
    return (
      <>
        <Choices label="Chart range" options={OPTIONS} value={range} onChange={setRange} />
        {data.state === 'drawn' ? (
          <>
            <TouchChart
              key={range}
              batch={batch}
              data={data}
              width={width}
              unit={unit}
              scale={scale}
            />
            <SummaryTable series={data.series} unit={unit} />
          </>
        ) : (
          <EmptyState
            icon="chart-line"
            title="No readings in this range"
            text={describePeriod(data.grid)}>
            {range === 'All' ? null : (
              <Button mode="outlined" onPress={() => setRange('All')}>
                Show all
              </Button>
            )}
          </EmptyState>
        )}
        {data.outside ? <OutsideNotice batch={batch} outside={data.outside} /> : null}
      </>
    );
  }

  return (
    <View
      style={styles.card}
      onLayout={({nativeEvent: {layout}}) => layout.width > 0 && setMeasured(layout.width)}>
      <Loaded query={query}>{content}</Loaded>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: SPACE.l, paddingVertical: SPACE.s, gap: SPACE.s},
});

import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {ChartLabels} from './ChartLabels';
import {PanelShapes} from './PanelShapes';
import {SIZES, layOut, type ChartFrame, type ChartLayout} from './chartLayout';
import {describeSeries} from './measures';
import type {AppColors} from '../../components/theme';
import {describePeriod} from '../../data/chart/rangeRules';

export type ChartColors = Pick<
  AppColors,
  | 'good'
  | 'temperature'
  | 'humidity'
  | 'weight'
  | 'background'
  | 'outlineVariant'
  | 'onSurfaceVariant'
>;

function gridPath({left, right, panels, timeTicks}: ChartLayout): string {
  return panels
    .flatMap(({plot}) =>
      plot
        ? [
            ...plot.ticks.map(({y}) => `M${left},${y}H${right}`),
            ...timeTicks.map(({x}) => `M${x},${plot.top}V${plot.bottom}`),
          ]
        : [],
    )
    .join('');
}

/** A little camera under the time of each photo. One that would touch the last is left out. */
function photoPath(times: number[], {x, panelsBottom}: ChartLayout, scale: number): string {
  const u = (points: number): number => points * scale;
  const body = `h${u(3)}l${u(1)},${u(-1.5)}h${u(3)}l${u(1)},${u(1.5)}h${u(3)}v${u(8)}h${u(-11)}z`;
  const half = (across: number): string => `a${u(2.2)},${u(2.2)} 0 1 0 ${u(across)},0`;
  const lens = `m${u(3.3)},${u(4)}${half(4.4)}${half(-4.4)}z`;
  let path = '';
  let taken = -Infinity;
  for (const at of times) {
    const left = x(at) - u(5.5);
    if (left < taken) continue;
    path += `M${left},${panelsBottom + u(SIZES.photoLane - 9)}${body}${lens}`;
    taken = left + u(13);
  }
  return path;
}

/** The drawing alone, with no store and no gestures. `useChart` supplies its data. */
export const AgingChart = memo(function AgingChart(
  props: ChartFrame & {colors: ChartColors},
): ReactElement {
  const {data, width, height, unit, scale, colors} = props;
  const layout = layOut(props);
  const sentences = data.series.map(series => describeSeries(series, unit));
  return (
    <View
      accessible
      role="img"
      aria-label={`Aging chart, ${describePeriod(data.grid)}. ${sentences.join(' ')}`}
      style={{width, height}}>
      <Svg width={width} height={height}>
        <Path d={gridPath(layout)} stroke={colors.outlineVariant} strokeWidth={0.75 * scale} />
        {layout.panels.map(({series, measure, plot}) =>
          plot ? (
            <PanelShapes
              key={series.field}
              series={series}
              plot={plot}
              layout={layout}
              step={data.grid.step}
              scale={scale}
              color={colors[measure.color]}
              colors={colors}
            />
          ) : null,
        )}
        {data.photos.length > 0 ? (
          <Path
            testID="photo-marks"
            d={photoPath(data.photos, layout, scale)}
            fill={colors.onSurfaceVariant}
            fillRule="evenodd"
          />
        ) : null}
      </Svg>
      <ChartLabels layout={layout} width={width} scale={scale} colors={colors} />
    </View>
  );
});

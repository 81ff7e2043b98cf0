import type {ReactElement} from 'react';
import {G, Path, Rect} from 'react-native-svg';

import type {ChartColors} from './AgingChart';
import type {ChartLayout, Plot} from './chartLayout';
import {UNITS_PER_POINT, panelPaths} from './chartPaths';
import type {Series} from '../../data/chart/chartData';

interface Props {
  series: Series;
  plot: Plot;
  layout: ChartLayout;
  step: number;
  scale: number;
  color: string;
  colors: ChartColors;
}

/** One panel's target, sensor data and typed readings, from back to front. */
export function PanelShapes({
  series,
  plot,
  layout,
  step,
  scale,
  color,
  colors,
}: Props): ReactElement {
  const paths = panelPaths(series, plot, layout, step, scale);
  const {min, max} = series.target;
  const top = max === null ? plot.top : plot.y(max);
  const bottom = min === null ? plot.bottom : plot.y(min);
  // Where each column holds many readings, a thin line would leave stripes between them.
  const crowded = (series.entrySummary?.count ?? 0) > 3 * series.entries.length;
  const dot = paths.dense ? 4.5 : 7;

  const stroked = (name: string, d: string, width: number, stroke = color): ReactElement => (
    <Path
      testID={`${series.field}-${name}`}
      d={d}
      fill="none"
      stroke={stroke}
      strokeWidth={width * scale * UNITS_PER_POINT}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );

  return (
    <>
      {min === null && max === null ? null : (
        <Rect
          testID={`${series.field}-target`}
          x={layout.left}
          y={top}
          width={layout.right - layout.left}
          height={Math.max(scale, bottom - top)}
          fill={colors.good}
          opacity={0.12}
        />
      )}
      <G transform={`scale(${1 / UNITS_PER_POINT})`}>
        {paths.sensorBand ? (
          <>
            <Path
              testID={`${series.field}-sensor-band`}
              d={paths.sensorBand}
              fill={color}
              stroke={color}
              strokeWidth={scale * UNITS_PER_POINT}
              strokeLinejoin="round"
              opacity={0.32}
            />
            {stroked('sensor-line', paths.sensorLine, 1.5)}
            {stroked('sensor-dots', paths.sensorDots, 3.5)}
            {stroked('halos', paths.dots, dot + 3, colors.background)}
          </>
        ) : (
          stroked('line', paths.line, paths.dense && !crowded ? 1.5 : 2)
        )}
        {stroked('dots', paths.dots, dot)}
      </G>
    </>
  );
}

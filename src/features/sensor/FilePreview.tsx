import type {ReactElement} from 'react';
import {View} from 'react-native';

import {describeFigures, describeLeftOut, describeNoRows} from './previewWords';
import {useAppNavigation} from '../../app/routes';
import {Notice} from '../../components/Notice';
import {Section} from '../../components/Section';
import {Note} from '../../components/Typography';
import {ValueRow} from '../../components/ValueRow';
import type {Batch} from '../../data/batches/batchTables';
import type {Readings} from '../../data/sensor/reader/readRows';
import type {SensorFile} from '../../data/sensor/reader/readSensorFile';
import type {Portion} from '../../data/sensor/sensorRules';
import {formatDate, formatDateTime} from '../../utils/dateFormat';
import {dateOf} from '../../utils/dates';
import {degreeSign, fromCelsius} from '../../utils/units';

interface Props {
  batch: Batch;
  file: SensorFile;
  readings: Readings;
  portion: Portion;
}

/** The rows that this batch would get, in the file's own unit, and those that it would not. */
export function FilePreview({batch, file, readings, portion}: Props): ReactElement {
  const navigation = useAppNavigation();
  const unit = file.unit ?? 'C';
  const {rowCount, firstAt, lastAt, tempC, humidityPct} = portion.total;
  const leftOut = describeLeftOut(batch, portion, readings.faults, unit);
  const {agingStartDate} = batch;
  return (
    <>
      {rowCount === 0 ? (
        <Notice
          text={describeNoRows(readings)}
          action={readings.quarters.length > 0 ? 'Edit batch' : undefined}
          onAction={() => navigation.navigate('BatchForm', {batchId: batch.id})}
        />
      ) : (
        <Section title="To import">
          <View>
            <ValueRow label="Rows" value={String(rowCount)} />
            <ValueRow label="First" value={formatDateTime(firstAt)} />
            <ValueRow label="Last" value={formatDateTime(lastAt)} />
            <ValueRow
              label="Temperature: min / mean / max"
              value={describeFigures(tempC, degreeSign(unit), value => fromCelsius(value, unit))}
            />
            <ValueRow
              label="Humidity: min / mean / max"
              value={describeFigures(humidityPct, '%')}
            />
          </View>
          {agingStartDate && dateOf(firstAt) < agingStartDate ? (
            <Note>
              The chart’s All range begins at the aging start, {formatDate(agingStartDate)}. Earlier
              rows are kept, and appear there if you move that date back.
            </Note>
          ) : null}
        </Section>
      )}
      <Section title="Left out">
        {(leftOut.length > 0 ? leftOut : ['No rows.']).map(line => (
          <Note key={line}>{line}</Note>
        ))}
      </Section>
    </>
  );
}

export function ColumnsFound({file: {layout, unit}}: {file: SensorFile}): ReactElement {
  const names = (...columns: (number | undefined)[]): string =>
    columns.flatMap(column => layout.header[column ?? -1] ?? []).join(', ') || 'None';
  return (
    <Section title="Columns found">
      <View>
        <ValueRow label="Time" value={names(layout.time, layout.clock)} />
        <ValueRow label="Temperature" value={names(layout.temperature)} />
        <ValueRow label="Unit" value={unit && degreeSign(unit)} />
        <ValueRow label="Humidity" value={names(layout.humidity)} />
      </View>
    </Section>
  );
}

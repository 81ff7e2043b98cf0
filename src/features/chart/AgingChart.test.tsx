import {render, screen} from '@testing-library/react-native';

import {AgingChart} from './AgingChart';
import {lightTheme} from '../../components/theme';
import {loadChart} from '../../data/chart/chartData';
import {NOW, aBatch, anEntry, aSensorImport} from '../../testing/fixtures';
import {testServices} from '../../testing/services';
import {DAY, HOUR} from '../../utils/zone';

const batch = aBatch({makeDate: '2026-05-01', targetTempMinC: 10, targetTempMaxC: 13});

async function draw(rows, range = 'All', unit = 'C') {
  const {repository} = await testServices({batches: [batch], ...rows});
  const data = await repository.read(db => loadChart(db, {batch, range, now: NOW, width: 358}));
  await render(
    <AgingChart
      data={data}
      width={358}
      height={280}
      unit={unit}
      scale={1}
      colors={lightTheme.colors}
    />,
  );
  expect(JSON.stringify(screen.toJSON())).not.toMatch(/NaN|Infinity/);
}

const pathOf = id => screen.queryByTestId(id, {includeHiddenElements: true})?.props.d ?? '';
const piecesOf = id => pathOf(id).split('M').length - 1;
const sentence = () => screen.getByRole('img').props['aria-label'];

describe('a lone reading is visible', () => {
  const agingEntries = [
    anEntry(batch, {takenAt: NOW - 20 * DAY, tempC: 12, humidityPct: 85}),
    anEntry(batch, {takenAt: NOW - 10 * DAY, tempC: null, humidityPct: 86}),
    anEntry(batch, {takenAt: NOW - 2 * DAY, tempC: 13, humidityPct: null}),
  ];

  test('1W has one temperature dot', async () => {
    await draw({agingEntries}, '1W');
    expect(['tempC-dots', 'tempC-line', 'humidityPct-dots'].map(piecesOf)).toEqual([1, 0, 0]);
    expect(sentence()).toMatch(/Temperature, 1 reading: 13 °C\. Humidity: no readings\.$/);
  });

  test('1M has two unjoined temperature dots and one humidity segment', async () => {
    await draw({agingEntries}, '1M');
    expect(['tempC-dots', 'tempC-line'].map(piecesOf)).toEqual([2, 0]);
    expect(pathOf('humidityPct-line')).toMatch(/^M[\d.,]+L[\d.,]+$/);
    expect(sentence()).toMatch(/minimum 12 °C, mean 12.5 °C, .* minimum 85 %, mean 85.5 %/);
    expect(screen.queryByText('0')).toBeNull();
  });

  test('in °F the axis, the target and the figures all change', async () => {
    await draw({agingEntries}, '1M', 'F');
    for (const text of ['Temperature, °F', 'Target 50–55.4', '50'])
      expect(screen.getByText(text)).toBeOnTheScreen();
    expect(sentence()).toMatch(/mean 54.5 °F/);
  });

  test('also between gaps among thousands', async () => {
    const crowd = Array.from({length: 2000}, (_, index) =>
      anEntry(batch, {
        takenAt: NOW - (index * HOUR) / 2,
        tempC: index > 500 && index < 900 && index !== 700 ? null : 12,
      }),
    );
    await draw({agingEntries: crowd});
    expect(['tempC-dots', 'tempC-line'].map(piecesOf)).toEqual([1, 2]);
  });
});

test('the SVG has as many elements for 5,000 readings as for 50', async () => {
  const elementsFor = async count => {
    const agingEntries = Array.from({length: count}, (_, index) =>
      anEntry(batch, {
        takenAt: NOW - Math.round((40 * DAY * index) / count),
        tempC: index % 7 === 0 ? null : 10 + (index % 5),
        weightG: 1000 + index,
        photoPath: `photos/${index}.jpg`,
      }),
    );
    await draw({agingEntries});
    expect(screen.getByText('Weight, g')).toBeOnTheScreen();
    return screen.container.queryAll(({type}) => type.startsWith('RNSVG')).length;
  };
  expect(await elementsFor(5000)).toBe(await elementsFor(50));
});

test('sensor data is a line in its band, with typed readings as dots on top', async () => {
  await draw({
    agingEntries: [anEntry(batch, {takenAt: NOW - DAY}), anEntry(batch)],
    sensorImports: [aSensorImport(batch)],
    sensorHours: Array.from({length: 400}, (_, hour) => ({
      importId: 's',
      hourAt: NOW - hour * HOUR,
      rowCount: 60,
      tempMinC: 9,
      tempMeanC: hour === 50 ? 14 : 12,
      tempMaxC: 15,
    })),
  });
  expect(
    ['tempC-sensor-line', 'tempC-sensor-band', 'tempC-dots', 'tempC-line'].map(piecesOf),
  ).toEqual([1, 1, 2, 0]);
  expect(piecesOf('humidityPct-line')).toBe(1);
  expect(sentence()).toMatch(
    'by sensor: minimum 9 °C, mean 12 °C, maximum 15 °C, 99 % of 400 hours within target.',
  );
});

import {screen, waitFor} from '@testing-library/react-native';

import {exportReadings} from './exportReadings';
import {loadChart} from '../../data/chart/chartData';
import {importReadings, removeImport} from '../../data/sensor/sensorWrites';
import {NOW, aBatch, anEntry} from '../../testing/fixtures';
import {press, renderApp} from '../../testing/renderApp';
import {noPace, readCsv} from '../../testing/sensorFiles';
import {rowsOf, testServices} from '../../testing/services';
import {setZone} from '../../testing/zones';
import {Cancelled} from '../../utils/pacing';
import {MINUTE} from '../../utils/zone';

const batch = aBatch({status: 'aging'});
const csv = (...rows: string[]) => ['Time,Temperature (°C)', ...rows].join('\n');

async function bringIn(services, batches, content: string, pace = noPace) {
  const {quarters} = await readCsv(content);
  const ids = batches.map(({id}) => id);
  return importReadings(services, ids, 'cave.csv', quarters, pace);
}

async function charted(services, batch) {
  const request = {batch, range: 'All', now: NOW, width: 360};
  const {series} = await services.repository.read(db => loadChart(db, request));
  return series[0].sensorSummary;
}

test('each wheel gets the rows within its own dates, also where midnight splits an hour', async () => {
  setZone('Asia/Kolkata');
  const done = aBatch({makeDate: '2026-05-01', status: 'complete', completedDate: '2026-05-31'});
  const young = aBatch({makeDate: '2026-06-10'});
  const services = await testServices({batches: [batch, done, young]});
  const content = csv('2026-05-31 23:59:59,10', '2026-06-01 00:00,20', '2026-06-01 00:10,22');
  expect(await bringIn(services, [batch, done, young], content)).toBe(2);
  expect(await charted(services, batch)).toEqual({count: 1, min: 20, mean: 21, max: 22});
  const [{id}] = await rowsOf(services, 'sensorImports', {batchId: done.id});
  expect(await rowsOf(services, 'sensorHours', {importId: id})).toMatchObject([
    {hourAt: Date.parse('2026-05-31T18:00Z'), rowCount: 1, tempMaxC: 10},
  ]);
  expect(await rowsOf(services, 'sensorImports', {batchId: young.id})).toEqual([]);
  expect(await rowsOf(services, 'agingEntries')).toEqual([]);
});

test('overlapping files count once, and removing one leaves the other whole', async () => {
  const services = await testServices({batches: [batch]});
  await bringIn(services, [batch], csv('2026-06-02 10:00,10', '2026-06-02 11:00,10'));
  await bringIn(services, [batch], csv('2026-06-02 11:00,12', '2026-06-02 11:30,16'));
  expect(await charted(services, batch)).toEqual({count: 2, min: 10, mean: 12, max: 16});
  const [{id}] = await rowsOf(services, 'sensorImports', {lastAt: Date.parse('2026-06-02T09:30Z')});
  await removeImport(services, id);
  expect(await charted(services, batch)).toEqual({count: 2, min: 10, mean: 10, max: 10});
});

test('Cancel, or a wheel that is gone, leaves every wheel as it was', async () => {
  const other = aBatch();
  const services = await testServices({batches: [batch, other]});
  const content = csv('2026-06-02 10:00,10');
  const cancelLate = async share => {
    if (share > 0) throw new Cancelled();
  };
  await expect(bringIn(services, [batch, other], content, cancelLate)).rejects.toThrow(Cancelled);
  await expect(bringIn(services, [batch, aBatch()], content)).rejects.toThrow('no longer exists');
  expect(await rowsOf(services, 'sensorImports')).toEqual([]);
  expect(await rowsOf(services, 'sensorHours')).toEqual([]);
});

test('a failed import says so and keeps its preview, and the file is closed afterwards', async () => {
  const services = await testServices({batches: [batch]});
  services.documents.picks.push({name: 'a.csv', bytes: Buffer.from(csv('2026-06-02 10:00,10'))});
  await renderApp(services);
  await press(/Tomme 1/);
  await press('Import readings');
  await press('Choose file');
  services.sql.onStatement = statement => {
    if (statement.includes('INTO sensorHours')) throw new Error('SQLITE_FULL');
  };
  await press('Import');
  expect(await screen.findByText(/The storage is full/)).toBeTruthy();
  expect(await rowsOf(services, 'sensorImports')).toEqual([]);

  services.sql.onStatement = undefined;
  await press('Import');
  await waitFor(() => expect(services.documents.open.size).toBe(0));
  expect(await rowsOf(services, 'sensorHours')).toHaveLength(1);
});

describe('export', () => {
  async function exported(entries, unit, decimalComma) {
    const services = await testServices({batches: [batch], agingEntries: entries});
    await exportReadings(services, batch, unit, decimalComma);
    return Buffer.from(services.documents.shared[0].bytes).toString();
  }

  test('with a decimal comma, cells part at semicolons and negative numbers stay numbers', async () => {
    const entry = anEntry(batch, {tempC: -1.5, humidityPct: null, memo: 'Said "é";\nwashed'});
    expect(await exported([entry], 'C', true)).toBe(
      '\uFEFFTime;Temperature (°C);Humidity (%);Weight (g);Memo\r\n' +
        '2026-06-15 12:00:00;-1,5;;;"Said ""é"";\nwashed"\r\n',
    );
  });

  test.each(['=SUM(A1)', '+1', '-2 degrees', '@cave', ' =1', '\t1', '=1\n+2'])(
    'the memo %j stays text',
    async memo => {
      expect(await exported([anEntry(batch, {memo})], 'C', false)).toContain(`,"'${memo}"\r\n`);
    },
  );

  test.each([
    ['C', true, 1000],
    ['F', false, 1001],
  ])('in °%s it imports again, over several pages', async (unit, decimalComma, count) => {
    const entries = Array.from({length: count}, (_, index) =>
      anEntry(batch, {takenAt: NOW - index * MINUTE, tempC: index ? 12.3 : -10, memo: 'a,\n"b";'}),
    );
    const file = await readCsv(await exported(entries, unit, decimalComma));
    expect([file.unit, file.faults]).toEqual([unit, {}]);
    expect(file.total).toMatchObject({rowCount: count, lastAt: NOW, tempC: {min: -10}});
    expect(file.total.tempC.max).toBeCloseTo(12.3, 9);
  });

  test('a failure shares nothing and leaves no file', async () => {
    const services = await testServices({batches: [batch]});
    services.sql.onStatement = () => {
      throw new Error('Disk I/O error');
    };
    await expect(exportReadings(services, batch, 'C')).rejects.toThrow('Disk I/O');
    expect([services.documents.shared, services.documents.open.size]).toEqual([[], 0]);
  });
});

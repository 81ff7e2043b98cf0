import * as fc from 'fast-check';

import {NOW, aBatch, anEntry, insertRows} from '../../testing/fixtures';
import {openTestDatabase} from '../../testing/sqlite';
import {HOUR} from '../../utils/zone';
import {createMemoryRepository} from '../database/memoryRepository';
import {createSqliteRepository} from '../database/sqliteRepository';
import {checkRow} from '../database/tables';

const KINDS = {
  sqlite: () => createSqliteRepository(async () => openTestDatabase()),
  memory: createMemoryRepository,
};
const OPEN = {min: null, max: null};
const TARGETS = {tempC: {min: 10, max: 13}, humidityPct: {min: 85, max: null}};

const [batch, other] = [aBatch(), aBatch()];
const at = hours => NOW + hours * HOUR;
const grid = {from: NOW, to: at(10) - 1, step: 4 * HOUR};

const anImport = (id, importedAt = NOW, batchId = batch.id) => ({
  id,
  batchId,
  fileName: 'cave.csv',
  importedAt,
  firstAt: NOW,
  lastAt: NOW,
  rowCount: 1,
});
const anHour = (importId, hour, rowCount, mean, more = {}) =>
  checkRow('sensorHours', {
    importId,
    hourAt: at(hour),
    rowCount,
    ...(mean !== null && {tempMinC: mean - 1, tempMeanC: mean, tempMaxC: mean + 1}),
    ...more,
  });

async function holding(kind, rows) {
  const repository = KINDS[kind]();
  await insertRows(repository, {batches: [batch, other], ...rows});
  return repository;
}

describe.each(Object.keys(KINDS))('%s', kind => {
  const agingEntries = [
    anEntry(batch, {takenAt: NOW - 1}),
    anEntry(batch, {id: 'a', takenAt: NOW, tempC: 12, humidityPct: null}),
    anEntry(batch, {
      id: 'b',
      takenAt: at(1),
      tempC: 20,
      humidityPct: null,
      photoPath: 'photos/b.jpg',
    }),
    anEntry(batch, {id: 'c', takenAt: at(1), tempC: null, humidityPct: null, memo: 'Flipped'}),
    anEntry(batch, {id: 'd', takenAt: grid.to, tempC: 0, humidityPct: null}),
    anEntry(batch, {takenAt: grid.to + 1, weightG: 900}),
    anEntry(other, {takenAt: NOW, photoPath: 'photos/other.jpg'}),
  ];

  test('columns hold the extremes and ends of their own entries', async () => {
    await (
      await holding(kind, {agingEntries})
    ).read(async db => {
      expect(await db.entryColumns(batch.id, grid)).toEqual({
        tempC: [
          {at: NOW, entries: 3, count: 2, sum: 32, min: 12, max: 20, first: 12, last: null},
          {at: grid.to, entries: 1, count: 1, sum: 0, min: 0, max: 0, first: 0, last: 0},
        ],
        humidityPct: [],
        weightG: [],
      });
      expect(await db.photoColumns(batch.id, grid)).toEqual([at(1)]);
      expect(await db.entriesOutside(batch.id, grid)).toEqual({
        importsBefore: 0,
        before: 1,
        after: 1,
        earliest: NOW - 1,
      });
    });
  });

  test('an entry is picked by its value or its photo', async () => {
    await (
      await holding(kind, {agingEntries})
    ).read(async db => {
      const pick = wish => db.pickEntry(batch.id, grid, wish);
      expect(await pick({field: 'tempC', value: 13})).toEqual(agingEntries[1]);
      expect(await pick({field: 'tempC', value: 50})).toMatchObject({id: 'b'});
      expect(await pick({field: 'weightG', value: 1})).toMatchObject({id: 'd'});
      expect(await pick('photo')).toMatchObject({id: 'b'});
      expect(await db.pickEntry(batch.id, {from: at(2), to: at(3)}, 'photo')).toBeNull();
    });
  });

  test('each hour counts once, from the import with the most rows that measured that field', async () => {
    const repository = await holding(kind, {
      sensorImports: [anImport('old'), anImport('new', NOW + 1), anImport('far', NOW, other.id)],
      sensorHours: [
        anHour('old', 0, 60, 12),
        anHour('new', 0, 4, 30, {humidityMinPct: 80, humidityMeanPct: 85, humidityMaxPct: 90}),
        anHour('old', 1, 4, 30),
        anHour('new', 1, 4, 14),
        anHour('far', 1, 99, 50),
        anHour('old', 10, 60, 12),
      ],
    });
    const read = () => repository.read(db => db.sensorColumns(batch.id, grid, TARGETS));
    expect(await read()).toEqual({
      tempC: [
        {at: at(0.5), lastAt: at(1.5), count: 2, sum: 26, min: 11, max: 15, hoursInTarget: 1},
      ],
      humidityPct: [
        {at: at(0.5), lastAt: at(0.5), count: 1, sum: 85, min: 80, max: 90, hoursInTarget: 1},
      ],
    });
    await repository.transact(db => db.sensorImports.remove({id: 'new'}));
    expect(await read()).toMatchObject({tempC: [{count: 2, sum: 42}], humidityPct: []});
  });

  test('an entry or an import is aging data', async () => {
    const has = async rows => (await holding(kind, rows)).read(db => db.hasAgingData(batch.id));
    expect(await has({agingEntries: [anEntry(other)]})).toBe(false);
    expect(await has({agingEntries: [anEntry(batch)]})).toBe(true);
    expect(await has({sensorImports: [anImport('one')]})).toBe(true);
  });
});

test('both repositories give the same answers for any rows', async () => {
  const value = fc.option(
    fc.integer({min: 1, max: 200}).map(quarters => quarters / 4),
    {freq: 3},
  );
  const hour = fc.integer({min: -2, max: 12});
  const entries = fc.array(
    fc.record({
      takenAt: hour.map(at),
      tempC: value,
      humidityPct: value,
      weightG: value,
      photoPath: fc.constantFrom(null, 'photos/a.jpg'),
    }),
    {maxLength: 30, size: 'max'},
  );
  const hours = fc.uniqueArray(
    fc.tuple(fc.constantFrom('x', 'y', 'z'), hour, fc.integer({min: 1, max: 3}), value),
    {selector: ([id, when]) => `${id}${when}`, maxLength: 30, size: 'max'},
  );
  await fc.assert(
    fc.asyncProperty(
      entries,
      hours,
      fc.integer({min: 1, max: 24}),
      async (typed, sensed, halves) => {
        const rows = {
          agingEntries: typed.map((fields, index) => anEntry(batch, {id: `e${index}`, ...fields})),
          sensorImports: [anImport('x', NOW + 1), anImport('y'), anImport('z')],
          sensorHours: sensed.map(([id, when, count, mean]) => anHour(id, when, count, mean)),
        };
        const cut = {...grid, step: (halves * HOUR) / 2};
        const answers = async kind =>
          (await holding(kind, rows)).read(async db => [
            await db.entryColumns(batch.id, cut),
            await db.photoColumns(batch.id, cut),
            await db.sensorColumns(batch.id, cut, {...TARGETS, humidityPct: OPEN}),
            await db.entriesOutside(batch.id, cut),
            await db.pickEntry(batch.id, cut, {field: 'tempC', value: 20}),
            await db.pickEntry(batch.id, cut, 'photo'),
          ]);
        expect(await answers('sqlite')).toEqual(await answers('memory'));
      },
    ),
  );
});

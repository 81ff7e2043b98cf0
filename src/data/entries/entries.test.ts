import * as fc from 'fast-check';

import {datesMovedBack, dayLabel, looksLikeFahrenheit, weightChange} from './entryRules';
import {addEntry, updateEntry} from './entryWrites';
import {NOW, aBatch, anEntry} from '../../testing/fixtures';
import {rowsOf, testServices} from '../../testing/services';
import {ZONES, setZone} from '../../testing/zones';
import {endOfDate, instantAt, plusDays} from '../../utils/dates';
import {DAY, MINUTE} from '../../utils/zone';
import {
  NO_TARGETS,
  checkTargets,
  describeTargets,
  humidityStanding,
  suggestedTargets,
  temperatureStanding,
} from '../caves/targetRules';

const [batch, brie] = [aBatch(), aBatch({name: 'Brie'})];
const EMPTY = {
  takenAt: NOW,
  tempC: null,
  humidityPct: null,
  weightG: null,
  photoPath: null,
  memo: null,
};

test('any one value makes an entry, zero included, and equal times are all kept', async () => {
  const services = await testServices({batches: [batch]});
  await expect(addEntry(services, batch.id, EMPTY)).rejects.toThrow('Enter a temperature');
  const values = [
    {tempC: 0},
    {humidityPct: 0},
    {weightG: 1},
    {photoPath: 'photos/a.jpg'},
    {memo: 'x'},
  ];
  for (const value of values) await addEntry(services, batch.id, {...EMPTY, ...value});
  expect(await rowsOf(services, 'agingEntries')).toHaveLength(5);
  expect(await rowsOf(services, 'batches')).toEqual([batch]);
});

test('the future starts after five minutes, and an entry already there can be edited', async () => {
  const ahead = anEntry(batch, {takenAt: NOW + DAY});
  const services = await testServices({batches: [batch], agingEntries: [ahead]});
  const at = takenAt => ({...EMPTY, memo: 'x', takenAt});
  await addEntry(services, batch.id, at(NOW + 5 * MINUTE));
  await expect(addEntry(services, batch.id, at(NOW + 5 * MINUTE + 1))).rejects.toMatchObject({
    field: 'time',
  });
  await expect(updateEntry(services, ahead.id, at(NOW + 2 * DAY))).rejects.toMatchObject({
    field: 'date',
  });
  await updateEntry(services, ahead.id, at(ahead.takenAt));
  expect(await rowsOf(services, 'agingEntries', {memo: 'x'})).toHaveLength(2);
});

test('copies hold the climate only, and are saved with the entry or not at all', async () => {
  const services = await testServices({batches: [batch, brie]});
  const full = {
    takenAt: NOW,
    tempC: 11,
    humidityPct: 88,
    weightG: 900,
    photoPath: 'photos/a.jpg',
    memo: 'x',
  };
  await expect(addEntry(services, batch.id, full, [brie.id, 'gone'])).rejects.toThrow(
    'no longer exists',
  );
  expect(await rowsOf(services, 'agingEntries')).toEqual([]);
  expect(await addEntry(services, batch.id, {...EMPTY, memo: 'x'}, [brie.id])).toBe(0);
  expect(await addEntry(services, batch.id, full, [brie.id])).toBe(1);
  expect(await rowsOf(services, 'agingEntries', {batchId: brie.id})).toMatchObject([
    {...EMPTY, tempC: 11, humidityPct: 88},
  ]);
});

test.each(ZONES)('day numbers follow the calendar in %s', zone => {
  setZone(zone);
  fc.assert(
    fc.property(fc.integer({min: -30, max: 800}), days => {
      const date = plusDays(batch.makeDate, days);
      for (const takenAt of [instantAt(date), endOfDate(date)]) {
        expect(dayLabel(batch, takenAt)).toBe(days < 0 ? null : `Day ${days}`);
        expect(datesMovedBack(batch, takenAt)).toEqual(
          days < 0 ? {makeDate: date, agingStartDate: null} : null,
        );
      }
    }),
  );
});

test('only degrees that suit a cave in °F raise the question', () => {
  expect([30, 30.5, 55, 86, 87].map(looksLikeFahrenheit)).toEqual([false, true, true, true, false]);
});

test('weight is told as a share of the first weighing', () => {
  expect([1420, 1500, 1530].map(grams => weightChange(1500, grams))).toEqual([
    '5.3 % lost',
    '0 % lost',
    '2 % gained',
  ]);
});

test('a reading is set against its target in the chosen unit, ends included', () => {
  const tomme = suggestedTargets('Tomme');
  expect(describeTargets(tomme, 'F')).toBe('50–55.4 °F, 80–90 %');
  expect(describeTargets(suggestedTargets('Chèvre'), 'C')).toBe('2–4 °C');
  expect([9, 9.99, 13, 15].map(tempC => temperatureStanding(tempC, tomme, 'F').words)).toEqual([
    '1.8 °F too cold',
    'On target',
    'On target',
    '3.6 °F too warm',
  ]);
  expect(humidityStanding(74, tomme)).toEqual({onTarget: false, words: '6 points too dry'});
  expect(humidityStanding(74, NO_TARGETS)).toBeNull();
  expect(() => checkTargets({...tomme, targetHumidityMaxPct: null})).toThrow('Enter both ends');
});

import {randomUUID} from 'node:crypto';

import {TABLE_NAMES, checkRow} from '../data/database/tables';

/** Noon on 15 June 2026 in Berlin. */
export const NOW = Date.parse('2026-06-15T10:00:00Z');

export const aBatch = (fields = {}) =>
  checkRow('batches', {
    id: randomUUID(),
    name: 'Tomme 1',
    cheeseType: 'Tomme',
    makeDate: '2026-06-01',
    status: 'making',
    createdAt: NOW,
    updatedAt: NOW,
    ...fields,
  });

export const aMakeLog = (batch, fields = {}) =>
  checkRow('makeLogs', {batchId: batch.id, ...fields});

export const anEntry = (batch, fields = {}) =>
  checkRow('agingEntries', {
    id: randomUUID(),
    batchId: batch.id,
    takenAt: NOW,
    tempC: 12,
    humidityPct: 85,
    ...fields,
  });

export const aTask = (batch, fields = {}) =>
  checkRow('careTasks', {
    id: randomUUID(),
    batchId: batch.id,
    type: 'flip',
    intervalDays: 2,
    nextDue: '2026-06-16',
    paused: false,
    ...fields,
  });

export const aTasting = (batch, fields = {}) =>
  checkRow('tastings', {
    batchId: batch.id,
    salt: 3,
    acidity: 2,
    flavor: 5,
    texture: 4,
    overall: 8,
    tastedAt: NOW,
    ...fields,
  });

export const aRecipe = (fields = {}) =>
  checkRow('recipes', {
    id: randomUUID(),
    name: 'House Tomme',
    cheeseType: 'Tomme',
    defaults: {},
    ...fields,
  });

export const aSensorImport = (batch, fields = {}) =>
  checkRow('sensorImports', {
    id: 's',
    batchId: batch.id,
    fileName: 'a.csv',
    importedAt: NOW,
    firstAt: 0,
    lastAt: NOW,
    rowCount: 1,
    ...fields,
  });

/** Stores rows given by table: `{batches: [...], agingEntries: [...]}`. */
export const insertRows = (repository, rows) =>
  repository.transact(async db => {
    for (const table of TABLE_NAMES) if (rows[table]) await db[table].putAll(rows[table]);
  });

import {randomUUID} from 'node:crypto';

import {NOW, insertRows} from './fixtures';
import {openTestDatabase} from './sqlite';
import {keepFoundPhotos} from '../data/backup/foundPhotos';
import {createSqliteRepository} from '../data/database/sqliteRepository';
import {createFakeBilling} from '../services/billing/fakeBilling';
import {createFakeDocuments} from '../services/documents/fakeDocuments';
import {createFakeFileStore} from '../services/files/fakeFileStore';
import {createFakePhotoPicker} from '../services/photoPicker/fakePhotoPicker';
import {createFakePreferences} from '../services/preferences/fakePreferences';
import {createFakeReminders} from '../services/reminders/fakeReminders';

/** Real SQLite holding `rows`, stand-ins for the rest, and a clock that moves only when `clock.time` is set. */
export async function testServices(rows = {}) {
  const sql = openTestDatabase();
  const clock = {time: NOW};
  const now = () => clock.time;
  const files = createFakeFileStore();
  const services = {
    sql,
    clock,
    repository: createSqliteRepository(() => keepFoundPhotos(sql, files)),
    files,
    documents: createFakeDocuments(),
    photoPicker: createFakePhotoPicker(files),
    preferences: createFakePreferences(),
    reminders: createFakeReminders(now),
    billing: createFakeBilling(now),
    now,
    newId: randomUUID,
  };
  await insertRows(services.repository, rows);
  return services;
}

/** The same device after the app's process ended: what was not committed is gone. */
export function afterKill(services) {
  services.sql.onStatement = undefined;
  if (services.sql.database.inTransaction) services.sql.database.exec('ROLLBACK');
  const connect = () => keepFoundPhotos(services.sql, services.files);
  return {...services, repository: createSqliteRepository(connect)};
}

/** The same device after its database file was emptied or removed. */
export const withNewDatabase = services => afterKill({...services, sql: openTestDatabase()});

export const rowsOf = (services, table, match = {}) =>
  services.repository.read(db => db[table].find(match));

import {randomUUID} from 'expo-crypto';

import {keepFoundPhotos} from '../data/backup/foundPhotos';
import {createSqliteRepository} from '../data/database/sqliteRepository';
import type {Services} from '../data/services';
import {createBilling} from '../services/billing/billing';
import {createDocuments} from '../services/documents/documents';
import {createFileStore} from '../services/files/fileStore';
import {createPhotoPicker} from '../services/photoPicker/photoPicker';
import {createPreferences} from '../services/preferences/preferences';
import {createReminders} from '../services/reminders/reminders';
import {openDatabase} from '../services/sqlite/openDatabase';

let services: Services | undefined;

/** One set for the screens and the background handler, so that they share the database's queue. */
export function deviceServices(): Services {
  return (services ??= createServices());
}

function createServices(): Services {
  const preferences = createPreferences();
  const files = createFileStore();
  return {
    repository: createSqliteRepository(async () => keepFoundPhotos(await openDatabase(), files)),
    files,
    documents: createDocuments(),
    photoPicker: createPhotoPicker(),
    preferences,
    reminders: createReminders(preferences),
    billing: createBilling(),
    now: () => Date.now(),
    newId: randomUUID,
  };
}

import {openDatabaseAsync} from 'expo-sqlite';

import {claimDatabase} from './claimDatabase';
import type {SqlConnection} from './connection';

export async function openDatabase(): Promise<SqlConnection> {
  await claimDatabase();
  return openDatabaseAsync('cheese-log.db');
}

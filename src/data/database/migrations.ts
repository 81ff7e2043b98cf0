import {inTransaction, type SqlConnection} from '../../services/sqlite/connection';
import {FORMAT_1} from '../formats/format1';
import {FORMAT_2} from '../formats/format2/format2';

/** Entry n takes the database from version n to n + 1. A released entry never changes. */
export const MIGRATIONS: readonly string[] = [FORMAT_1, FORMAT_2];

export async function migrate(sql: SqlConnection, migrations = MIGRATIONS): Promise<void> {
  const [row] = await sql.getAllAsync<{user_version: number}>('PRAGMA user_version', []);
  const stored = row?.user_version ?? 0;
  if (stored > migrations.length) {
    throw new Error('Your log was saved by a newer version. Update the app to open it.');
  }
  for (const [index, statements] of migrations.entries()) {
    if (index < stored) continue;
    await inTransaction(sql, () =>
      sql.execAsync(`${statements}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

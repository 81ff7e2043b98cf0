import type {SQLiteDatabase, SQLiteExecuteAsyncResult} from 'expo-sqlite';

import type {SqlValue} from './connection';
import type {OpenDatabase} from './types';

/**
 * In a browser, expo-sqlite's own shortcuts answer every failure with "Error finalizing statement",
 * which would hide a full disk or a damaged file.
 */
export function connectionTo(database: SQLiteDatabase): OpenDatabase {
  async function execute<Row, Result>(
    source: string,
    params: SqlValue[],
    finish: (result: SQLiteExecuteAsyncResult<Row>) => Promise<Result>,
  ): Promise<Result> {
    const statement = await database.prepareAsync(source);
    try {
      return await finish(await statement.executeAsync<Row>(params));
    } finally {
      await statement.finalizeAsync().catch(() => undefined);
    }
  }

  return {
    execAsync: source => database.execAsync(source),
    runAsync: (source, params) => execute(source, params, async () => undefined),
    getAllAsync: <Row>(source: string, params: SqlValue[]) =>
      execute<Row, Row[]>(source, params, result => result.getAllAsync()),
    close: () => database.closeAsync(),
  };
}

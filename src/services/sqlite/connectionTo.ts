import {Mutex} from 'async-mutex';
import type {SQLiteDatabase, SQLiteExecuteAsyncResult} from 'expo-sqlite';
import {Platform} from 'react-native';

import type {SqlValue} from './connection';
import type {OpenDatabase} from './types';

/**
 * In a browser, expo-sqlite's own shortcuts answer every failure with "Error finalizing statement",
 * which would hide a full disk or a damaged file.
 */
export function connectionTo(database: SQLiteDatabase): OpenDatabase {
  // A phone runs overlapping calls on several threads, which share the connection's one error message,
  // and closing frees the statements that others still hold. A browser's worker has one thread.
  const turn = new Mutex();
  const inTurn = <T>(call: () => Promise<T>): Promise<T> =>
    Platform.OS === 'web' ? call() : turn.runExclusive(call);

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
    execAsync: source => inTurn(() => database.execAsync(source)),
    runAsync: (source, params) => inTurn(() => execute(source, params, async () => undefined)),
    getAllAsync: <Row>(source: string, params: SqlValue[]) =>
      inTurn(() => execute<Row, Row[]>(source, params, result => result.getAllAsync())),
    close: () => inTurn(() => database.closeAsync()),
  };
}

export type SqlValue = string | number | null;

/** The part of expo-sqlite's async API that we use. iOS binds a whole number as a float, and Android as an integer. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<T>(sql: string, params: SqlValue[]): Promise<T[]>;
}

/** Unlike expo-sqlite's own wrapper, this keeps the first error when the rollback fails too. */
export async function inTransaction<T>(sql: SqlConnection, work: () => Promise<T>): Promise<T> {
  await sql.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and refuses to do it again.
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

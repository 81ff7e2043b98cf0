import Database from 'better-sqlite3';

/** Real SQLite behind the part of expo-sqlite's async API that the app uses. */
export function openTestDatabase(file: string | Buffer = ':memory:') {
  const database = new Database(file);
  // As in expo-sqlite, which leaves them to the app.
  database.pragma('foreign_keys = OFF');
  // Errors from the addon belong to another realm, where Jest does not know them as errors.
  const attempt = async (statement: string, work) => {
    sql.onStatement?.(statement);
    try {
      return work();
    } catch (error) {
      throw new Error(error.message);
    }
  };
  const sql = {
    database,
    /** Called before each statement: count them, or throw to inject a fault. */
    onStatement: undefined as undefined | ((statement: string) => void),
    execAsync: statement => attempt(statement, () => database.exec(statement)),
    runAsync: (statement, params) =>
      attempt(statement, () => database.prepare(statement).run(params)),
    getAllAsync: (statement, params) =>
      attempt(statement, () => database.prepare(statement).all(params)),
  };
  return sql;
}

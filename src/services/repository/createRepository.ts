import {Mutex} from 'async-mutex';

import type {CommitListener, Database, Queries, Repository, Table} from './types';
import {
  TABLE_NAMES,
  TABLES,
  checkRow,
  childrenOf,
  columnsOf,
  type AnyRow,
  type TableName,
} from '../../model/tables';

/** What a kind of storage supplies. Queueing, checking and change tracking are added here. */
export interface Storage {
  find(table: TableName, match: AnyRow): Promise<AnyRow[]>;
  count(table: TableName, match: AnyRow): Promise<number>;
  upsert(table: TableName, rows: AnyRow[]): Promise<void>;
  remove(table: TableName, match: AnyRow): Promise<void>;
  atomically<T>(work: () => Promise<T>): Promise<T>;
  queries: Queries;
}

/** The table and all that a delete from it can reach. */
function reachOf(table: TableName): TableName[] {
  const below = childrenOf(table).flatMap(child =>
    TABLES[child].link?.optional ? [child] : reachOf(child),
  );
  return [table, ...below];
}

function tableOver(storage: Storage, name: TableName, touch: (name: TableName) => void): Table {
  const columns = columnsOf(name);
  // An undefined value must not turn "this row" into "every row".
  const checked = (match: AnyRow): AnyRow => {
    const bad = Object.keys(match).find(key => !columns.includes(key) || match[key] === undefined);
    if (bad) throw new Error(`Cannot match ${name} on ${bad}.`);
    return match;
  };
  const putAll = async (rows: readonly AnyRow[]): Promise<void> => {
    touch(name);
    const valid = rows.map(row => checkRow(name, row));
    await storage.upsert(name, valid);
  };
  const remove = async (match: AnyRow): Promise<void> => {
    reachOf(name).forEach(touch);
    await storage.remove(name, checked(match));
  };
  return {
    find: async (match = {}) => storage.find(name, checked(match)),
    one: async match => (await storage.find(name, checked(match)))[0] ?? null,
    count: async (match = {}) => storage.count(name, checked(match)),
    put: row => putAll([row]),
    putAll,
    remove,
    clear: () => remove({}),
  };
}

/** Opens the storage on first use, and again on the next use if that failed. */
export function createRepository(open: () => Promise<Storage>): Repository {
  // The connection is shared, and overlapping transactions on it would roll each other back.
  const queue = new Mutex();
  const listeners = new Set<CommitListener>();
  let opened: {storage: Storage; db: Database} | undefined;
  let changing: Set<TableName> | undefined;

  function touch(name: TableName): void {
    if (!changing) throw new Error(`Writing to ${name} needs a transaction.`);
    changing.add(name);
  }

  async function connect(): Promise<{storage: Storage; db: Database}> {
    const storage = await open();
    const tables = TABLE_NAMES.map(name => [name, tableOver(storage, name, touch)]);
    return {storage, db: {...Object.fromEntries(tables), ...storage.queries} as Database};
  }

  return {
    read: work => queue.runExclusive(async () => work((opened ??= await connect()).db)),

    async transact(work) {
      const changed = new Set<TableName>();
      const result = await queue.runExclusive(async () => {
        const {storage, db} = (opened ??= await connect());
        changing = changed;
        try {
          return await storage.atomically(() => work(db));
        } finally {
          changing = undefined;
        }
      });
      // The write stands whatever a listener makes of it.
      if (changed.size > 0) await Promise.allSettled([...listeners].map(tell => tell(changed)));
      return result;
    },

    onCommit(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

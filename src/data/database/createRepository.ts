import {Mutex} from 'async-mutex';

import {TABLE_NAMES, TABLES, checkRow, linksTo, type TableName} from './tables';
import type {Changes, CommitListener, Database, Queries, Repository, Table} from './types';
import type {AnyRow} from '../schema/defineTable';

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
  const below = linksTo(table).flatMap(({from, onDelete}) => {
    if (onDelete === 'refuse') return [];
    return onDelete === 'unlink' ? [from] : reachOf(from);
  });
  return [table, ...below];
}

type Touch = (name: TableName, written?: AnyRow) => void;

function tableOver(storage: Storage, name: TableName, touch: Touch): Table {
  const {columns} = TABLES[name];
  // An undefined value must not turn "this row" into "every row".
  const checked = (match: AnyRow): AnyRow => {
    const bad = Object.keys(match).find(key => !columns.includes(key) || match[key] === undefined);
    if (bad) throw new Error(`Cannot match ${name} on ${bad}.`);
    return match;
  };
  const remove = async (match: AnyRow): Promise<void> => {
    for (const reached of reachOf(name)) touch(reached);
    await storage.remove(name, checked(match));
  };
  return {
    find: async (match = {}) => storage.find(name, checked(match)),
    one: async match => (await storage.find(name, checked(match)))[0] ?? null,
    count: async (match = {}) => storage.count(name, checked(match)),
    async put(row) {
      const valid = checkRow(name, row);
      touch(name, valid);
      await storage.upsert(name, [valid]);
    },
    async putAll(rows) {
      touch(name);
      await storage.upsert(
        name,
        rows.map(row => checkRow(name, row)),
      );
    },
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
  let changing: Map<TableName, AnyRow[] | null> | undefined;

  function touch(name: TableName, written?: AnyRow): void {
    if (!changing) throw new Error(`Writing to ${name} needs a transaction.`);
    const earlier = changing.get(name);
    if (written && earlier) earlier.push(written);
    else changing.set(name, written && earlier !== null ? [written] : null);
  }

  async function connect(): Promise<{storage: Storage; db: Database}> {
    const storage = await open();
    const tables = TABLE_NAMES.map(name => [name, tableOver(storage, name, touch)]);
    return {storage, db: {...Object.fromEntries(tables), ...storage.queries} as Database};
  }

  /** The write stands whatever a listener makes of it. */
  async function announce(changes: Changes): Promise<void> {
    await Promise.allSettled([...listeners].map(tell => tell(changes)));
  }

  return {
    read: work => queue.runExclusive(async () => work((opened ??= await connect()).db)),

    async transact(work) {
      const changed = new Map<TableName, AnyRow[] | null>();
      const result = await queue.runExclusive(async () => {
        const {storage, db} = (opened ??= await connect());
        changing = changed;
        try {
          return await storage.atomically(() => work(db));
        } finally {
          changing = undefined;
        }
      });
      if (changed.size > 0) await announce(changed);
      return result;
    },

    alone: work => queue.runExclusive(work),

    async replace(work) {
      const result = await queue.runExclusive(() => {
        opened = undefined;
        return work();
      });
      await announce(new Map(TABLE_NAMES.map(name => [name, null])));
      return result;
    },

    onCommit(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

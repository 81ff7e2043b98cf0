import {randomUUID} from 'node:crypto';
import {rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {withDatabase} from './services';
import {openTestDatabase} from './sqlite';

export const PAGE_BYTES = 4096;

const written = [];
afterAll(() => {
  for (const file of written)
    for (const end of ['', '-wal', '-shm']) rmSync(file + end, {force: true});
});

/** The pages that hold a table's or an index's rows, in order, each with its count of rows. */
export const leavesOf = (services, name) =>
  services.sql.database
    .prepare(`SELECT * FROM dbstat WHERE name = ? AND pagetype = 'leaf' ORDER BY path`)
    .all(name);

/** The same device, with a database file that holds what `spoil` makes of its bytes. */
export function withDamage(services, spoil) {
  const file = join(tmpdir(), `cheese-damaged-${randomUUID()}`);
  written.push(file);
  writeFileSync(file, spoil(services.sql.database.serialize()));
  return withDatabase(services, openTestDatabase(file));
}

export const withZeroedPages = (services, pages) =>
  withDamage(services, bytes => {
    for (const {pgoffset, pgsize} of pages) bytes.fill(0, pgoffset, pgoffset + pgsize);
    return bytes;
  });

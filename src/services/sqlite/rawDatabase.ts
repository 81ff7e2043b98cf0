import type {FileStore} from '../files/types';

/** expo-sqlite's folder lies among the app's documents, where the file store reaches. */
const pathOf = (name: string): string => `SQLite/${name}`;

/** SQLite would delete a journal that it found beside a new database, so the journals go first. */
export async function moveDatabase(name: string, files: FileStore, to: string): Promise<void> {
  for (const suffix of ['-wal', '-shm', '-journal', '']) {
    const from = pathOf(name + suffix);
    if ((await files.size(from)) !== null) await files.move(from, to + suffix);
  }
}

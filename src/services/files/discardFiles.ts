import type {FileStore} from './types';

/** Deletes files that no row names any more. One that resists is left to the next launch's sweep. */
export async function discardFiles(files: FileStore, paths: readonly string[]): Promise<void> {
  await Promise.allSettled(paths.map(path => files.remove(path)));
}

import type {FileStore} from './types';

/** Gives a store its `onWrite`. */
export function announceWrites(store: Omit<FileStore, 'onWrite'>): FileStore {
  const listeners = new Set<(path: string) => void>();
  return {
    ...store,
    adopt(temporaryUri, path) {
      listeners.forEach(tell => tell(path));
      return store.adopt(temporaryUri, path);
    },
    write(path, bytes) {
      listeners.forEach(tell => tell(path));
      return store.write(path, bytes);
    },
    onWrite(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

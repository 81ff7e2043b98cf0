import {Directory, File, Paths} from 'expo-file-system';

import {announceWrites} from './announceWrites';
import {PHOTO_FOLDER, type FileStore} from './types';

const fileAt = (path: string): File => new File(Paths.document, path);

function photoFolder(): Directory {
  const folder = new Directory(Paths.document, PHOTO_FOLDER);
  folder.create({idempotent: true});
  return folder;
}

export function createFileStore(): FileStore {
  return announceWrites({
    async adopt(temporaryUri, path) {
      photoFolder();
      await new File(temporaryUri).move(fileAt(path));
    },
    async write(path, bytes) {
      const file = fileAt(path);
      file.create({intermediates: true});
      file.write(bytes);
    },
    read: async path => fileAt(path).bytes(),
    remove: async path => fileAt(path).delete(),
    async size(path) {
      const file = fileAt(path);
      return file.exists ? file.size : null;
    },
    async uriOf(path) {
      const file = fileAt(path);
      return file.exists ? file.uri : null;
    },
    list: async () =>
      photoFolder()
        .list()
        .map(entry => `${PHOTO_FOLDER}/${entry.name}`),
    async release(temporaryUri) {
      if (!temporaryUri.startsWith(Paths.cache.uri)) return;
      const file = new File(temporaryUri);
      if (file.exists) file.delete();
    },
  });
}

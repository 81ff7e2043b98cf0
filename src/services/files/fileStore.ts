import {Directory, File, Paths} from 'expo-file-system';

import {announceWrites} from './announceWrites';
import {cutShort, releaseTemporary} from './temporary';
import {PHOTO_FOLDER, type FileStore} from './types';

const fileAt = (path: string): File => new File(Paths.document, path);

async function moveIn(file: File, path: string, overwrite: boolean): Promise<void> {
  const target = fileAt(path);
  target.parentDirectory.create({idempotent: true});
  await file.move(target, {overwrite});
}

export function createFileStore(): FileStore {
  return announceWrites({
    adopt: async (temporaryUri, path) => moveIn(new File(temporaryUri), path, false),
    move: async (from, to) => moveIn(fileAt(from), to, true),
    async write(path, bytes) {
      const file = fileAt(path);
      file.create({intermediates: true});
      file.write(bytes);
      // Android writes once, and does not look at how much the disk took.
      if (file.size !== bytes.length) throw cutShort();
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
    async list(name = PHOTO_FOLDER) {
      const folder = new Directory(Paths.document, name);
      return folder.exists ? folder.list().map(entry => `${name}/${entry.name}`) : [];
    },
    release: releaseTemporary,
  });
}

import {Inflate} from 'fflate';

import {crc32} from './crc32';
import {DEFLATED, LOCAL_HEADER, STORED, readExactly, viewOf, type ZipEntry} from './zipDirectory';
import type {IncomingFile} from '../../../services/documents/types';
import {InputError} from '../../../utils/errors';
import {stageOf, type Pace} from '../../../utils/pacing';
import {damaged} from '../backupRules';

const READ_BYTES = 1024 * 1024;
/** Deflate can swell a thousandfold, so a false size is noticed within 32 MB. */
const INFLATE_BYTES = 32 * 1024;

async function contentOffset(file: IncomingFile, entry: ZipEntry): Promise<number> {
  if (entry.locked) {
    throw new InputError('This ZIP file has a password. Unzip it, and zip it again without one.');
  }
  if (entry.method !== STORED && entry.method !== DEFLATED) {
    throw new InputError('This ZIP file is packed in an unusual way. Zip it again with Deflate.');
  }
  const header = viewOf(await readExactly(file, entry.headerAt, LOCAL_HEADER.size));
  if (header.getUint32(0, true) !== LOCAL_HEADER.signature) {
    throw damaged(`${entry.name} is not where it should be`);
  }
  const nameAndExtras = header.getUint16(26, true) + header.getUint16(28, true);
  return entry.headerAt + LOCAL_HEADER.size + nameAndExtras;
}

/** An entry's content, without a look at its checksum. Check `entry.size` against a limit first. */
export async function unpack(file: IncomingFile, entry: ZipEntry, pace: Pace): Promise<Uint8Array> {
  const {name, size, packedSize} = entry;
  const unreadable = (): InputError => damaged(`${name} cannot be unpacked`);
  const start = await contentOffset(file, entry);
  // No tool packs this badly, and fflate would hoard whatever follows the end of the data.
  if (packedSize > 2 * size + 1024) throw unreadable();

  const content = new Uint8Array(size);
  let filled = 0;
  function fill(bytes: Uint8Array): void {
    content.set(bytes, filled);
    filled += bytes.length;
  }
  const inflater = entry.method === DEFLATED ? new Inflate(fill) : null;

  await pace(0);
  for (let done = 0; done < packedSize; done += READ_BYTES) {
    const packed = await readExactly(file, start + done, Math.min(READ_BYTES, packedSize - done));
    for (let at = 0; at < packed.length; at += INFLATE_BYTES) {
      const piece = packed.subarray(at, at + INFLATE_BYTES);
      const reached = done + at + piece.length;
      try {
        if (inflater) inflater.push(piece, reached === packedSize);
        else fill(piece);
      } catch {
        throw unreadable();
      }
      await pace(reached / packedSize);
    }
  }
  if (filled !== size) throw unreadable();
  return content;
}

/** fflate looks at no checksum, so a changed byte would pass unnoticed. */
export async function unpackChecked(
  file: IncomingFile,
  entry: ZipEntry,
  pace: Pace,
): Promise<Uint8Array> {
  const content = await unpack(file, entry, stageOf(pace, 0, 0.5));
  let crc = 0;
  for (let at = 0; at < content.length; at += READ_BYTES) {
    await pace(0.5 + at / content.length / 2);
    crc = crc32(content.subarray(at, at + READ_BYTES), crc);
  }
  if (crc !== entry.crc) throw damaged(`${entry.name} does not match its checksum`);
  return content;
}

import type {IncomingFile} from '../../../services/documents/types';
import type {InputError} from '../../../utils/errors';
import {LIMITS, checkFileCount, damaged, notABackup} from '../backupRules';

// Offsets and signatures are those of PKWARE's APPNOTE.TXT, sections 4.3 and 4.5.3.
export const STORED = 0;
export const DEFLATED = 8;
export const LOCAL_HEADER = {signature: 0x04034b50, size: 30};
const DIRECTORY_HEADER = {signature: 0x02014b50, size: 46};
const END = {signature: 0x06054b50, size: 22};
const LOCATOR_64 = {signature: 0x07064b50, size: 20};
const END_64_SIZE = 56;
const LONGEST_COMMENT = 0xffff;
/** Stands in a field whose value is in the entry's ZIP64 record. */
const SEE_64 = 0xffffffff;
/** Room for long names and the extra fields that other tools add. */
const LARGEST_DIRECTORY = LIMITS.files * 512;

export interface ZipEntry {
  name: string;
  locked: boolean;
  method: number;
  crc: number;
  packedSize: number;
  size: number;
  headerAt: number;
}

export const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

const uint64 = (view: DataView, at: number): number =>
  view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;

export async function readExactly(
  file: IncomingFile,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  const bytes = offset + length <= file.size ? await file.read(offset, length) : null;
  if (bytes?.length !== length) throw damaged('a part of it is missing');
  return bytes;
}

async function findDirectory(
  file: IncomingFile,
): Promise<{count: number; size: number; offset: number}> {
  const length = Math.min(file.size, LOCATOR_64.size + END.size + LONGEST_COMMENT);
  const tail = viewOf(await readExactly(file, file.size - length, length));
  let at = length - END.size;
  // In a file that was cut short, a photo may hold the signature, but hardly a disk number of 0 too.
  const isEnd = (): boolean =>
    tail.getUint32(at, true) === END.signature &&
    [0, SEE_64].includes(tail.getUint32(at + 4, true));
  while (at >= 0 && !isEnd()) at--;
  if (at < 0) {
    const head = viewOf(await file.read(0, 4));
    const begunAsZip = head.byteLength === 4 && head.getUint32(0, true) === LOCAL_HEADER.signature;
    throw begunAsZip ? damaged('its end is missing') : notABackup('it is not a ZIP file');
  }
  const locator = at - LOCATOR_64.size;
  if (locator >= 0 && tail.getUint32(locator, true) === LOCATOR_64.signature) {
    const end = viewOf(await readExactly(file, uint64(tail, locator + 8), END_64_SIZE));
    return {count: uint64(end, 32), size: uint64(end, 40), offset: uint64(end, 48)};
  }
  return {
    count: tail.getUint16(at + 10, true),
    size: tail.getUint32(at + 12, true),
    offset: tail.getUint32(at + 16, true),
  };
}

/** Some tools write ZIP64 fields however small the archive is. */
function widen(entry: ZipEntry, extras: DataView): void {
  const fields = (['size', 'packedSize', 'headerAt'] as const).filter(key => entry[key] === SEE_64);
  if (fields.length === 0) return;
  let at = 0;
  while (extras.getUint16(at, true) !== 1) at += 4 + extras.getUint16(at + 2, true);
  fields.forEach((key, index) => (entry[key] = uint64(extras, at + 4 + 8 * index)));
}

function parseDirectory(bytes: Uint8Array, count: number): ZipEntry[] {
  const view = viewOf(bytes);
  const decoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  for (let at = 0; entries.length < count;) {
    if (view.getUint32(at, true) !== DIRECTORY_HEADER.signature) throw new RangeError();
    const nameAt = at + DIRECTORY_HEADER.size;
    const extrasAt = nameAt + view.getUint16(at + 28, true);
    const commentAt = extrasAt + view.getUint16(at + 30, true);
    const entry = {
      name: decoder.decode(bytes.subarray(nameAt, extrasAt)),
      locked: (view.getUint16(at + 8, true) & 1) === 1,
      method: view.getUint16(at + 10, true),
      crc: view.getUint32(at + 16, true),
      packedSize: view.getUint32(at + 20, true),
      size: view.getUint32(at + 24, true),
      headerAt: view.getUint32(at + 42, true),
    };
    widen(entry, viewOf(bytes.subarray(extrasAt, commentAt)));
    entries.push(entry);
    at = commentAt + view.getUint16(at + 32, true);
  }
  return entries;
}

/** The entries as the central directory lists them, which is the only listing that can be trusted. */
export async function readDirectory(file: IncomingFile): Promise<ZipEntry[]> {
  const {count, size, offset} = await findDirectory(file);
  checkFileCount(count);
  const unreadable = (): InputError => damaged('its list of contents cannot be read');
  if (size > LARGEST_DIRECTORY) throw unreadable();
  const bytes = await readExactly(file, offset, size);
  try {
    return parseDirectory(bytes, count);
  } catch {
    throw unreadable();
  }
}

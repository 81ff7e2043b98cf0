import {Zip, type ZipInputFile} from 'fflate';

import {crc32} from './crc32';
import {DEFLATED} from './zipDirectory';
import type {OutgoingFile} from '../../../services/documents/types';
import type {Instant} from '../../../utils/dates';
import type {Pace} from '../../../utils/pacing';

const BLOCK_HEADER = 5;
const BLOCK_BYTES = 0xffff;
const LAST_BLOCK = Uint8Array.of(1, 0, 0, 0xff, 0xff);

/** The years that a ZIP entry can be dated in. */
const EARLIEST = Date.UTC(1980, 0, 2);
const LATEST = Date.UTC(2099, 11, 30);

export interface ZipWriter {
  /** Writes one entry, whose content is `pieces` end to end. */
  add(name: string, pieces: Uint8Array[], pace: Pace): Promise<void>;
  finish(): Promise<void>;
}

/**
 * Deflate's own framing around bytes that are left as they are. fflate puts an entry's size after
 * it, and tools that read a ZIP from the front, as Java's do, can then find the end only of a
 * deflated one.
 */
function asDeflateBlocks(bytes: Uint8Array): Uint8Array<ArrayBuffer> {
  const count = Math.ceil(bytes.length / BLOCK_BYTES);
  const blocks = new Uint8Array(bytes.length + count * BLOCK_HEADER);
  for (let index = 0; index < count; index++) {
    const content = bytes.subarray(index * BLOCK_BYTES, (index + 1) * BLOCK_BYTES);
    const [at, {length}] = [index * (BLOCK_HEADER + BLOCK_BYTES), content];
    blocks.set([0, length, length >> 8, ~length, ~length >> 8], at);
    blocks.set(content, at + BLOCK_HEADER);
  }
  return blocks;
}

export function createZipWriter(file: OutgoingFile, now: Instant): ZipWriter {
  const mtime = Math.min(Math.max(now, EARLIEST), LATEST);
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes);
  });

  async function flush(): Promise<void> {
    for (const bytes of ready.splice(0)) await file.append(bytes);
  }

  return {
    async add(filename, pieces, pace) {
      const entry: ZipInputFile = {filename, mtime, compression: DEFLATED, size: 0, crc: 0};
      zip.add(entry);
      for (const [index, piece] of pieces.entries()) {
        await pace(index / pieces.length);
        entry.crc = crc32(piece, entry.crc);
        entry.size += piece.length;
        entry.ondata?.(null, asDeflateBlocks(piece), false);
        await flush();
      }
      entry.ondata?.(null, LAST_BLOCK, true);
      await flush();
    },
    async finish() {
      zip.end();
      await flush();
    },
  };
}

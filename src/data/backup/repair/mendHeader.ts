import {strToU8} from 'fflate';

const HEADER_BYTES = 100;

/**
 * Gives a database file the header that SQLite would have written, without which it reads nothing.
 * The offsets are those of sqlite.org/fileformat.html. What is left at zero is not needed for reading.
 */
export function mendHeader(bytes: Uint8Array): void {
  const header = new Uint8Array(HEADER_BYTES);
  header.set(strToU8('SQLite format 3'));
  // Pages of 4096 bytes, then versions and payload fractions that are the same in every file.
  header.set([0x10, 0, 1, 1, 0, 64, 32, 32], 16);
  // Schema format 4, and UTF-8.
  header[47] = 4;
  header[59] = 1;
  bytes.set(header.subarray(0, bytes.length));
}

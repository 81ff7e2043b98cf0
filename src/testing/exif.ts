const word = value => Buffer.of(value >> 8, value & 0xff);
const long = value => Buffer.concat([word(value >>> 16), word(value)]);
const tag = (id, type, count, value) =>
  Buffer.concat([word(id), word(type), long(count), long(value)]);

const [TEXT, LONG] = [2, 4];
const [EXIF_DIRECTORY, ORIGINAL_TIME, ORIGINAL_OFFSET] = [0x8769, 0x9003, 0x9011];

/** The JPEG with EXIF's original time ("2026:06:03 08:15:30"), and its offset ("+02:00") if given. */
export function withTakenTime(jpeg: Buffer, stamp: string, offset?: string) {
  const texts = [stamp, ...(offset ? [offset] : [])].map(text => Buffer.from(`${text}\0`));
  const directoryAt = 26;
  const textsAt = directoryAt + 6 + 12 * texts.length;
  const exif = Buffer.concat([
    Buffer.from('Exif\0\0MM\0*'),
    long(8),
    word(1),
    tag(EXIF_DIRECTORY, LONG, 1, directoryAt),
    long(0),
    word(texts.length),
    tag(ORIGINAL_TIME, TEXT, texts[0].length, textsAt),
    ...(offset ? [tag(ORIGINAL_OFFSET, TEXT, texts[1].length, textsAt + texts[0].length)] : []),
    long(0),
    ...texts,
  ]);
  return Buffer.concat([
    jpeg.subarray(0, 2),
    word(0xffe1),
    word(exif.length + 2),
    exif,
    jpeg.subarray(2),
  ]);
}

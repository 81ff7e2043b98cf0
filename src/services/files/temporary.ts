import {File, Paths} from 'expo-file-system';

/** For the places where Android leaves part of a file, or none, and reports success. */
export const cutShort = (): Error => new Error('The storage ran out of space.');

export async function releaseTemporary(uri: string): Promise<void> {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Deletes a temporary file that lacks its format's last bytes, and fails. */
export async function checkEnding(uri: string, ending: readonly number[]): Promise<string> {
  const file = new File(uri);
  const last = (await file.bytes()).subarray(-ending.length);
  if (ending.every((byte, index) => last[index] === byte)) return uri;
  file.delete();
  throw cutShort();
}

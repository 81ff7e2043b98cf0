import type {FileType} from './types';

/** Even in four-byte characters this stays under the usual limit of 255 bytes. */
const LONGEST = 60;

/** Without anything that a file system or a URI would read as more than text. */
export function fileName(title: string, type: FileType): string {
  const printable = [...title].map(char => (char < ' ' ? ' ' : char)).slice(0, LONGEST);
  const words = printable.join('').replace(/[\s\\/:*?"<>|#%&^`{}[\]]+/g, ' ');
  return `${words.replace(/^[ .]+|[ .]+$/g, '') || 'cheese'}.${type}`;
}

import type {Batch} from './batchTables';

/** A list of more batches than this no longer fits one screen. */
export const SEARCH_ABOVE = 8;

/** In lower case and without accents. */
export const plain = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Those whose name and cheese type hold every typed word, whatever its case or accents. */
export function searchBatches(batches: Batch[], typed: string): Batch[] {
  const words = plain(typed).match(/\S+/g);
  if (!words) return batches;
  return batches.filter(({name, cheeseType}) => {
    const text = plain(`${name} ${cheeseType}`);
    return words.every(word => text.includes(word));
  });
}

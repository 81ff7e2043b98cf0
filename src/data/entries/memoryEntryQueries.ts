import type {EntryKey, EntryQueries} from './entryQueries';
import type {AgingEntry} from './entryTables';
import type {RowsOf} from '../schema/memoryRows';

const isOlder = (a: EntryKey, b: EntryKey): boolean =>
  a.takenAt === b.takenAt ? a.id < b.id : a.takenAt < b.takenAt;

export function memoryEntryQueries(rowsOf: RowsOf): EntryQueries {
  const newestFirst = (batchId: string): AgingEntry[] =>
    rowsOf('agingEntries')
      .filter(entry => entry.batchId === batchId)
      .sort((a, b) => (isOlder(a, b) ? 1 : -1));

  return {
    entryPage: async ({batchId, after, limit, onlyPhotos}) =>
      newestFirst(batchId)
        .filter(entry => (!after || isOlder(entry, after)) && (!onlyPhotos || entry.photoPath))
        .slice(0, limit),

    entryPhotos: async batchId =>
      newestFirst(batchId).flatMap(({id, takenAt, photoPath}) =>
        photoPath === null ? [] : {id, takenAt, photoPath},
      ),

    async weighings(batchId) {
      const all = newestFirst(batchId).flatMap(({id, takenAt, weightG}) =>
        weightG === null ? [] : {id, takenAt, weightG},
      );
      const [first, last] = [all.at(-1), all[0]];
      return first && last ? {first, last} : null;
    },
  };
}

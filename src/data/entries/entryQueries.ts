import type {AgingEntry} from './entryTables';

/** An entry's place in the log. Entries with equal times are ordered by id. */
export type EntryKey = Pick<AgingEntry, 'takenAt' | 'id'>;

export interface EntryPage {
  batchId: string;
  /** The last entry of the page before, or null for the first page. */
  after: EntryKey | null;
  limit: number;
  onlyPhotos?: boolean;
}

export type EntryPhoto = EntryKey & {photoPath: string};
export type Weighing = EntryKey & {weightG: number};

/** Questions about typed aging entries, which are never loaded whole. */
export interface EntryQueries {
  /** Newest first. */
  entryPage(page: EntryPage): Promise<AgingEntry[]>;
  /** Newest first. */
  entryPhotos(batchId: string): Promise<EntryPhoto[]>;
  /** The first and the last, which may be the same one. Null if the wheel was never weighed. */
  weighings(batchId: string): Promise<{first: Weighing; last: Weighing} | null>;
}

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

/** The weighings on either side of a cut. The cut's own weight is the one after it. */
export type Cut = EntryKey & {before: Weighing | null; after: Weighing | null};

export interface Weighings {
  /** May be the last one too. */
  first: Weighing;
  last: Weighing;
  /** In time order. */
  cuts: Cut[];
}

export const isOlder = (a: EntryKey, b: EntryKey): boolean =>
  a.takenAt === b.takenAt ? a.id < b.id : a.takenAt < b.takenAt;

/** Later than every entry. */
export const END_OF_LOG: EntryKey = {takenAt: Number.MAX_SAFE_INTEGER, id: ''};

/** Questions about typed aging entries, which are never loaded whole. */
export interface EntryQueries {
  /** Newest first. */
  entryPage(page: EntryPage): Promise<AgingEntry[]>;
  /** Newest first. */
  entryPhotos(batchId: string): Promise<EntryPhoto[]>;
  /** Of the entries older than `until`, or of all. Null if none of them has a weight. */
  weighings(batchId: string, until?: EntryKey): Promise<Weighings | null>;
}

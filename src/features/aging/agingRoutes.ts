import type {PhotoRoutes} from '../photos/photoRoutes';

export type AgingRoutes = PhotoRoutes & {
  /** Without an `entryId`, a new entry. */
  EntryForm: {batchId: string; entryId?: string};
  Targets: {batchId: string};
  ImportReadings: {batchId: string};
  /** Opens on that entry's photo. */
  AgingPhotos: {batchId: string; entryId: string};
  /** Sets that entry's photo, or else the first, beside the latest. */
  ComparePhotos: {batchId: string; entryId?: string};
};

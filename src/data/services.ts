import type {Repository} from './database/types';
import type {Billing} from '../services/billing/types';
import type {Documents} from '../services/documents/types';
import type {FileStore} from '../services/files/types';
import type {PhotoPicker} from '../services/photoPicker/types';
import type {Preferences} from '../services/preferences/types';
import type {Reminders} from '../services/reminders/types';
import type {Instant} from '../utils/dates';

/** Everything that the features need from the device. */
export interface Services {
  repository: Repository;
  files: FileStore;
  documents: Documents;
  photoPicker: PhotoPicker;
  preferences: Preferences;
  reminders: Reminders;
  billing: Billing;
  now(): Instant;
  newId(): string;
}

import type {Billing} from './billing/types';
import type {Documents} from './documents/types';
import type {FileStore} from './files/types';
import type {PhotoPicker} from './photoPicker/types';
import type {Preferences} from './preferences/types';
import type {Repository} from './repository/types';
import type {Instant} from '../utils/dates';
import type {Reminders} from './reminders/types';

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

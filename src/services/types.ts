import type {FileStore} from './files/types';
import type {PhotoPicker} from './photoPicker/types';
import type {Preferences} from './preferences/types';
import type {Repository} from './repository/types';
import type {Instant} from '../utils/dates';

/** Everything that the features need from the device. */
export interface Services {
  repository: Repository;
  files: FileStore;
  photoPicker: PhotoPicker;
  preferences: Preferences;
  now(): Instant;
  newId(): string;
}

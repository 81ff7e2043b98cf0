import type {AppThunk} from '../../app/store';
import {discardFiles} from '../../services/files/discardFiles';

/** Runs once at launch, after the database has opened: deletes the files that no row names. */
export const recoverPhotos =
  (): AppThunk<Promise<void>> => async (_dispatch, _getState, services) => {
    const owned = new Set(await services.repository.read(db => db.photoPaths()));
    const stray = (await services.files.list()).filter(path => !owned.has(path));
    await discardFiles(services.files, stray);
  };

import {reloadViews} from '../app/reloadViews';
import {loadSettings} from '../app/settingsSlice';
import type {AppThunk} from '../app/store';
import {refreshToday} from '../app/todaySlice';
import {recoverPhotos} from '../features/photos/recoverPhotos';
import {refreshPro, storeAnswered} from '../features/pro/proSlice';
import {refreshReminders} from '../features/reminders/remindersSlice';
import {refreshZone} from '../utils/zone';

/** Catches up with whatever happened while the app was away. */
export const resume = (): AppThunk<Promise<void>> => async (dispatch, _getState, services) => {
  refreshZone(services.now());
  dispatch(refreshToday());
  await Promise.all([dispatch(reloadViews()), dispatch(refreshPro())]);
  // The first screen does not wait for the notification system.
  dispatch(refreshReminders());
};

/** Fails if the database cannot be opened, before anything is swept. */
export const launch = (): AppThunk<Promise<void>> => async (dispatch, _getState, services) => {
  services.billing.onOwned(() => dispatch(storeAnswered('owned')));
  await Promise.all([dispatch(loadSettings()), dispatch(resume())]);
  await dispatch(recoverPhotos());
  // What stays behind is in the cache, which the system also clears.
  services.documents.clearLeftovers().catch(() => undefined);
};

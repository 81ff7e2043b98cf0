import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import {queries} from './queries';
import {reloadViews} from './reloadViews';
import {rootReducer, type RootState} from './rootReducer';
import {reportFailure} from '../components/messages';
import {REMINDER_TABLES} from '../data/reminders/planReminders';
import {refreshReminders} from '../features/reminders/remindersSlice';
import type {Services} from '../data/services';

export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};

/** SQLite is the truth. The store holds views of it, and they and the reminders follow every commit. */
export function createStore(services: Services): AppStore {
  const store = configureStore({
    reducer: rootReducer,
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: services},
        // These development checks walk the whole state on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(queries.middleware),
  });
  services.repository.onCommit(changes =>
    store.dispatch(reloadViews(changes)).catch(reportFailure('Could not refresh')),
  );
  services.repository.onCommit(async changes => {
    if (REMINDER_TABLES.some(table => changes.has(table))) await store.dispatch(refreshReminders());
  });
  return store;
}

const stores = new WeakMap<Services, AppStore>();

/** Android can mount the app again in the same process, and a second store would do all work twice. */
export function storeFor(services: Services): AppStore {
  const store = stores.get(services) ?? createStore(services);
  stores.set(services, store);
  return store;
}

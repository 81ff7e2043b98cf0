import {launch} from '../app/startup';
import {createStore} from '../app/store';

/** Starts the app without its screens. */
export async function launchStore(services) {
  const store = createStore(services);
  await store.dispatch(launch());
  return store;
}
